import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/tokens';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Note } from '../Note';

export interface ProcedureTemplate {
  title: string;
  stepTexts: string[];
}

interface Props {
  /** Null closes the sheet. */
  template: ProcedureTemplate | null;
  /** Returns false when the write failed, which keeps the sheet open. */
  onStart: (title: string, stepTexts: string[]) => boolean;
  onClose: () => void;
}

/** Previews a template's steps before a procedure is created from them. */
export function TemplateSheet({ template, onStart, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const shownTemplate = useRetainedValue(template);

  function startProcedure(): void {
    if (template && onStart(template.title, template.stepTexts)) onClose();
  }

  return (
    <BottomSheet
      visible={template !== null}
      title={shownTemplate?.title ?? ''}
      subtitle={t('procedures.templates.editable')}
      footer={<Button label={t('procedures.templates.start')} onPress={startProcedure} />}
      onClose={onClose}
    >
      {shownTemplate?.stepTexts.map((text, index) => (
        <View key={text} accessible style={styles.step}>
          <View style={[styles.number, { backgroundColor: colors.primaryContainer }]}>
            <AppText variant="label" color="onPrimaryContainer" maxScale={1.2}>
              {index + 1}
            </AppText>
          </View>
          <AppText>{text}</AppText>
        </View>
      ))}
      <Note message={t('procedures.templates.noAdvice')} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  number: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
