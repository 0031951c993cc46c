// Stands in for the native modules of the pickers and of ML Kit. The text of a simulated image is the file's content.
import { documentPickerModule } from '../support/fileSimulator';
import { installNativeModule } from '../support/nativeModules';

import { Directory, File, Paths } from 'expo-file-system';
import { Image, NativeModules } from 'react-native';

export const UNDECODABLE_IMAGE = 'undecodable';
const CANCELLED = { canceled: true, assets: null };

export const imagePickerModule = installNativeModule('ExponentImagePicker', {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async (): Promise<object> => CANCELLED),
  launchImageLibraryAsync: jest.fn(async (): Promise<object> => CANCELLED),
  getPendingResultAsync: jest.fn(async (): Promise<object | null> => null),
});

export const recognizeMock = jest.fn(async (uri: string) => ({ text: await new File(uri).text(), blocks: [] }));
NativeModules.TextRecognition = { recognize: recognizeMock };

jest.spyOn(Image, 'getSize').mockImplementation(async (uri: string) => {
  if (new File(uri).textSync() === UNDECODABLE_IMAGE) throw new Error(`Cannot decode ${uri}`);
  return { width: 3000, height: 4000 };
});

export const PICKER_MOCKS = {
  camera: imagePickerModule.launchCameraAsync,
  photo: imagePickerModule.launchImageLibraryAsync,
  file: documentPickerModule.getDocumentAsync,
  pending: imagePickerModule.getPendingResultAsync,
};

export interface SimulatedFile {
  name: string;
  mimeType: string;
  content: string;
  sizeBytes?: number;
}

/** Like the pickers, copies `file` into the cache when it is picked. */
export function queueNativeFile(source: keyof typeof PICKER_MOCKS, file: SimulatedFile) {
  PICKER_MOCKS[source].mockImplementationOnce(async () => {
    const copy = new File(Paths.cache, source === 'file' ? 'DocumentPicker' : 'ImagePicker', file.name);
    copy.create({ intermediates: true });
    copy.write(file.sizeBytes === undefined ? file.content : new Uint8Array(file.sizeBytes));
    return { canceled: false, assets: [{ uri: copy.uri, name: file.name, mimeType: file.mimeType }] };
  });
}

export function countCachedFiles(directory: Directory = Paths.cache): number {
  return directory
    .list()
    .reduce((count, entry) => count + (entry instanceof Directory ? countCachedFiles(entry) : 1), 0);
}

export function clearCache() {
  Paths.cache.list().forEach((entry) => entry.delete());
}
