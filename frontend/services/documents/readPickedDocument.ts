import { getDocumentModel } from '../../domain/documents/documentModel';
import type { MaskPlaceholders } from '../../domain/documents/maskPersonalData';
import { prepareDocumentText, type PreparedDocument } from '../../domain/documents/prepareDocumentText';
import { getTermIndex } from '../../domain/documents/termIndex';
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
    const extraction = textExtractor.extractText(pickResult.document, extractionOptions);
    // The extraction runs off the JavaScript thread, so building the check's tables now adds no wait.
    getTermIndex();
    getDocumentModel();
    const result = await extraction;
    return result.status === 'extracted' ? prepareDocumentText(result.text, placeholders) : result;
  } finally {
    pickResult.document.dispose();
  }
}
