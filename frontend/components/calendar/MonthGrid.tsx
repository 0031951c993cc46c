import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';

import { MAX_DATE, MIN_DATE } from '../../constants/limits';
import { RADIUS, SPACING } from '../../constants/tokens';
import type { CalendarMonth } from '../../domain/calendar/buildCalendarMonth';
import { listGridDates } from '../../domain/calendar/monthNavigation';
import type { Occurrence } from '../../domain/occurrences/Occurrence';
import { getMonthRange } from '../../domain/time/dates';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../Card';
import { joinLabels } from '../RowLabel';
import { DayCell, type DayMarking } from './DayCell';
import { MonthSwipeArea } from './MonthSwipeArea';
import { WeekdayHeader } from './WeekdayHeader';

const CALENDAR_THEME: CalendarProps['theme'] = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

interface Props {
  /** The month that contains `selectedDate`. */
  month: CalendarMonth;
  selectedDate: string;
  onSelectDate: (date: string) => void;
  onSwipe: (monthOffset: number) => void;
}

export function MonthGrid({ month, selectedDate, onSelectDate, onSwipe }: Props): ReactElement {
  const { t } = useTranslation();
  const { today, firstWeekday, formatLongDate } = useFormat();
  const { fromDate, toDate } = getMonthRange(selectedDate);
  // A stable handler lets the library skip the days whose marking is unchanged.
  const selectDay = useCallback(({ dateString }: DateData) => onSelectDate(dateString), [onSelectDate]);

  function describeOccurrences(occurrences: Occurrence[]): string {
    if (occurrences.length === 0) return t('calendar.emptyDay');
    return t('calendar.reminderCount', { count: occurrences.length });
  }

  function createMarking(date: string): DayMarking {
    const { occurrences = [], dotColors } = month.get(date) ?? {};
    const inactive = date < fromDate || date > toDate;
    return {
      selected: date === selectedDate,
      today: date === today,
      inactive,
      count: occurrences.length,
      dotColors,
      accessibilityLabel: joinLabels(
        date === today ? t('common.days.today') : undefined,
        formatLongDate(date),
        inactive ? undefined : describeOccurrences(occurrences),
      ),
    };
  }

  return (
    <Card padded={false} style={styles.card}>
      <MonthSwipeArea onSwipe={onSwipe}>
        <Calendar
          // One instance a month: an instance that changes month announces it in English.
          key={fromDate}
          disableMonthChange
          current={fromDate}
          minDate={MIN_DATE}
          maxDate={MAX_DATE}
          firstDay={firstWeekday % 7}
          markedDates={Object.fromEntries(listGridDates(selectedDate).map((date) => [date, createMarking(date)]))}
          customHeader={WeekdayHeader}
          dayComponent={DayCell}
          theme={CALENDAR_THEME}
          onDayPress={selectDay}
          testID="month-grid"
        />
      </MonthSwipeArea>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.hero, paddingHorizontal: 2, paddingVertical: SPACING.sm },
});
