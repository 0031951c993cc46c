import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildCalendarMonth } from '../../domain/calendar/buildCalendarMonth';
import { compareByLocalTime } from '../../domain/occurrences/findOccurrences';
import type { Occurrence } from '../../domain/occurrences/Occurrence';
import { getMonthRange } from '../../domain/time/dates';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useCategorizedData } from '../../hooks/useCategorizedData';
import { useFormat } from '../../hooks/useFormat';
import { useOccurrenceContext } from '../../hooks/useStore';
import { getRowPosition, GroupedRow } from '../GroupedRow';
import { ListRow } from '../ListRow';
import { OccurrenceRow } from '../occurrences/OccurrenceRow';
import { ScreenList } from '../ScreenList';
import { SectionHeader } from '../SectionHeader';
import { MonthGrid } from './MonthGrid';

interface Props {
  selectedDate: string;
  onSelectDate: (date: string) => void;
  onSwipe: (monthOffset: number) => void;
}

/** The month grid, and under it the occurrences of the selected day. */
export function CalendarList({ selectedDate, onSelectDate, onSwipe }: Props): ReactElement {
  const { t } = useTranslation();
  const { today, capitalize, formatLongDate, formatNumber } = useFormat();
  const { isLargeText } = useAppTheme();
  const data = useCategorizedData();
  const context = useOccurrenceContext();
  const listRef = useRef<FlashListRef<Occurrence>>(null);
  useScrollToTop(listRef);

  const firstDate = getMonthRange(selectedDate).fromDate;
  const month = useMemo(() => buildCalendarMonth(data, firstDate, context), [data, firstDate, context]);
  const occurrences = useMemo(
    () => [...(month.get(selectedDate)?.occurrences ?? [])].sort(compareByLocalTime),
    [month, selectedDate],
  );

  // The header's arrows also work while the grid is scrolled out of view.
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [firstDate]);

  // With large text the count wraps under the date, where a bare number would be unclear.
  function describeCount(count: number): string {
    return isLargeText ? t('calendar.reminderCount', { count }) : formatNumber(count);
  }

  return (
    <ScreenList
      ref={listRef}
      data={occurrences}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <GroupedRow position={getRowPosition(index, occurrences.length)}>
          <OccurrenceRow occurrence={item} />
        </GroupedRow>
      )}
      ListHeaderComponent={
        <>
          <MonthGrid month={month} selectedDate={selectedDate} onSelectDate={onSelectDate} onSwipe={onSwipe} />
          <SectionHeader
            title={capitalize(formatLongDate(selectedDate))}
            detail={occurrences.length > 0 ? describeCount(occurrences.length) : undefined}
          />
        </>
      }
      ListEmptyComponent={
        <GroupedRow position="only">
          <ListRow
            icon="calendar-blank"
            iconTone="neutral"
            title={t('calendar.emptyDay')}
            detail={t(selectedDate < today ? 'calendar.emptyPastHint' : 'calendar.emptyHint')}
          />
        </GroupedRow>
      }
    />
  );
}
