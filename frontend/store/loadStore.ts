import type { AppStore } from './AppStore';
import { serializeData } from './persistence/dataEntries';
import { Database } from './persistence/Database';
import { JournaledStorage } from './persistence/JournaledStorage';
import { NewerVersionError, readManifest, writeManifest } from './persistence/manifest';
import { MANIFEST_KEY } from './persistence/storageKeys';
import { UnreadableDataError } from './persistence/storedValues';

/** Stops all writes and notification refreshes, and shows the recovery screen. The stored data stays as it is. */
export function reportUnreadableData(store: AppStore, error: unknown): void {
  console.warn('Stored data is unreadable', error);
  const cause = error instanceof NewerVersionError ? 'newerVersion' : 'corrupt';
  store.runtime.database = null;
  store.setState({ loadStatus: { type: 'unreadable', cause, hasSnapshot: store.services.snapshotFile.exists() } });
}

function initializeStorage(store: AppStore): void {
  const { storage, snapshotFile, device } = store.services;
  // MMKV discards a store that fails its checksum, so an empty store beside a snapshot is corruption.
  if (snapshotFile.exists() || store.getState().data.settings.hasCompletedOnboarding) {
    throw new UnreadableDataError(MANIFEST_KEY);
  }
  const generation = device.createUuid();
  new JournaledStorage(storage).write(serializeData(generation, store.getState().data));
  writeManifest(storage, { generation });
}

/** Reads the stored data into the state. Returns false when it is unreadable. */
export function loadStore(store: AppStore): boolean {
  const { storage } = store.services;
  try {
    if (readManifest(storage) === null) initializeStorage(store);
    const database = new Database(storage, readManifest(storage)!);
    const data = database.readData();
    const local = database.readLocalState();
    store.runtime.database = database;
    store.setState({
      loadStatus: { type: 'ready' },
      data,
      local,
      history: database.history.createReader(),
      replacedDataAt: database.manifest.replaced?.replacedAt ?? null,
    });
    return true;
  } catch (error) {
    reportUnreadableData(store, error);
    return false;
  }
}
