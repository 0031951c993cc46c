import type { Files, SharedFile } from '../services/files/Files';
import { createObservableState, type Observable } from './observableState';

export interface QueuedFile {
  name: string;
  text: string;
  /** Defaults to the UTF-8 length of `text`. */
  sizeBytes?: number;
  /** Makes `readText` reject. */
  unreadable?: boolean;
}

/** null cancels the picker; an Error makes it reject. */
export type QueuedPick = QueuedFile | null | Error;

export interface FakeFilesState {
  queuedPicks: QueuedPick[];
  sharedFiles: SharedFile[];
  sharedTexts: string[];
  /** The picked files that were neither disposed of nor cleared. */
  temporaryFiles: (QueuedFile & { pickedAt: number })[];
  sharingFails: boolean;
}

export interface FakeFiles extends Files, Observable<FakeFilesState> {
  /** Queues the result of a later `pickFile`, which cancels when the queue is empty. */
  queuePick(pick: QueuedPick): void;
  setSharingFails(sharingFails: boolean): void;
}

export function createFakeFiles(getNow: () => number = Date.now): FakeFiles {
  const { getState, subscribe, update } = createObservableState<FakeFilesState>({
    queuedPicks: [],
    sharedFiles: [],
    sharedTexts: [],
    temporaryFiles: [],
    sharingFails: false,
  });

  function assertSharingWorks(): void {
    if (getState().sharingFails) throw new Error('Injected failure to open the share sheet');
  }

  return {
    async pickFile() {
      const [pick, ...queuedPicks] = getState().queuedPicks;
      update({ queuedPicks });
      if (pick instanceof Error) throw pick;
      if (!pick) return null;

      const copy = { ...pick, pickedAt: getNow() };
      update({ temporaryFiles: [...getState().temporaryFiles, copy] });
      return {
        name: copy.name,
        sizeBytes: copy.sizeBytes ?? new TextEncoder().encode(copy.text).length,
        async readText() {
          if (copy.unreadable || !getState().temporaryFiles.includes(copy)) {
            throw new Error(`The picked file ${copy.name} cannot be read`);
          }
          return copy.text;
        },
        dispose: () => update({ temporaryFiles: getState().temporaryFiles.filter((file) => file !== copy) }),
      };
    },
    async shareFile(file) {
      assertSharingWorks();
      update({ sharedFiles: [...getState().sharedFiles, file] });
    },
    async shareText(text) {
      assertSharingWorks();
      update({ sharedTexts: [...getState().sharedTexts, text] });
    },
    clearTemporaryFiles(minimumAgeMs = -Infinity) {
      update({
        temporaryFiles: getState().temporaryFiles.filter(({ pickedAt }) => getNow() - pickedAt < minimumAgeMs),
      });
    },
    getState,
    subscribe,
    queuePick: (pick) => update({ queuedPicks: [...getState().queuedPicks, pick] }),
    setSharingFails: (sharingFails) => update({ sharingFails }),
  };
}
