'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';

import { runExtraction } from '../runExtraction';
import type { ExtractionProgress, ExtractionResult } from '../TextExtractor';
import { extractPdfText } from './extractPdfText';

type Props = {
  /** An action and not a prop, since Expo sends every prop to the web view again on each render. */
  loadPdfBase64(): Promise<string>;
  recognizePageImage(jpegBase64: string): Promise<string>;
  onProgress(progress: ExtractionProgress): Promise<void>;
  onFinish(result: ExtractionResult): Promise<void>;
  dom?: DOMProps;
};

/**
 * Runs pdf.js in a web view, from a bundle of its own inside the app, so it adds nothing to the Hermes bundle. Reads one
 * PDF when it mounts. Expo requires the default export.
 */
export default function PdfReader({ loadPdfBase64, recognizePageImage, onProgress, onFinish }: Props): null {
  const readPdf = useEffectEvent(async (signal: AbortSignal) => {
    const result = await runExtraction(signal, async () =>
      // pdf.js accepts the binary string that `atob` returns.
      extractPdfText(atob(await loadPdfBase64()), { signal, onProgress, recognizePageImage }),
    );
    if (!signal.aborted) await onFinish(result);
  });

  useEffect(() => {
    const controller = new AbortController();
    void readPdf(controller.signal);
    return () => controller.abort();
  }, []);

  return null;
}
