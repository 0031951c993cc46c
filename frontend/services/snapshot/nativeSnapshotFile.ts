import { File, Paths } from 'expo-file-system';

import { deleteIfExists } from '../files/deleteIfExists';
import type { SnapshotFile } from './SnapshotFile';

// A move changes the URI of its File object, so every operation creates its own.
const getCurrentFile = (): File => new File(Paths.document, 'snapshot.json');
const getPreviousFile = (): File => new File(Paths.document, 'snapshot.previous.json');
const getPartialFile = (): File => new File(Paths.document, 'snapshot.partial.json');

function findCompleteFile(): File | undefined {
  return [getCurrentFile(), getPreviousFile()].find((file) => file.exists);
}

/**
 * `File.write` is not atomic, and neither is a move with `overwrite`, which deletes its destination first. The current
 * file is therefore renamed to the previous file until its replacement has taken its name.
 */
export function createNativeSnapshotFile(): SnapshotFile {
  return {
    exists: () => findCompleteFile() !== undefined,
    async read() {
      const file = findCompleteFile();
      if (!file) throw new Error('The snapshot file does not exist');
      return file.text();
    },
    async write(text) {
      getPartialFile().create({ overwrite: true });
      getPartialFile().write(text);
      if (getCurrentFile().exists) getCurrentFile().moveSync(getPreviousFile(), { overwrite: true });
      getPartialFile().moveSync(getCurrentFile());
      deleteIfExists(getPreviousFile());
    },
    remove: () => [getPartialFile(), getPreviousFile(), getCurrentFile()].forEach(deleteIfExists),
  };
}
