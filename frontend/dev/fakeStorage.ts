import type { KeyValueStorage } from '../services/storage/KeyValueStorage';
import { createFaultInjector, truncateText, type FaultControls } from './faultInjector';
import type { BackingStorage } from './observableState';

const BACKING_KEY_PREFIX = 'aviso.dev.storage/';

export interface FakeStorageOptions {
  backing?: BackingStorage;
  /** Initial content, such as another fake's `getEntries()`. */
  entries?: Record<string, string>;
}

export interface FakeStorage extends KeyValueStorage, FaultControls {
  /** Returns a copy of the content, whatever faults are set. */
  getEntries(): Record<string, string>;
  /** Truncates the value of `key`, or every value when `key` is omitted. */
  corrupt(key?: string): void;
  /** Discards the content, as MMKV does after a CRC failure. */
  clear(): void;
}

function readBackingEntries(backing: BackingStorage): [string, string][] {
  return Array.from({ length: backing.length }, (_, index) => backing.key(index) ?? '')
    .filter((backingKey) => backingKey.startsWith(BACKING_KEY_PREFIX))
    .map((backingKey) => [backingKey.slice(BACKING_KEY_PREFIX.length), backing.getItem(backingKey) ?? '']);
}

export function createFakeStorage({ backing, entries = {} }: FakeStorageOptions = {}): FakeStorage {
  const faults = createFaultInjector('fakeStorage');
  const values = new Map(backing ? readBackingEntries(backing) : []);

  function storeValue(key: string, value: string): void {
    backing?.setItem(BACKING_KEY_PREFIX + key, value);
    values.set(key, value);
  }

  function deleteValue(key: string): void {
    backing?.removeItem(BACKING_KEY_PREFIX + key);
    values.delete(key);
  }

  Object.entries(entries).forEach(([key, value]) => storeValue(key, value));

  return {
    ...faults.controls,
    getItem(key) {
      faults.assertReadable();
      return values.get(key) ?? null;
    },
    setItem(key, value) {
      faults.beginWrite();
      storeValue(key, value);
    },
    removeItem(key) {
      faults.beginWrite();
      deleteValue(key);
    },
    async listKeys() {
      faults.assertReadable();
      return [...values.keys()];
    },
    getEntries: () => Object.fromEntries(values),
    corrupt(key) {
      for (const [storedKey, value] of values) {
        if (key === undefined || key === storedKey) storeValue(storedKey, truncateText(value));
      }
    },
    clear: () => [...values.keys()].forEach(deleteValue),
  };
}
