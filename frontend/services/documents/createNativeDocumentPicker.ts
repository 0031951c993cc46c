import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import { deleteIfExists } from '../files/deleteIfExists';
import type { DocumentPicker, DocumentSource, PickResult } from './DocumentPicker';
import { validatePickedFile } from './validatePickedFile';

const CANCELLED: PickResult = { status: 'cancelled' };
const PICKER_FAILED: PickResult = { status: 'failed', reason: 'pickerFailed' };

/** At full quality a high-resolution camera exceeds the size limit, and OCR gains nothing. */
const IMAGE_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 0.8 };

/** `uri` is the picker's copy in the cache directory, never the user's original. */
function validateCopy(uri: string, name: string, mimeType: string | undefined): PickResult {
  const file = new File(uri);
  if (!file.exists) return PICKER_FAILED;
  return validatePickedFile({ uri, name, mimeType, sizeBytes: file.size, dispose: () => deleteIfExists(file) });
}

function validateImageResult(result: ImagePickerResult): PickResult {
  const asset = result.assets?.[0];
  return asset ? validateCopy(asset.uri, asset.uri, asset.mimeType) : CANCELLED;
}

const PICKERS_BY_SOURCE: Record<DocumentSource, () => Promise<PickResult>> = {
  async camera() {
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'failed', reason: 'cameraDenied' };
    return validateImageResult(await launchCameraAsync(IMAGE_OPTIONS));
  },
  // The system photo picker needs no permission.
  photo: async () => validateImageResult(await launchImageLibraryAsync(IMAGE_OPTIONS)),
  async file() {
    const result = await getDocumentAsync({ type: ['application/pdf', 'image/*'], copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    return asset ? validateCopy(asset.uri, asset.name, asset.mimeType) : CANCELLED;
  },
};

async function readPendingResult(): Promise<PickResult> {
  const result = await getPendingResultAsync();
  if (result === null) return CANCELLED;
  return 'code' in result ? PICKER_FAILED : validateImageResult(result);
}

export function createNativeDocumentPicker(): DocumentPicker {
  return {
    pickDocument: (source) => PICKERS_BY_SOURCE[source]().catch(() => PICKER_FAILED),
    recoverPendingDocument: () => readPendingResult().catch(() => PICKER_FAILED),
  };
}
