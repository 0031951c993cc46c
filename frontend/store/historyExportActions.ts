import type { HistoryRow } from '../domain/records/historyRow';
import { indexById } from '../domain/records/recordLists';
import { toLocalDateTime } from '../domain/time/timeZones';
import type { AppState, AppStore } from './AppStore';
import { getLocalization } from './localization';
import { createProgressCallback } from './longTasks';

const COLUMNS = ['date', 'time', 'title', 'category', 'state', 'recordedAt', 'dose', 'checklist'] as const;
const ROWS_PER_CHUNK = 200;

/** A `require` at the point of use keeps papaparse off the start-up path. */
function loadCsvSerializer(): typeof import('../domain/export/serializeCsv') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('../domain/export/serializeCsv');
}

/** Returns a function that gives the cells of a row in the order of `COLUMNS`. */
function createRowFormatter(state: AppState): (row: HistoryRow) => string[] {
  const { t } = getLocalization(state);
  const categoriesById = indexById(state.data.categories);
  const stateLabels = {
    done: t('occurrences.status.done'),
    skipped: t('occurrences.status.skipped'),
    missed: t('occurrences.status.missed'),
  };
  return (row) => {
    const categoryId = state.data.reminders[row.reminderId]?.categoryId;
    const recordedAt = row.actedAt === undefined ? undefined : toLocalDateTime(row.actedAt, state.timeZone);
    return [
      row.date,
      row.time,
      row.title,
      categoriesById[categoryId ?? '']?.name ?? '',
      stateLabels[row.state],
      recordedAt ? `${recordedAt.date} ${recordedAt.time}` : '',
      row.doseLabel ?? '',
      (row.checklist ?? []).map(({ text, done }) => `${done ? '☑' : '☐'} ${text}`).join('\n'),
    ];
  };
}

/** Opens the share sheet with `rows` as a CSV file, in their order. Rejects when the file cannot be written. */
export async function exportHistoryCsv(store: AppStore, rows: readonly HistoryRow[]): Promise<void> {
  const { BYTE_ORDER_MARK, getCsvDelimiter, serializeCsv } = loadCsvSerializer();
  const state = store.getState();
  const { t, format } = getLocalization(state);
  const delimiter = getCsvDelimiter(format.formatNumber(0.5));
  const formatRow = createRowFormatter(state);
  const onProgress = createProgressCallback();

  const chunks = [BYTE_ORDER_MARK, serializeCsv([COLUMNS.map((column) => t(`import.csv.${column}`))], delimiter)];
  for (let index = 0; index < rows.length; index += ROWS_PER_CHUNK) {
    chunks.push(serializeCsv(rows.slice(index, index + ROWS_PER_CHUNK).map(formatRow), delimiter));
    await onProgress(index / rows.length);
  }
  const name = `aviso-history-${format.today}.csv`;
  await store.services.files.shareFile({ name, mimeType: 'text/csv', text: chunks.join('') });
}
