import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { HISTORY_PAGE_ROW_COUNT, listHistoryPage } from '../../domain/history/listHistoryPage';
import { summarizeHistory } from '../../domain/history/summarizeHistory';
import { getRowId } from '../../domain/occurrences/occurrenceIds';
import type { FinishedState } from '../../domain/records/historyRow';
import { countDaysBetween } from '../../domain/time/dates';
import { useFormat } from '../../hooks/useFormat';
import { EmptyState } from '../EmptyState';
import { GroupedRow } from '../GroupedRow';
import { CorrectionSheet } from '../occurrences/CorrectionSheet';
import { ScreenList } from '../ScreenList';
import { SectionHeader } from '../SectionHeader';
import { listSectionItems } from '../sectionItems';
import { HistoryEntryRow } from './HistoryEntryRow';
import { HistorySummaryCard } from './HistorySummaryCard';
import { PeriodControl } from './PeriodControl';
import { PeriodSheet } from './PeriodSheet';
import { SourceChips } from './SourceChips';
import type { HistoryQuery } from './useHistoryQuery';

interface Props {
  query: HistoryQuery;
}

/** The filters, the summary and the rows by day, which load page by page. */
export function HistoryList({ query: { filters, updateFilters, scope, ranges, rowFilter } }: Props): ReactElement {
  const { t } = useTranslation();
  const { today, firstWeekday, capitalize, formatLongDate, formatRelativeDay } = useFormat();
  const [paging, setPaging] = useState({ filters, minScanCount: HISTORY_PAGE_ROW_COUNT });
  const [correctedId, setCorrectedId] = useState<string | null>(null);
  const [isPeriodSheetVisible, setIsPeriodSheetVisible] = useState(false);
  // A change of filters starts again from the first page; a correction keeps the loaded ones.
  const minScanCount = paging.filters === filters ? paging.minScanCount : HISTORY_PAGE_ROW_COUNT;

  const summary = useMemo(() => summarizeHistory(scope, ranges, firstWeekday), [scope, ranges, firstWeekday]);
  const page = useMemo(() => listHistoryPage(scope, rowFilter, minScanCount), [scope, rowFilter, minScanCount]);
  const items = useMemo(() => page.days.flatMap(({ date, rows }) => listSectionItems(date, rows, getRowId)), [page]);
  const selectState = useCallback((state: FinishedState | null) => updateFilters({ state }), [updateFilters]);

  function loadNextPage(): void {
    if (page.scanCount >= minScanCount) setPaging({ filters, minScanCount: page.scanCount + HISTORY_PAGE_ROW_COUNT });
  }

  function describeDay(date: string): string {
    return Math.abs(countDaysBetween(today, date)) <= 1 ? formatRelativeDay(date) : capitalize(formatLongDate(date));
  }

  return (
    <>
      <ScreenList
        testID="history-list"
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        renderItem={({ item }) =>
          item.type === 'header' ? (
            <SectionHeader
              title={describeDay(item.header)}
              detail={item.header > today ? t('history.ahead') : undefined}
            />
          ) : (
            <GroupedRow position={item.position}>
              <HistoryEntryRow row={item.row} onCorrect={setCorrectedId} />
            </GroupedRow>
          )
        }
        ListHeaderComponent={
          <View style={styles.header}>
            <PeriodControl
              period={filters.period}
              range={ranges.chartRange}
              onChange={(period) => updateFilters({ period })}
              onCustomize={() => setIsPeriodSheetVisible(true)}
            />
            <SourceChips source={filters.source} onChange={(source) => updateFilters({ source })} />
            <HistorySummaryCard summary={summary} selectedState={filters.state} onSelectState={selectState} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            compact
            icon="filter-remove"
            ringIcons={['calendar-range', 'shape']}
            title={t('history.noMatches.title')}
            message={t('history.noMatches.message')}
            action={{
              label: t('history.noMatches.action'),
              onPress: () => updateFilters({ source: { type: 'all' }, period: { type: 'all' }, state: null }),
            }}
          />
        }
      />
      <PeriodSheet
        visible={isPeriodSheetVisible}
        range={ranges.chartRange}
        onSelect={(period) => updateFilters({ period })}
        onClose={() => setIsPeriodSheetVisible(false)}
      />
      <CorrectionSheet
        occurrenceId={correctedId}
        showsReminderLink={filters.source.type !== 'reminder'}
        onClose={() => setCorrectedId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
