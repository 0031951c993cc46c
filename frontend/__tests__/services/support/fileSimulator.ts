// The native modules of expo-document-picker and expo-sharing, on the in-memory file system that expo-file-system ships.
import { File, Paths } from 'expo-file-system';

import { installNativeModule } from './nativeModules';

export const documentPickerModule = installNativeModule('ExpoDocumentPicker', {
  getDocumentAsync: jest.fn(async (_options: object): Promise<object> => ({ canceled: true, assets: null })),
});
export const sharingModule = installNativeModule('ExpoSharing', {
  shareAsync: jest.fn(async (_uri: string, _options: { mimeType: string }) => undefined),
});

/** Like the picker, copies the file into the cache under a generated name. */
export function queuePickedDocument({ name, text }: { name: string; text: string }) {
  documentPickerModule.getDocumentAsync.mockImplementationOnce(async () => {
    const copy = new File(Paths.cache, 'DocumentPicker', '0F6E2B1C.json');
    copy.create({ intermediates: true });
    copy.write(text);
    return {
      canceled: false,
      assets: [{ uri: copy.uri, name, size: copy.size, mimeType: 'application/octet-stream' }],
    };
  });
}
