import { z } from 'zod';

import { getOrCreate } from '../../domain/getOrCreate';
import { addRowToIndex, removeRowFromIndex } from '../../domain/history/historyIndex';
import type { HistoryIndex, HistoryReader } from '../../domain/history/HistoryReader';
import { getOccurrenceDate, getRowId } from '../../domain/occurrences/occurrenceIds';
import type { HistoryRow } from '../../domain/records/historyRow';
import { isHistoryIndex, isPartition } from './historyGuards';
import { getHistoryIndexKey, getPartitionKey } from './storageKeys';
import { parseStoredValue, type StorageEntries } from './storedValues';

const partitionSchema = z.custom<HistoryRow[]>(isPartition);
const indexSchema = z.custom<HistoryIndex>(isHistoryIndex);

interface Partition {
  rows: readonly HistoryRow[];
  /** Built on the first lookup by ID, since most partitions are only listed. */
  rowsById?: ReadonlyMap<string, HistoryRow>;
}

/** The partitions and indexes that a change replaces, by date and by reminder ID. */
export interface HistoryUpdate {
  partitions: Map<string, Map<string, HistoryRow>>;
  indexes: Map<string, HistoryIndex>;
}

const EMPTY_PARTITION: Partition = { rows: [] };

/** History as one partition a date and one index a reminder, each read on first use. */
export class HistoryTable {
  private readonly partitions = new Map<string, Partition>();
  private readonly indexes = new Map<string, HistoryIndex>();
  private revision = 0;
  /** The revision at which each reminder's rows last changed. */
  private readonly revisionsByReminderId = new Map<string, number>();

  constructor(
    private readonly generation: string,
    private readonly read: (key: string) => string | null,
  ) {}

  /** Returns a new object each time, so that a changed History is a changed reference in the app's state. */
  createReader(): HistoryReader {
    return {
      getRow: (occurrenceId) => this.getRowsById(getOccurrenceDate(occurrenceId)).get(occurrenceId),
      listRows: (date) => this.getPartition(date).rows,
      getIndex: (reminderId) => this.getIndex(reminderId),
      revision: this.revision,
      listChangedReminderIds: (revision) =>
        [...this.revisionsByReminderId.keys()].filter((id) => this.revisionsByReminderId.get(id)! > revision),
    };
  }

  /** Applies the removals, then the saves, to copies. The table is unchanged until `applyUpdate`. */
  prepareUpdate(savedRows: HistoryRow[], removedRowIds: string[]): HistoryUpdate {
    const update: HistoryUpdate = { partitions: new Map(), indexes: new Map() };
    const editPartition = (date: string): Map<string, HistoryRow> =>
      getOrCreate(update.partitions, date, () => new Map(this.getRowsById(date)));
    const editIndex = (reminderId: string): HistoryIndex =>
      getOrCreate(update.indexes, reminderId, () => ({ ...this.getIndex(reminderId) }));
    const removeRow = (partition: Map<string, HistoryRow>, rowId: string): void => {
      const row = partition.get(rowId);
      if (!row) return;
      partition.delete(rowId);
      const isLastRowOfDay = ![...partition.values()].some(({ reminderId }) => reminderId === row.reminderId);
      removeRowFromIndex(editIndex(row.reminderId), row, isLastRowOfDay);
    };

    for (const rowId of removedRowIds) removeRow(editPartition(getOccurrenceDate(rowId)), rowId);
    for (const row of savedRows) {
      const partition = editPartition(row.date);
      const rowId = getRowId(row);
      removeRow(partition, rowId);
      partition.set(rowId, row);
      addRowToIndex(editIndex(row.reminderId), row);
    }
    return update;
  }

  serializeUpdate({ partitions, indexes }: HistoryUpdate): StorageEntries {
    const entries: StorageEntries = new Map();
    for (const [date, partition] of partitions) {
      const text = partition.size > 0 ? JSON.stringify([...partition.values()]) : null;
      entries.set(getPartitionKey(this.generation, date), text);
    }
    for (const [reminderId, index] of indexes) {
      const text = Object.keys(index).length > 0 ? JSON.stringify(index) : null;
      entries.set(getHistoryIndexKey(this.generation, reminderId), text);
    }
    return entries;
  }

  /** Call it once the entries of `update` are stored. */
  applyUpdate({ partitions, indexes }: HistoryUpdate): void {
    this.revision += 1;
    for (const [date, rowsById] of partitions) this.partitions.set(date, { rows: [...rowsById.values()], rowsById });
    for (const [reminderId, index] of indexes) {
      this.indexes.set(reminderId, index);
      this.revisionsByReminderId.set(reminderId, this.revision);
    }
  }

  private getPartition(date: string): Partition {
    return this.partitions.get(date) ?? this.loadPartition(date);
  }

  private loadPartition(date: string): Partition {
    const key = getPartitionKey(this.generation, date);
    const text = this.read(key);
    const partition = text === null ? EMPTY_PARTITION : { rows: parseStoredValue(key, text, partitionSchema) };
    this.partitions.set(date, partition);
    return partition;
  }

  private getRowsById(date: string): ReadonlyMap<string, HistoryRow> {
    const partition = this.getPartition(date);
    partition.rowsById ??= new Map(partition.rows.map((row) => [getRowId(row), row]));
    return partition.rowsById;
  }

  private getIndex(reminderId: string): HistoryIndex {
    return getOrCreate(this.indexes, reminderId, () => {
      const key = getHistoryIndexKey(this.generation, reminderId);
      const text = this.read(key);
      return text === null ? {} : parseStoredValue(key, text, indexSchema);
    });
  }
}
