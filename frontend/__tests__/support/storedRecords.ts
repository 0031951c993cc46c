import type { FakeServices } from '../../dev/createFakeServices';
import { getRowId } from '../../domain/occurrences/occurrenceIds';
import type { HistoryRow } from '../../domain/records/historyRow';
import type { AppStore } from '../../store/AppStore';
import { exportBackup } from '../../store/exportActions';
import { pickBackup, restoreBackup } from '../../store/restoreActions';
import type { TestStore } from './launchTestStore';

export function sortRows(rows: HistoryRow[]): HistoryRow[] {
  return [...rows].sort((first, second) => (getRowId(first) < getRowId(second) ? -1 : 1));
}

/** Returns every record of a loaded store, with each reminder's History index. */
export async function readRecords(store: AppStore) {
  const { data, history } = store.getState();
  const database = store.runtime.database!;
  const rows = await database.readPartitions(await database.listPartitionKeys(), async () => undefined);
  return { data, rows: sortRows(rows), indexes: Object.keys(data.reminders).map((id) => history.getIndex(id)) };
}

/** Runs `action` and returns 1, 2, ... for the storage writes that it made. */
export async function listWriteOrdinals({ storage }: FakeServices, action: () => unknown): Promise<number[]> {
  const initialCount = storage.getState().writeCount;
  await action();
  const length = storage.getState().writeCount - initialCount;
  if (length === 0) throw new Error('The action made no storage write');
  return Array.from({ length }, (_, index) => index + 1);
}

export async function exportText({ store, services }: TestStore): Promise<string> {
  await exportBackup(store);
  return services.files.getState().sharedFiles.at(-1)!.text;
}

/** Picks a file with `text` and restores it. Throws when it is not a valid backup. */
export async function restoreText({ store, services }: TestStore, text: string): Promise<boolean> {
  services.files.queuePick({ name: 'backup.json', text });
  const result = await pickBackup(store);
  if (result.status !== 'valid') throw new Error(`pickBackup returned the status ${result.status}`);
  return restoreBackup(store, result.backup);
}
