import { MAX_DOCUMENT_BYTES } from '../../domain/documents/documentLimits';
import type { PickedDocument, PickResult } from './DocumentPicker';

interface PickedFileInfo extends Omit<PickedDocument, 'kind'> {
  name: string;
  mimeType: string | undefined;
  sizeBytes: number;
}

/** Android's file providers may report any file as `application/octet-stream`, so the extension counts too. */
function getDocumentKind({ name, mimeType = '' }: PickedFileInfo): PickedDocument['kind'] | null {
  if (mimeType === 'application/pdf' || /\.pdf$/i.test(name)) return 'pdf';
  if (/^image\/(jpeg|png|hei[cf]|webp)$/.test(mimeType) || /\.(jpe?g|png|hei[cf]|webp)$/i.test(name)) return 'image';
  return null;
}

/** Accepts or refuses `file` from its metadata, without reading it. A refused file is deleted. */
export function validatePickedFile(file: PickedFileInfo): PickResult {
  const kind = getDocumentKind(file);
  if (kind !== null && file.sizeBytes <= MAX_DOCUMENT_BYTES) {
    return { status: 'picked', document: { kind, uri: file.uri, dispose: file.dispose } };
  }
  file.dispose();
  return { status: 'failed', reason: kind === null ? 'unsupportedType' : 'tooLarge' };
}
