import type { SnapshotFile } from '../services/snapshot/SnapshotFile';
import { createFaultInjector, truncateText, type FaultControls } from './faultInjector';
import { createObservableState, type BackingStorage } from './observableState';

export interface FakeSnapshotFile extends SnapshotFile, FaultControls {
  /** Returns the content, or null when the file is absent, whatever faults are set. */
  getText(): string | null;
  /** Truncates the content. */
  corrupt(): void;
}

export function createFakeSnapshotFile({ backing }: { backing?: BackingStorage } = {}): FakeSnapshotFile {
  const faults = createFaultInjector('fakeSnapshotFile');
  const file = createObservableState<{ text: string | null }>({ text: null }, { backing, key: 'aviso.dev.snapshot' });
  const getText = (): string | null => file.getState().text;

  return {
    ...faults.controls,
    exists: () => getText() !== null,
    async read() {
      faults.assertReadable();
      const text = getText();
      if (text === null) throw new Error('The snapshot file does not exist');
      return text;
    },
    async write(text) {
      faults.beginWrite();
      file.update({ text });
    },
    remove() {
      faults.beginWrite();
      file.update({ text: null });
    },
    getText,
    corrupt() {
      const text = getText();
      if (text !== null) file.update({ text: truncateText(text) });
    },
  };
}
