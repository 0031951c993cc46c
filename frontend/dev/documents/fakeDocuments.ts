import type { DocumentPicker, DocumentSource, PickResult } from '../../services/documents/DocumentPicker';
import { runExtraction } from '../../services/documents/runExtraction';
import type { TextExtractor } from '../../services/documents/TextExtractor';
import { validatePickedFile } from '../../services/documents/validatePickedFile';
import type { FakeFile } from './fakeFiles';

/** Stands for the system's picker. Resolves to null when the user cancels. */
export type FileChooser = (source: DocumentSource) => Promise<FakeFile | null>;

export interface FakeDocuments {
  documentPicker: DocumentPicker;
  textExtractor: TextExtractor;
  /** Makes the next pick return `file` without asking the chooser. */
  queueFile(file: FakeFile): void;
  /** Sets the photo that `recoverPendingDocument` returns once. */
  setPendingFile(file: FakeFile): void;
  setCameraPermission(isGranted: boolean): void;
  /** Makes `pickDocument` fail with the reason `pickerFailed`. */
  setPickerFails(pickerFails: boolean): void;
  countTemporaryFiles(): number;
}

/** By default a pick with no queued file is cancelled. The browser passes `chooseBrowserFile`. */
export function createFakeDocuments(chooseFile: FileChooser = async () => null): FakeDocuments {
  const queuedFiles: FakeFile[] = [];
  const temporaryFilesByUri = new Map<string, FakeFile>();
  let pendingFile: FakeFile | null = null;
  let isCameraGranted = true;
  let isPickerFailing = false;
  let copyCount = 0;

  function copyAndValidate(file: FakeFile | null): PickResult {
    if (file === null) return { status: 'cancelled' };
    copyCount += 1;
    const uri = `fake://cache/${copyCount}`;
    temporaryFilesByUri.set(uri, file);
    return validatePickedFile({ ...file, uri, dispose: () => temporaryFilesByUri.delete(uri) });
  }

  return {
    documentPicker: {
      async pickDocument(source) {
        if (source === 'camera' && !isCameraGranted) return { status: 'failed', reason: 'cameraDenied' };
        if (isPickerFailing) return { status: 'failed', reason: 'pickerFailed' };
        return copyAndValidate(queuedFiles.shift() ?? (await chooseFile(source)));
      },
      async recoverPendingDocument() {
        const result = copyAndValidate(pendingFile);
        pendingFile = null;
        return result;
      },
    },
    textExtractor: {
      Host: () => null,
      extractText: ({ uri }, options) =>
        runExtraction(options.signal, async () => {
          const file = temporaryFilesByUri.get(uri);
          if (!file) throw new Error(`No temporary file at uri ${uri}`);
          return file.extractText(options);
        }),
    },
    queueFile(file) {
      queuedFiles.push(file);
    },
    setPendingFile(file) {
      pendingFile = file;
    },
    setCameraPermission(isGranted) {
      isCameraGranted = isGranted;
    },
    setPickerFails(pickerFails) {
      isPickerFailing = pickerFails;
    },
    countTemporaryFiles: () => temporaryFilesByUri.size,
  };
}
