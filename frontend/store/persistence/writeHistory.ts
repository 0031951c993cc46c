import type { ProgressCallback } from '../../domain/backup/backupFormat';
import { getOrCreate } from '../../domain/getOrCreate';
import { addRowToIndex } from '../../domain/history/historyIndex';
import type { HistoryIndex } from '../../domain/history/HistoryReader';
import { groupRowsByDate, type HistoryRow } from '../../domain/records/historyRow';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { getHistoryIndexKey, getPartitionKey } from './storageKeys';

/** Writes the partitions and indexes of a new `generation`, without the journal. `rows` must have distinct IDs. */
export async function writeHistory(
  storage: KeyValueStorage,
  generation: string,
  rows: readonly HistoryRow[],
  onProgress: ProgressCallback,
): Promise<void> {
  const indexes = new Map<string, HistoryIndex>();
  const createIndex = (): HistoryIndex => ({});
  let writtenRowCount = 0;
  for (const [date, partition] of groupRowsByDate(rows)) {
    await onProgress(writtenRowCount / rows.length);
    storage.setItem(getPartitionKey(generation, date), JSON.stringify(partition));
    for (const row of partition) addRowToIndex(getOrCreate(indexes, row.reminderId, createIndex), row);
    writtenRowCount += partition.length;
  }
  for (const [reminderId, index] of indexes) {
    await onProgress(1);
    storage.setItem(getHistoryIndexKey(generation, reminderId), JSON.stringify(index));
  }
}
