/** Device key-value store. Each write is atomic; there is no multi-key transaction. */
export interface KeyValueStorage {
  /** Returns null for an absent key. Throws when the store cannot be read. */
  getItem(key: string): string | null;
  /** Throws when the value was not stored. */
  setItem(key: string, value: string): void;
  /** Does nothing for an absent key. Throws when the key was not removed. */
  removeItem(key: string): void;
  listKeys(): Promise<string[]>;
}
