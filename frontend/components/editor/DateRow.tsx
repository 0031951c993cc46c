import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../constants/icons';
import { MAX_DATE, MIN_DATE } from '../../constants/limits';
import { countDaysBetween } from '../../domain/time/dates';
import { useFormat } from '../../hooks/useFormat';
import type { LabeledAction } from '../Banner';
import { DatePicker } from '../DatePicker';
import { ValueRow } from '../ValueRow';

interface Props {
  label: string;
  icon: IconName;
  value: string | null | undefined;
  placeholder?: string;
  minDate?: string;
  error?: string;
  onSelect: (date: string) => void;
  /** Offered while there is a `value`. */
  clearAction?: LabeledAction;
}

/** A row that shows a date and opens its picker. */
export function DateRow({ value, minDate = MIN_DATE, onSelect, clearAction, ...rowProps }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function describeDate(date: string): string {
    const isAdjacentDay = Math.abs(countDaysBetween(format.today, date)) <= 1;
    return isAdjacentDay ? format.formatRelativeDay(date) : format.capitalize(format.formatWeekdayDate(date));
  }

  return (
    <>
      <ValueRow
        placeholder={t('editor.optional')}
        {...rowProps}
        value={value ? describeDate(value) : undefined}
        onPress={() => setIsPickerOpen(true)}
      />
      <DatePicker
        visible={isPickerOpen}
        title={rowProps.label}
        value={value}
        minDate={minDate}
        maxDate={MAX_DATE}
        onSelect={onSelect}
        clearAction={value ? clearAction : undefined}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
