import {
  createImportedRecords,
  markDuplicates,
  removeImportedRecords,
  type ImportedRecords,
} from '../domain/import/applyImport';
import type { FileRefusal, ImportableEntry, ImportContext, ImportEntry } from '../domain/import/ImportEntry';
import { MAX_IMPORT_SIZE_BYTES } from '../domain/import/importLimits';
import { indexById } from '../domain/records/recordLists';
import type { PickedFile } from '../services/files/Files';
import type { AppState, AppStore } from './AppStore';
import { commit } from './commit';
import { removePurgedHistory } from './deletionActions';
import { getLocalization } from './localization';
import { createProgressCallback, type ProgressListener } from './longTasks';

export type ImportPick =
  | { status: 'cancelled' }
  | { status: 'refused'; cause: FileRefusal }
  | { status: 'read'; fileName: string; entries: ImportEntry[] };

/** A `require` at the point of use keeps ical.js and papaparse off the start-up path. */
function loadFileReader(): typeof import('../domain/import/readImportFile') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('../domain/import/readImportFile');
}

function createImportContext(state: AppState, now: number): ImportContext {
  const { t, format } = getLocalization(state, now);
  return {
    now,
    timeZone: state.timeZone,
    language: format.language,
    localeTag: format.localeTag,
    describeDeadline: (deadline) => t('import.deadlineNote', { deadline }),
  };
}

async function readPickedFile(store: AppStore, file: PickedFile, listener?: ProgressListener): Promise<ImportPick> {
  // Google Calendar and Todoist's backup deliver a ZIP archive, which iOS refuses to decode as text.
  if (/\.zip$/i.test(file.name)) return { status: 'refused', cause: 'archive' };
  if (file.sizeBytes > MAX_IMPORT_SIZE_BYTES) return { status: 'refused', cause: 'tooLarge' };
  listener?.(0);
  const text = await file.readText();
  const context = createImportContext(store.getState(), store.services.device.getNow());
  const result = await loadFileReader().readImportFile(text, context, createProgressCallback(listener));
  if (result.status === 'refused') return result;
  const entries = markDuplicates(result.entries, store.getState().data.reminders);
  return { status: 'read', fileName: file.name, entries };
}

/** Lets the user choose a file and reads its entries. Changes nothing and never rejects. */
export async function pickImportFile(store: AppStore, listener?: ProgressListener): Promise<ImportPick> {
  try {
    const file = await store.services.files.pickFile();
    if (!file) return { status: 'cancelled' };
    return await readPickedFile(store, file, listener).finally(() => file.dispose());
  } catch (error) {
    console.warn('Reading the file to import failed', error);
    return { status: 'refused', cause: 'unreadable' };
  }
}

/** Stores all of `entries` or none. Returns what `undoImport` takes, or null when the write failed. */
export function importEntries(store: AppStore, entries: readonly ImportableEntry[]): ImportedRecords | null {
  let imported: ImportedRecords = { reminders: [], categories: [] };
  const isStored = commit(store, (state) => {
    imported = createImportedRecords(entries, state.data, state, () => store.services.device.createUuid());
    return {
      data: {
        reminders: { ...state.data.reminders, ...indexById(imported.reminders) },
        categories: [...state.data.categories, ...imported.categories],
      },
    };
  });
  return isStored ? imported : null;
}

/** Removes what `importEntries` created, with any History that it has gained. Returns false when the write failed. */
export function undoImport(store: AppStore, imported: ImportedRecords): boolean {
  const isStored = commit(store, ({ data }) => ({ data: removeImportedRecords(data, imported) }));
  if (isStored) void removePurgedHistory(store);
  return isStored;
}
