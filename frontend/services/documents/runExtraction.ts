import type { ExtractionResult } from './TextExtractor';

/**
 * Gives `extract` the contract of `TextExtractor.extractText`: a rejection becomes `extractionFailed`, and an abort of
 * `signal` resolves at once, even when the work behind it cannot be interrupted.
 */
export function runExtraction(
  signal: AbortSignal,
  extract: () => Promise<ExtractionResult>,
): Promise<ExtractionResult> {
  if (signal.aborted) return Promise.resolve({ status: 'cancelled' });
  return new Promise((resolve) => {
    const resolveCancelled = (): void => resolve({ status: 'cancelled' });
    signal.addEventListener('abort', resolveCancelled);
    extract()
      .then(resolve, () => resolve({ status: 'failed', reason: 'extractionFailed' }))
      .finally(() => signal.removeEventListener('abort', resolveCancelled));
  });
}
