import { MAX_BACKUP_SIZE_BYTES } from '../constants/limits';
import { parseBackup, type Backup, type BackupParseResult, type ProgressCallback } from '../domain/backup/backupFormat';
import { skipInactiveTime } from '../domain/backup/skipInactiveTime';
import type { HistoryReader } from '../domain/history/HistoryReader';
import { createEmptyData, hasUserRecords, type AppData } from '../domain/records/appData';
import { indexById } from '../domain/records/recordLists';
import type { AppStore } from './AppStore';
import { refreshClock } from './clockActions';
import { updateLocalState } from './commit';
import { loadStore } from './loadStore';
import { createProgressCallback, runExclusively, type ProgressListener } from './longTasks';
import { resubmitNotifications } from './notifications/refreshNotifications';
import { serializeData } from './persistence/dataEntries';
import { Database } from './persistence/Database';
import { HistoryTable } from './persistence/HistoryTable';
import { STORE_VERSION, writeManifest, type Manifest } from './persistence/manifest';
import { JOURNAL_KEY } from './persistence/storageKeys';
import { writeHistory } from './persistence/writeHistory';
import { reportWriteFailure } from './writeChange';

export type BackupPickResult = BackupParseResult | { status: 'cancelled' | 'tooLarge' };

async function readBackup(readText: () => Promise<string>, listener?: ProgressListener): Promise<BackupParseResult> {
  try {
    return await parseBackup(await readText(), createProgressCallback(listener));
  } catch (error) {
    console.warn('Reading the backup failed', error);
    return { status: 'unreadable' };
  }
}

/** Lets the user choose a backup file and validates it. Changes nothing. */
export async function pickBackup(store: AppStore, listener?: ProgressListener): Promise<BackupPickResult> {
  const file = await store.services.files.pickFile();
  if (!file) return { status: 'cancelled' };
  try {
    return file.sizeBytes > MAX_BACKUP_SIZE_BYTES
      ? { status: 'tooLarge' }
      : await readBackup(() => file.readText(), listener);
  } finally {
    file.dispose();
  }
}

/** Validates the snapshot. Changes nothing. */
export function readSnapshot(store: AppStore, listener?: ProgressListener): Promise<BackupParseResult> {
  return readBackup(() => store.services.snapshotFile.read(), listener);
}

function resumeData(store: AppStore, data: AppData, history: HistoryReader, inactiveSince: number): AppData {
  const context = { history, now: store.services.device.getNow(), timeZone: store.getState().timeZone };
  const reminders = Object.values(data.reminders).map((reminder) => skipInactiveTime(reminder, inactiveSince, context));
  return { ...data, reminders: indexById(reminders) };
}

/** Writes `backup` as a generation that nothing refers to yet, and returns its name. */
async function writeGeneration(store: AppStore, backup: Backup, onProgress: ProgressCallback): Promise<string> {
  const { storage, device } = store.services;
  const generation = device.createUuid();
  await writeHistory(storage, generation, backup.history, onProgress);

  const history = new HistoryTable(generation, (key) => storage.getItem(key)).createReader();
  for (const [key, value] of serializeData(generation, resumeData(store, backup.data, history, backup.exportedAt))) {
    await onProgress(1);
    if (value !== null) storage.setItem(key, value);
  }
  return generation;
}

/** Removes the keys of unused generations. Call it inside an exclusive task. */
async function removeObsoleteKeys(store: AppStore): Promise<void> {
  const onProgress = createProgressCallback();
  try {
    for (const key of (await store.runtime.database?.listObsoleteKeys()) ?? []) {
      store.services.storage.removeItem(key);
      await onProgress(0);
    }
  } catch (error) {
    // The next launch tries again.
    console.warn('Removing obsolete storage keys failed', error);
  }
}

export function removeObsoleteData(store: AppStore): Promise<void> {
  return runExclusively(store, () => removeObsoleteKeys(store));
}

/**
 * Switches to the generation that `prepareManifest` names. The manifest is one key, so the switch is all or nothing. Resolves
 * to false, with the data unchanged, when a write fails.
 */
function switchGeneration(
  store: AppStore,
  prepareManifest: () => Promise<Omit<Manifest, 'version'>>,
): Promise<boolean> {
  return runExclusively(store, async () => {
    let isSwitched = false;
    try {
      const manifest = await prepareManifest();
      // The journal may be the unreadable value.
      if (!store.runtime.database) store.services.storage.removeItem(JOURNAL_KEY);
      writeManifest(store.services.storage, manifest);
      store.setState({ tripSuggestions: {} });
      isSwitched = loadStore(store);
    } catch (error) {
      reportWriteFailure(store, error);
    }
    refreshClock(store);
    await resubmitNotifications(store);
    await removeObsoleteKeys(store);
    return isSwitched;
  });
}

/** Replaces all data with `backup`. The replaced data, readable or not, is kept until the next restore. */
export function restoreBackup(store: AppStore, backup: Backup, listener?: ProgressListener): Promise<boolean> {
  return switchGeneration(store, async () => {
    const generation = await writeGeneration(store, backup, createProgressCallback(listener));
    const current = store.runtime.database?.manifest;
    if (!current) return { generation, retainsUnreadableData: true };
    const { data } = store.getState();
    // A fresh install has no data to retain.
    if (!data.settings.hasCompletedOnboarding && !hasUserRecords(data)) return { generation };
    return { generation, replaced: { generation: current.generation, replacedAt: store.services.device.getNow() } };
  });
}

function createEmptyBackup(store: AppStore): Backup {
  const data = createEmptyData(store.getState().data.settings.language);
  return { exportedAt: store.services.device.getNow(), data, history: [] };
}

/** Starts again with empty data. Unlike `deleteAllRecords`, it keeps unreadable keys stored. */
export function restoreEmptyBackup(store: AppStore): Promise<boolean> {
  return restoreBackup(store, createEmptyBackup(store));
}

/** Swaps the current data with the data that the last restore replaced. */
export function swapReplacedData(store: AppStore): Promise<boolean> {
  return switchGeneration(store, async () => {
    const { database } = store.runtime;
    const replaced = database?.manifest.replaced;
    if (!database || !replaced) throw new Error('swapReplacedData needs a manifest with a replaced generation');
    const onProgress = createProgressCallback();
    const source = new Database(store.services.storage, { version: STORE_VERSION, generation: replaced.generation });
    const history = await source.readPartitions(await source.listPartitionKeys(), onProgress);
    const backup = { exportedAt: replaced.replacedAt, data: source.readData(), history };
    return {
      generation: await writeGeneration(store, backup, onProgress),
      replaced: { generation: database.manifest.generation, replacedAt: store.services.device.getNow() },
    };
  });
}

/** Removes every record, the snapshot, replaced data and cached account details. The subscription stays. */
export async function deleteAllRecords(store: AppStore): Promise<boolean> {
  const { snapshotFile, files } = store.services;
  const isDeleted = await switchGeneration(store, async () => {
    const generation = await writeGeneration(store, createEmptyBackup(store), createProgressCallback());
    files.clearTemporaryFiles();
    snapshotFile.remove();
    return { generation };
  });
  if (!isDeleted) return false;
  const { entitlement, ...otherFields } = store.getState().local;
  return updateLocalState(store, Object.fromEntries(Object.keys(otherFields).map((field) => [field, undefined])));
}
