import { MMKVLoader, type MMKVInstance } from 'react-native-mmkv-storage';

import type { KeyValueStorage } from './KeyValueStorage';

/** The library also stores a marker under a key equal to the instance ID. */
const INSTANCE_ID = 'aviso.mmkv';

/**
 * The instance is not encrypted, because an encrypted one is unreadable after an iPhone restore. The library returns
 * undefined when it cannot open the instance, and true for any write to an open one, even on a full disk, so each
 * write is verified by a read.
 */
export function createMmkvStorage(): KeyValueStorage {
  let instance: MMKVInstance | undefined;

  // Opened on first use, so that a failure reaches the caller's error handling instead of crashing the entry.
  function getInstance(): MMKVInstance {
    instance ??= new MMKVLoader().withInstanceID(INSTANCE_ID).disableIndexing().initialize();
    return instance;
  }

  function getItem(key: string): string | null {
    const value = getInstance().getString(key);
    if (value === undefined) throw new Error(`MMKV could not read key ${key}`);
    return value;
  }

  return {
    getItem,
    setItem(key, value) {
      getInstance().setString(key, value);
      if (getItem(key) !== value) throw new Error(`MMKV did not store key ${key}`);
    },
    removeItem(key) {
      getInstance().removeItem(key);
      if (getItem(key) !== null) throw new Error(`MMKV did not remove key ${key}`);
    },
    async listKeys() {
      const keys = await getInstance().indexer.getKeys();
      if (!keys) throw new Error('MMKV could not list its keys');
      return keys.filter((key) => key !== INSTANCE_ID);
    },
  };
}
