import { useCallback, useMemo, useState } from 'react';

import { listCategoryReminders, type CategorizedData } from '../../domain/categories/summarizeCategory';
import { resolvePeriod, type HistoryPeriod, type PeriodRanges } from '../../domain/history/historyPeriod';
import { createHistoryScope, type HistoryScope } from '../../domain/history/historyScope';
import type { RowFilter } from '../../domain/history/listHistoryPage';
import type { FinishedState } from '../../domain/records/historyRow';
import { useCategorizedData } from '../../hooks/useCategorizedData';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';

/** A null `categoryId` stands for "Uncategorised". */
export type HistorySource =
  { type: 'all' } | { type: 'category'; categoryId: string | null } | { type: 'reminder'; reminderId: string };

export interface HistoryFilters {
  source: HistorySource;
  period: HistoryPeriod;
  state: FinishedState | null;
}

export interface HistoryQuery {
  filters: HistoryFilters;
  updateFilters: (changes: Partial<HistoryFilters>) => void;
  scope: HistoryScope;
  ranges: PeriodRanges;
  rowFilter: RowFilter;
}

function listSourceReminderIds(data: CategorizedData, source: HistorySource): string[] {
  if (source.type === 'category') return listCategoryReminders(data, source.categoryId).map(({ id }) => id);
  return Object.keys(data.reminders).filter((id) => source.type === 'all' || id === source.reminderId);
}

/** Starts with the whole History of `reminderId`, or without it with the last 30 days of every reminder. */
export function useHistoryQuery(reminderId: string | undefined): HistoryQuery {
  const { today } = useFormat();
  const data = useCategorizedData();
  const history = useAppState((state) => state.history);
  const [filters, setFilters] = useState<HistoryFilters>(
    reminderId
      ? { source: { type: 'reminder', reminderId }, period: { type: 'all' }, state: null }
      : { source: { type: 'all' }, period: { type: 'recent', dayCount: 30 }, state: null },
  );
  const { source, period, state } = filters;

  const updateFilters = useCallback(
    (changes: Partial<HistoryFilters>) => setFilters((current) => ({ ...current, ...changes })),
    [],
  );
  const scope = useMemo(
    () => createHistoryScope(history, listSourceReminderIds(data, source)),
    [history, data, source],
  );
  const ranges = useMemo(() => resolvePeriod(period, scope, today), [period, scope, today]);
  const rowFilter = useMemo(() => ({ range: ranges.rowRange, state }), [ranges, state]);
  return { filters, updateFilters, scope, ranges, rowFilter };
}
