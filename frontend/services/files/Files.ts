export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. Android keeps a leading byte order mark. */
  readText(): Promise<string>;
  /** Deletes the picker's temporary copy. Call it in `finally`. */
  dispose(): void;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Files {
  /** Accepts any file type, since Android reports types unreliably. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the system share sheet. Also resolves when the user cancels. */
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes the temporary copies that pickers and shares left behind: all, or those at least `minimumAgeMs` old. */
  clearTemporaryFiles(minimumAgeMs?: number): void;
}
