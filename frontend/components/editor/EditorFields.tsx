import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';

import type { Reminder } from '../../domain/records/reminder';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { CategoryRow } from './CategoryRow';
import { EditorChecklistField } from './EditorChecklistField';
import { EditorTextField } from './EditorTextField';
import { HealthSection } from './HealthSection';
import { PurchaseSection } from './PurchaseSection';
import { RenewalSection } from './RenewalSection';
import { TimeZoneRow } from './TimeZoneRow';
import { TypeChips } from './TypeChips';
import { useDerivedValue } from './useEditorForm';
import { WhenSection } from './WhenSection';

interface Props {
  /** The reminder being edited. */
  reminder?: Reminder;
  focusesTitle: boolean;
  /** Reports the position of the purchase section in the scroll content. */
  onPurchaseLayout: (event: LayoutChangeEvent) => void;
}

/** The body of the Editor. It needs an enclosing `FormProvider`. */
export const EditorFields = memo(function EditorFields({
  reminder,
  focusesTitle,
  onPurchaseLayout,
}: Props): ReactElement {
  const { t } = useTranslation();
  const type = useDerivedValue((values) => values.type);
  return (
    <>
      <EditorTextField
        prominent
        name="title"
        autoFocus={focusesTitle}
        placeholder={t(`editor.titlePlaceholders.${type}`)}
        returnKeyType="done"
      />
      <TypeChips />
      <WhenSection type={type} reminder={reminder} />
      {type === 'health' && <HealthSection />}
      {type === 'renewal' && <RenewalSection />}
      {type === 'purchase' && (
        <View onLayout={onPurchaseLayout}>
          <PurchaseSection />
        </View>
      )}
      <Section title={t('editor.sections.details')}>
        <RowGroup>
          <CategoryRow />
          <EditorChecklistField />
          <TimeZoneRow />
        </RowGroup>
      </Section>
      <EditorTextField multiline name="notes" />
    </>
  );
});
