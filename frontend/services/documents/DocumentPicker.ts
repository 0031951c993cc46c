export type DocumentSource = 'camera' | 'photo' | 'file';

export interface PickedDocument {
  kind: 'image' | 'pdf';
  uri: string;
  /** Deletes the picker's temporary copy. Call it in `finally`; a second call does nothing. */
  dispose(): void;
}

export type PickFailureReason = 'cameraDenied' | 'unsupportedType' | 'tooLarge' | 'pickerFailed';

export type PickResult =
  | { status: 'picked'; document: PickedDocument }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: PickFailureReason };

/** Neither method rejects, and only a `picked` result leaves a temporary copy. */
export interface DocumentPicker {
  pickDocument(source: DocumentSource): Promise<PickResult>;
  /** The photo taken while Android had destroyed the app's activity, once. `cancelled` when there is none. */
  recoverPendingDocument(): Promise<PickResult>;
}
