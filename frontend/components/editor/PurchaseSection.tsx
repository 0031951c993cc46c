import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EditorValues } from '../../domain/editor/editorValues';
import { followWarrantyEnd } from '../../domain/editor/editSchedule';
import { WARRANTY_NOTICE_DAYS } from '../../domain/occurrences/listSlots';
import { addDays } from '../../domain/time/dates';
import { useFormat } from '../../hooks/useFormat';
import { Note } from '../Note';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { DateRow } from './DateRow';
import { EditorTextField } from './EditorTextField';
import { PriceField } from './PriceField';
import { useEditorField } from './useEditorForm';

export function PurchaseSection(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { getValues, setValue } = useFormContext<EditorValues>();
  const { value: purchaseDate, onChange: changePurchaseDate } = useEditorField('purchaseDate').field;
  const { value: warrantyEnd, onChange: changeWarrantyEnd } = useEditorField('warrantyEnd').field;
  const endsBeforePurchase = purchaseDate !== null && warrantyEnd !== null && warrantyEnd < purchaseDate;

  function selectWarrantyEnd(date: string): void {
    const schedule = followWarrantyEnd(getValues('schedule'), warrantyEnd, date, format.today);
    setValue('schedule', schedule, { shouldDirty: true });
    changeWarrantyEnd(date);
  }

  function describeWarranty(endDate: string): string {
    if (endDate < format.today) return t('editor.warranty.ended');
    const reminderDate = addDays(endDate, -WARRANTY_NOTICE_DAYS);
    const duration = format.formatDuration(WARRANTY_NOTICE_DAYS, 'day');
    if (reminderDate <= format.today) return t('editor.warranty.endsSoon', { duration });
    return t('editor.warranty.reminderOn', { date: format.formatMediumDate(reminderDate), duration });
  }

  return (
    <Section title={t('editor.sections.purchase')}>
      <EditorTextField name="store" autoCapitalize="words" />
      <PriceField />
      <RowGroup>
        <DateRow
          label={t('editor.fields.purchaseDate')}
          icon="shopping"
          value={purchaseDate}
          onSelect={changePurchaseDate}
          clearAction={{ label: t('editor.clearDate'), onPress: () => changePurchaseDate(null) }}
        />
        <DateRow
          label={t('editor.fields.warrantyEnd')}
          icon="shield-check"
          value={warrantyEnd}
          minDate={purchaseDate ?? undefined}
          error={endsBeforePurchase ? t('editor.errors.warrantyBeforePurchase') : undefined}
          onSelect={selectWarrantyEnd}
          clearAction={{ label: t('editor.clearDate'), onPress: () => changeWarrantyEnd(null) }}
        />
      </RowGroup>
      {warrantyEnd !== null && !endsBeforePurchase && <Note icon="bell" message={describeWarranty(warrantyEnd)} />}
    </Section>
  );
}
