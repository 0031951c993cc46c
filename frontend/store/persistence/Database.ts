import type { ProgressCallback } from '../../domain/backup/backupFormat';
import type { AppData } from '../../domain/records/appData';
import { historyRowSchema, type HistoryRow } from '../../domain/records/historyRow';
import { localStateSchema, type LocalState } from '../../domain/records/localState';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { readData, serializeData } from './dataEntries';
import { HistoryTable } from './HistoryTable';
import { JournaledStorage } from './JournaledStorage';
import type { Manifest } from './manifest';
import { getKeyGeneration, getPartitionKey, LOCAL_STATE_KEY } from './storageKeys';
import { parseStoredValue } from './storedValues';

const partitionSchema = historyRowSchema.array();

export interface Transaction {
  data: AppData;
  previousData: AppData;
  /** Omitted when unchanged. */
  local?: LocalState;
  savedRows: HistoryRow[];
  removedRowIds: string[];
}

/** The stored records of the generation that `manifest` names. */
export class Database {
  readonly history: HistoryTable;
  private readonly storage: JournaledStorage;

  constructor(
    storage: KeyValueStorage,
    readonly manifest: Manifest,
  ) {
    this.storage = new JournaledStorage(storage);
    this.history = new HistoryTable(manifest.generation, (key) => this.storage.read(key));
  }

  readData(): AppData {
    return readData(this.manifest.generation, (key) => this.storage.read(key));
  }

  /** Local state holds no record of the user's, so an unreadable value starts again empty. */
  readLocalState(): LocalState {
    const text = this.storage.read(LOCAL_STATE_KEY);
    try {
      return text === null ? {} : parseStoredValue(LOCAL_STATE_KEY, text, localStateSchema);
    } catch (error) {
      console.warn('Resetting the unreadable local state', error);
      return {};
    }
  }

  /** Stores all of `transaction`, or throws and stores none of it. */
  write({ data, previousData, local, savedRows, removedRowIds }: Transaction): void {
    // An invalid row would make its whole partition unreadable.
    partitionSchema.parse(savedRows);
    const historyUpdate = this.history.prepareUpdate(savedRows, removedRowIds);
    const entries = new Map([
      ...serializeData(this.manifest.generation, data, previousData),
      ...this.history.serializeUpdate(historyUpdate),
    ]);
    if (local) entries.set(LOCAL_STATE_KEY, JSON.stringify(localStateSchema.parse(local)));
    this.storage.write(entries);
    this.history.applyUpdate(historyUpdate);
  }

  async listPartitionKeys(): Promise<string[]> {
    const prefix = getPartitionKey(this.manifest.generation, '');
    return (await this.storage.listKeys()).filter((key) => key.startsWith(prefix)).sort();
  }

  /** Reads every partition before its first pause, so later writes do not change the result. */
  async readPartitions(keys: string[], onProgress: ProgressCallback): Promise<HistoryRow[]> {
    const texts = keys.map((key) => this.storage.read(key) ?? '[]');
    const rows: HistoryRow[] = [];
    for (const [index, key] of keys.entries()) {
      await onProgress(index / keys.length);
      rows.push(...parseStoredValue(key, texts[index]!, partitionSchema));
    }
    return rows;
  }

  /** Lists the keys that earlier restores, failed restores and "Delete all data" left behind. */
  async listObsoleteKeys(): Promise<string[]> {
    const { generation, replaced, retainsUnreadableData } = this.manifest;
    if (retainsUnreadableData) return [];
    const usedGenerations = [null, generation, replaced?.generation];
    return (await this.storage.listKeys()).filter((key) => !usedGenerations.includes(getKeyGeneration(key)));
  }
}
