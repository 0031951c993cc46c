import { MAX_BACKUP_SIZE_BYTES } from '../constants/limits';
import { serializeBackup, type ProgressCallback } from '../domain/backup/backupFormat';
import { hasUserRecords } from '../domain/records/appData';
import { DAY_MS } from '../domain/time/dates';
import { toLocalDate } from '../domain/time/timeZones';
import type { AppStore } from './AppStore';
import { updateLocalState } from './commit';
import { createProgressCallback, runExclusively, type ProgressListener } from './longTasks';

/** Serializes the data as it is at one instant, although the user can keep acting meanwhile. */
async function createBackupText(store: AppStore, onProgress: ProgressCallback): Promise<string> {
  const { database } = store.runtime;
  if (!database) throw new Error('createBackupText needs a loaded store');
  const { history: historyAtStart } = store.getState();
  const partitionKeys = await database.listPartitionKeys();
  const { data, history } = store.getState();
  if (history !== historyAtStart) return createBackupText(store, onProgress);

  const exportedAt = store.services.device.getNow();
  return serializeBackup({ exportedAt, data, history: await database.readPartitions(partitionKeys, onProgress) });
}

/**
 * Opens the share sheet with a backup file. Rejects when the data is unreadable or the file cannot be written. A file
 * above `MAX_BACKUP_SIZE_BYTES` is shared too, but is not restorable and leaves `lastExportAt` unchanged.
 */
export async function exportBackup(store: AppStore, listener?: ProgressListener): Promise<{ isRestorable: boolean }> {
  const { files, device } = store.services;
  const text = await runExclusively(store, () => createBackupText(store, createProgressCallback(listener)));
  const name = `aviso-backup-${toLocalDate(device.getNow(), store.getState().timeZone)}.json`;
  await files.shareFile({ name, mimeType: 'application/json', text });
  const isRestorable = new TextEncoder().encode(text).length <= MAX_BACKUP_SIZE_BYTES;
  if (isRestorable) updateLocalState(store, { lastExportAt: device.getNow() });
  return { isRestorable };
}

/** On a device that has no export of its own, a restored file dated `exportedAt` counts as the last export. */
export function initializeLastExport(store: AppStore, exportedAt: number): void {
  const { local, now } = store.getState();
  if (local.lastExportAt === undefined) updateLocalState(store, { lastExportAt: Math.min(exportedAt, now) });
}

export function dismissExportSuggestion(store: AppStore): boolean {
  return updateLocalState(store, { exportSuggestionDismissedAt: store.services.device.getNow() });
}

function isSnapshotDue(store: AppStore): boolean {
  const { snapshotFile, device } = store.services;
  const { data, local } = store.getState();
  if (!store.runtime.database) return false;
  if (local.lastSnapshotAt !== undefined) return Math.abs(device.getNow() - local.lastSnapshotAt) >= DAY_MS;
  return snapshotFile.exists() || hasUserRecords(data);
}

/** Writes the snapshot at most daily. A failure leaves the previous one, and shows in `hasSnapshotFailed`. */
export function writeSnapshotIfDue(store: AppStore): Promise<void> {
  return runExclusively(store, async () => {
    if (!isSnapshotDue(store)) return;
    try {
      await store.services.snapshotFile.write(await createBackupText(store, createProgressCallback()));
      updateLocalState(store, { lastSnapshotAt: store.services.device.getNow() });
      store.setState({ hasSnapshotFailed: false });
    } catch (error) {
      console.warn('Writing the snapshot failed', error);
      store.setState({ hasSnapshotFailed: true });
    }
  });
}
