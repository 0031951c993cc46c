import type { ComponentType } from 'react';

import type { PickedDocument } from './DocumentPicker';

export interface ExtractionProgress {
  /** The page being read, from 1. An image is one page. */
  pageNumber: number;
  pageCount: number;
}

export interface ExtractionOptions {
  signal: AbortSignal;
  onProgress(progress: ExtractionProgress): void;
}

export type ExtractionFailureReason = 'corrupt' | 'passwordProtected' | 'tooManyPages' | 'extractionFailed';

export type ExtractionResult =
  | { status: 'extracted'; text: string }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: ExtractionFailureReason };

export interface TextExtractor {
  /** Reads `document` on the device. Never rejects, and resolves to `cancelled` as soon as `signal` aborts. */
  extractText(document: PickedDocument, options: ExtractionOptions): Promise<ExtractionResult>;
  /** Must be mounted while `extractText` runs. Invisible, and empty except while a PDF is read. */
  Host: ComponentType;
}
