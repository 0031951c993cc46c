import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider as PaperThemeProvider, useTheme, type MD3Theme } from 'react-native-paper';
import { Calendar } from 'react-native-paper-dates';

import { FONTS, GUTTER, SPACING } from '../constants/tokens';
import { addDays, joinDate, splitDate } from '../domain/time/dates';
import { useFormat } from '../hooks/useFormat';
import type { LabeledAction } from './Banner';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { usePickerLocale } from './usePickerLocale';

const SELECTABLE_YEAR_SPAN = 50;

interface Props {
  visible: boolean;
  title?: string;
  /** Every date is `YYYY-MM-DD`. */
  value?: string | null;
  minDate?: string;
  maxDate?: string;
  /** Choosing a day calls `onClose`, then `onSelect`. */
  onSelect: (date: string) => void;
  /** A footer button for an optional date, such as "No end date". It calls `onClose` first. */
  clearAction?: LabeledAction;
  onClose: () => void;
}

// The calendar works on local `Date`s. Both conversions use local fields, so the time zone cancels out.
function toLocalDate(date: string): Date {
  const { year, month, day } = splitDate(date);
  return new Date(year, month - 1, day, 12);
}

function fromLocalDate(date: Date): string {
  return joinDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** The calendar sets its days in `bodySmall`, and its month in `titleSmall` at 70% of `onSurfaceVariant`. */
function createCalendarTheme(theme: MD3Theme): MD3Theme {
  const { colors, fonts } = theme;
  return {
    ...theme,
    colors: { ...colors, onSurfaceVariant: colors.onSurface },
    fonts: {
      ...fonts,
      bodySmall: { ...fonts.titleMedium, fontSize: 15 },
      titleSmall: { ...fonts.titleMedium, fontFamily: FONTS.bold },
    },
  };
}

export function DatePicker({
  visible,
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  clearAction,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { today, firstWeekday } = useFormat();
  const locale = usePickerLocale();
  const paperTheme = useTheme();
  const calendarTheme = useMemo(() => createCalendarTheme(paperTheme), [paperTheme]);

  function clampDate(date: string): string {
    if (minDate && date < minDate) return minDate;
    return maxDate && date > maxDate ? maxDate : date;
  }

  function selectDate(date: string): void {
    onClose();
    onSelect(date);
  }

  function clearDate(): void {
    onClose();
    clearAction?.onPress();
  }

  const shownDate = value || clampDate(today);
  const shownYear = splitDate(shownDate).year;
  const currentYear = splitDate(today).year;
  const presets = [
    { label: t('common.days.today'), date: today },
    { label: t('common.days.tomorrow'), date: addDays(today, 1) },
    { label: t('common.datePicker.nextWeek'), date: addDays(today, 7) },
  ].filter(({ date }) => clampDate(date) === date);

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={title ?? t('common.datePicker.title')}
      footer={clearAction && <Button variant="text" label={clearAction.label} onPress={clearDate} />}
    >
      {presets.length > 0 && (
        <ChipRow scrollable>
          {presets.map(({ label, date }) => (
            <Chip key={date} label={label} selected={date === value} onPress={() => selectDate(date)} />
          ))}
        </ChipRow>
      )}
      <View style={styles.calendar}>
        <PaperThemeProvider theme={calendarTheme}>
          <Calendar
            mode="single"
            locale={locale}
            date={toLocalDate(shownDate)}
            startWeekOnMonday={firstWeekday === 1}
            startYear={Math.min(shownYear, currentYear - SELECTABLE_YEAR_SPAN)}
            endYear={Math.max(shownYear, currentYear + SELECTABLE_YEAR_SPAN)}
            validRange={{
              startDate: minDate ? toLocalDate(minDate) : undefined,
              endDate: maxDate ? toLocalDate(maxDate) : undefined,
            }}
            onChange={({ date }) => date && selectDate(fromLocalDate(date))}
          />
        </PaperThemeProvider>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The calendar fills its parent; this height holds its header and six weeks.
  calendar: { height: 400, marginHorizontal: SPACING.xs - GUTTER },
});
