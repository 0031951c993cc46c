import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import type { DocumentProposal } from '../../domain/ai/proposals';
import type { ReviewValues, ValidReview } from '../../domain/ai/reviewForm';
import { RECURRENCES } from '../../domain/records/schedule';
import { useFormat } from '../../hooks/useFormat';
import { DateRow } from '../editor/DateRow';
import { SheetRow } from '../editor/SheetRow';
import { OptionRow } from '../OptionRow';
import { RowGroup } from '../RowGroup';
import { TimePicker } from '../TimePicker';
import { ValueRow } from '../ValueRow';
import { SourceLine } from './SourceLine';

interface Props {
  control: Control<ReviewValues, unknown, ValidReview>;
  proposal: DocumentProposal;
}

export function ReviewScheduleFields({ control, proposal }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const type = useWatch({ control, name: 'type' });
  const date = useController({ control, name: 'date' });
  const { field: time } = useController({ control, name: 'time' });
  const { field: recurrence } = useController({ control, name: 'recurrence' });
  const [isTimePickerOpen, setIsTimePickerOpen] = useState(false);

  const renderRecurrences = (closeSheet: () => void): ReactElement => (
    <RowGroup>
      {RECURRENCES.map((option) => (
        <OptionRow
          key={option}
          label={t(`editor.repeats.options.${option}`)}
          selected={option === recurrence.value}
          onPress={() => {
            recurrence.onChange(option);
            closeSheet();
          }}
        />
      ))}
    </RowGroup>
  );

  return (
    <>
      <RowGroup>
        <>
          <DateRow
            icon="calendar"
            label={t(`scan.review.date.${type}`)}
            value={date.field.value}
            placeholder={t('scan.review.notFound')}
            error={date.fieldState.invalid ? t('scan.review.errors.date') : undefined}
            onSelect={date.field.onChange}
          />
          {proposal.date !== null && (
            <View style={styles.sourceLine}>
              <SourceLine line={proposal.dateSourceLine} />
            </View>
          )}
        </>
        <ValueRow
          icon="clock-outline"
          label={t('scan.review.time')}
          value={time.value ? format.formatTime(time.value) : undefined}
          placeholder={t('editor.optional')}
          onPress={() => setIsTimePickerOpen(true)}
        />
        {type !== 'purchase' && (
          <SheetRow
            isSingleChoice
            icon="repeat"
            label={t('scan.review.repeats')}
            value={t(`editor.repeats.options.${recurrence.value}`)}
            renderContent={renderRecurrences}
          />
        )}
      </RowGroup>
      <TimePicker
        visible={isTimePickerOpen}
        value={time.value}
        onSelect={time.onChange}
        onClose={() => setIsTimePickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sourceLine: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
