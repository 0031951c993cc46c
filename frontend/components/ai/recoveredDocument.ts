import type { PickResult } from '../../services/documents/DocumentPicker';
import type { AppStore } from '../../store/AppStore';

interface RecoveredDocument {
  pickResult: PickResult;
  /** Ends the pause of the background sync that began at launch. */
  resumeSync: () => void;
}

// A route parameter cannot carry this to the Scan screen, because it holds functions.
const recoveredDocuments = new WeakMap<AppStore, RecoveredDocument>();

export function setRecoveredDocument(store: AppStore, document: RecoveredDocument): void {
  recoveredDocuments.set(store, document);
}

/** Returns the document once. */
export function takeRecoveredDocument(store: AppStore): RecoveredDocument | undefined {
  const document = recoveredDocuments.get(store);
  recoveredDocuments.delete(store);
  return document;
}
