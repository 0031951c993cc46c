import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import type { ExtractionOptions, ExtractionProgress, ExtractionResult } from '../TextExtractor';
import PdfReader from './PdfReader';

/** The longest wait for the web view to start or to finish one page. */
export const PAGE_TIMEOUT_MS = 60_000;

const EXTRACTION_FAILED: ExtractionResult = { status: 'failed', reason: 'extractionFailed' };

interface PdfRequest extends ExtractionOptions {
  loadPdfBase64(): Promise<string>;
  recognizePageImage(jpegBase64: string): Promise<string>;
}

interface PdfJob extends Omit<PdfRequest, 'signal'> {
  id: number;
  finish(result: ExtractionResult): void;
}

interface PdfHost {
  Host: ComponentType;
  readPdf(request: PdfRequest): Promise<ExtractionResult>;
}

/** Mounts one web view for each PDF. Unmounting it is what cancels pdf.js and frees the document's memory. */
export function createPdfHost(): PdfHost {
  const jobStore = createStore<{ job: PdfJob | null }>(() => ({ job: null }));
  let lastJobId = 0;

  function readPdf({ signal, onProgress, ...actions }: PdfRequest): Promise<ExtractionResult> {
    jobStore.getState().job?.finish({ status: 'cancelled' });
    lastJobId += 1;
    const id = lastJobId;

    return new Promise((resolve) => {
      const isActive = (): boolean => jobStore.getState().job?.id === id;
      const startTimeout = () => setTimeout(() => finish(EXTRACTION_FAILED), PAGE_TIMEOUT_MS);
      const cancel = (): void => finish({ status: 'cancelled' });
      let timeout = startTimeout();

      function finish(result: ExtractionResult): void {
        if (!isActive()) return;
        clearTimeout(timeout);
        signal.removeEventListener('abort', cancel);
        jobStore.setState({ job: null });
        resolve(result);
      }

      function reportProgress(progress: ExtractionProgress): void {
        if (!isActive()) return;
        clearTimeout(timeout);
        timeout = startTimeout();
        onProgress(progress);
      }

      signal.addEventListener('abort', cancel);
      jobStore.setState({ job: { ...actions, id, finish, onProgress: reportProgress } });
    });
  }

  function Host(): ReactNode {
    const job = useStore(jobStore, (state) => state.job);
    if (job === null) return null;
    // By default a web view that ran out of memory reloads, and would read the same PDF again without end.
    const failJob = (): void => job.finish(EXTRACTION_FAILED);
    return (
      <View style={styles.hidden} aria-hidden>
        <PdfReader
          key={job.id}
          loadPdfBase64={job.loadPdfBase64}
          recognizePageImage={job.recognizePageImage}
          onProgress={async (progress) => job.onProgress(progress)}
          onFinish={async (result) => job.finish(result)}
          dom={{ onContentProcessDidTerminate: failJob, onRenderProcessGone: failJob }}
        />
      </View>
    );
  }

  return { Host, readPdf };
}

const styles = StyleSheet.create({
  // Not `display: 'none'`: a web view outside the view hierarchy may be suspended.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden', pointerEvents: 'none' },
});
