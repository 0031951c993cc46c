import { z } from 'zod';

import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { JOURNAL_KEY } from './storageKeys';
import { parseStoredValue, type StorageEntries } from './storedValues';

const journalSchema = z.array(z.tuple([z.string(), z.string().nullable()]));

/**
 * Adds multi-key transactions to a store that has none. A transaction is committed once it is in the journal key; its
 * entries are then copied to their own keys, at the next launch if the process dies first.
 */
export class JournaledStorage {
  /** Committed entries that their own keys may not hold yet. */
  private unapplied: StorageEntries;

  /** Throws when the journal is unreadable. */
  constructor(private readonly storage: KeyValueStorage) {
    const journal = storage.getItem(JOURNAL_KEY);
    this.unapplied = new Map(journal === null ? [] : parseStoredValue(JOURNAL_KEY, journal, journalSchema));
    if (journal !== null) this.applyJournal();
  }

  read(key: string): string | null {
    const unappliedValue = this.unapplied.get(key);
    return unappliedValue === undefined ? this.storage.getItem(key) : unappliedValue;
  }

  async listKeys(): Promise<string[]> {
    return [...new Set([...(await this.storage.listKeys()), ...this.unapplied.keys()])];
  }

  /** Writes all of `entries`, or throws and writes none. */
  write(entries: StorageEntries): void {
    if (this.unapplied.size === 0 && entries.size <= 1) {
      this.applyEntries(entries);
      return;
    }
    const merged = new Map([...this.unapplied, ...entries]);
    this.storage.setItem(JOURNAL_KEY, JSON.stringify([...merged]));
    this.unapplied = merged;
    this.applyJournal();
  }

  private applyEntries(entries: StorageEntries): void {
    for (const [key, value] of entries) {
      if (value === null) this.storage.removeItem(key);
      else this.storage.setItem(key, value);
    }
  }

  private applyJournal(): void {
    try {
      this.applyEntries(this.unapplied);
      this.storage.removeItem(JOURNAL_KEY);
      this.unapplied = new Map();
    } catch (error) {
      // The journal holds the data. Reads see it, and the next write or launch applies it again.
      console.warn('Applying the storage journal failed', error);
    }
  }
}
