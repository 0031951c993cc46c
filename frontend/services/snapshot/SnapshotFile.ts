/** The private copy of all data that lives outside the key-value store. */
export interface SnapshotFile {
  exists(): boolean;
  /** Rejects when the file is absent or unreadable. */
  read(): Promise<string>;
  /** Replaces the file atomically: an interrupted write leaves the previous content readable. */
  write(text: string): Promise<void>;
  /** Does nothing when the file is absent. */
  remove(): void;
}
