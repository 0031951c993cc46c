import { MAX_DOCUMENT_PAGES } from '../../domain/documents/documentLimits';
import type {
  ExtractionFailureReason,
  ExtractionOptions,
  ExtractionResult,
} from '../../services/documents/TextExtractor';

/** A file that the fake picker can return, with what extracting its text gives. */
export interface FakeFile {
  name: string;
  mimeType: string;
  sizeBytes: number;
  extractText(options: ExtractionOptions): Promise<ExtractionResult>;
}

const TYPICAL_SIZE_BYTES = 250_000;

export function createFakePdf(pageTexts: string[]): FakeFile {
  return {
    name: 'document.pdf',
    mimeType: 'application/pdf',
    sizeBytes: TYPICAL_SIZE_BYTES,
    async extractText({ onProgress }) {
      const pageCount = pageTexts.length;
      if (pageCount > MAX_DOCUMENT_PAGES) return { status: 'failed', reason: 'tooManyPages' };
      pageTexts.forEach((_, pageIndex) => onProgress({ pageNumber: pageIndex + 1, pageCount }));
      return { status: 'extracted', text: pageTexts.join('\n\n') };
    },
  };
}

export function createFakePhoto(text: string): FakeFile {
  return { ...createFakePdf([text]), name: 'photo.jpg', mimeType: 'image/jpeg' };
}

export function createFailingPdf(reason: ExtractionFailureReason): FakeFile {
  return { ...createFakePdf([]), extractText: async () => ({ status: 'failed', reason }) };
}

/** A PDF whose first page never finishes, so that only cancelling ends the extraction. */
export function createStalledPdf(pageCount: number): FakeFile {
  return {
    ...createFakePdf([]),
    extractText: ({ onProgress }) => new Promise(() => onProgress({ pageNumber: 1, pageCount })),
  };
}
