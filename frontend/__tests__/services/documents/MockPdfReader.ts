import { useEffect, type ComponentProps } from 'react';

import { MAX_DOCUMENT_PAGES } from '../../../domain/documents/documentLimits';
import type PdfReader from '../../../services/documents/pdf/PdfReader';
import type { ExtractionFailureReason } from '../../../services/documents/TextExtractor';

type Props = ComponentProps<typeof PdfReader>;

/** The JSON content of a simulated PDF file. Every page is a scan; `stalls` never gets past the first. */
export type SimulatedPdf = { pages: string[]; stalls?: boolean } | { failure: ExtractionFailureReason };

async function readSimulatedPdf({ loadPdfBase64, recognizePageImage, onProgress, onFinish }: Props) {
  const pdf: SimulatedPdf = JSON.parse(atob(await loadPdfBase64()));
  if ('failure' in pdf) return onFinish({ status: 'failed', reason: pdf.failure });
  if (pdf.pages.length > MAX_DOCUMENT_PAGES) return onFinish({ status: 'failed', reason: 'tooManyPages' });

  const pageTexts = [];
  for (const [pageIndex, page] of pdf.pages.entries()) {
    await onProgress({ pageNumber: pageIndex + 1, pageCount: pdf.pages.length });
    if (pdf.stalls) return;
    pageTexts.push(await recognizePageImage(btoa(page)));
  }
  return onFinish({ status: 'extracted', text: pageTexts.join('\n\n') });
}

/** Stands in for the web view, through the same props. The real component is tested in a browser. */
export function MockPdfReader(props: Props) {
  useEffect(() => {
    readSimulatedPdf(props).catch(() => props.onFinish({ status: 'failed', reason: 'extractionFailed' }));
    // eslint-disable-next-line react-hooks/exhaustive-deps -- Like the real component, reads once when it mounts.
  }, []);
  return null;
}
