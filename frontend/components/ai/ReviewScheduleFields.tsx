import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ReviewValues, ValidReview } from '../../domain/ai/reviewForm';
import { RECURRENCES } from '../../domain/records/schedule';
import { useFormat } from '../../hooks/useFormat';
import { SheetRow } from '../editor/SheetRow';
import { OptionRow } from '../OptionRow';
import { RowGroup } from '../RowGroup';
import { TimePicker } from '../TimePicker';
import { ValueRow } from '../ValueRow';

interface Props {
  control: Control<ReviewValues, unknown, ValidReview>;
}

export function ReviewScheduleFields({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const type = useWatch({ control, name: 'type' });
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
