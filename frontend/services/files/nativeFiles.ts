import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { deleteIfExists } from './deleteIfExists';
import type { Files } from './Files';

const SHARE_DIRECTORY_NAME = 'Share';

/** expo-document-picker and expo-image-picker copy into the first two cache directories, on both platforms. */
const TEMPORARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', SHARE_DIRECTORY_NAME];

export function createNativeFiles(): Files {
  return {
    async pickFile() {
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      const copy = new File(asset.uri);
      return {
        name: asset.name,
        sizeBytes: copy.size,
        readText: () => copy.text(),
        dispose: () => deleteIfExists(copy),
      };
    },
    async shareFile({ name, mimeType, text }) {
      // The file outlives this call: on Android the receiving app may read it after `shareAsync` has resolved.
      const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
    clearTemporaryFiles(minimumAgeMs) {
      const isRecent = (entry: File | Directory): boolean =>
        minimumAgeMs !== undefined && entry instanceof File && Date.now() - (entry.lastModified ?? 0) < minimumAgeMs;
      TEMPORARY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
        .flatMap((directory) => (directory.exists ? directory.list() : []))
        .filter((entry) => !isRecent(entry))
        .forEach((entry) => entry.delete());
    },
  };
}
