import type { MaskPlaceholders } from '../../domain/documents/maskPersonalData';
import { prepareDocumentText, type PreparedDocument } from '../../domain/documents/prepareDocumentText';
import type { PickFailureReason, PickResult } from './DocumentPicker';
import type { ExtractionFailureReason, ExtractionOptions, TextExtractor } from './TextExtractor';

export type DocumentFailureReason = PickFailureReason | ExtractionFailureReason;

export type DocumentOutcome =
  PreparedDocument | { status: 'cancelled' } | { status: 'failed'; reason: DocumentFailureReason };

interface ReadOptions extends ExtractionOptions {
  placeholders: MaskPlaceholders;
}

/** Takes a picker's result through extraction, the local check and masking, and deletes the temporary copy. */
export async function readPickedDocument(
  pickResult: PickResult,
  textExtractor: TextExtractor,
  { placeholders, ...extractionOptions }: ReadOptions,
): Promise<DocumentOutcome> {
  if (pickResult.status !== 'picked') return pickResult;
  try {
    const result = await textExtractor.extractText(pickResult.document, extractionOptions);
    return result.status === 'extracted' ? prepareDocumentText(result.text, placeholders) : result;
  } finally {
    pickResult.document.dispose();
  }
}
