import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentProposal } from '../../domain/ai/proposals';
import type { DocumentPreview } from '../../domain/documents/prepareDocumentText';
import { useStore } from '../../hooks/useStore';
import type { ApiError } from '../../services/api/Api';
import type { DocumentSource, PickResult } from '../../services/documents/DocumentPicker';
import type * as DocumentReader from '../../services/documents/readPickedDocument';
import type { ExtractionProgress } from '../../services/documents/TextExtractor';
import { pauseBackgroundSync } from '../../store/account/backgroundSync';
import { requestDocumentProposal } from '../../store/aiActions';
import { takeRecoveredDocument } from './recoveredDocument';
import { useAbortOnBlur } from './useAbortOnBlur';
import { useAiGate } from './useAiGate';

export type ScanFailureReason = DocumentReader.DocumentFailureReason | 'medical' | 'unreadable';

type ScanState =
  | { type: 'idle' }
  | { type: 'reading'; progress?: ExtractionProgress }
  | { type: 'failed'; reason: ScanFailureReason }
  | { type: 'consent'; preview: DocumentPreview; error?: ApiError }
  | { type: 'sending' };

interface ScanFlow {
  state: ScanState;
  pickDocument: (source: DocumentSource) => void;
  sendPreview: (preview: DocumentPreview) => void;
  /** Stops the reading, or the request, whose preview then returns. */
  cancelTask: () => void;
  resetFlow: () => void;
}

/** Loaded on first use, which keeps the check's term lists and the masking rules off the start-up path. */
function loadDocumentReader(): typeof DocumentReader {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('../../services/documents/readPickedDocument');
}

export function useScan(onProposal: (proposal: DocumentProposal) => void): ScanFlow {
  const { t } = useTranslation();
  const store = useStore();
  const { documentPicker, textExtractor } = store.services;
  const { requireAi, redirectOnRefusal } = useAiGate();
  const { createSignal, abortTask } = useAbortOnBlur();
  const isBusyRef = useRef(false);
  const [state, setState] = useState<ScanState>({ type: 'idle' });

  /** Ignores a second tap, which would open two pickers or spend two uses. */
  function runUnlessBusy(task: (signal: AbortSignal) => Promise<void>): void {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    void task(createSignal()).finally(() => (isBusyRef.current = false));
  }

  async function readDocument(pickResult: PickResult, signal: AbortSignal): Promise<void> {
    if (pickResult.status === 'picked') setState({ type: 'reading' });
    const outcome = await loadDocumentReader().readPickedDocument(pickResult, textExtractor, {
      signal,
      placeholders: t('scan.placeholders', { returnObjects: true }),
      onProgress: (progress) => !signal.aborted && setState({ type: 'reading', progress }),
    });
    if (outcome.status === 'cancelled') setState({ type: 'idle' });
    else if (outcome.status === 'ready') setState({ type: 'consent', preview: outcome.preview });
    else setState({ type: 'failed', reason: outcome.reason });
  }

  async function requestProposal(preview: DocumentPreview, signal: AbortSignal): Promise<void> {
    setState({ type: 'sending' });
    const result = await requestDocumentProposal(store, preview.text, signal);
    if (result.ok) return onProposal(result.value.proposal);
    const isHandled = result.error.code === 'cancelled' || redirectOnRefusal(result.error);
    setState({ type: 'consent', preview, error: isHandled ? undefined : result.error });
  }

  const readRecoveredDocument = useEffectEvent((pickResult: PickResult) =>
    runUnlessBusy((signal) => readDocument(pickResult, signal)),
  );

  // While the screen is open, only signing in and Send make requests.
  useEffect(() => {
    const resumeSync = pauseBackgroundSync(store);
    const recovered = takeRecoveredDocument(store);
    recovered?.resumeSync();
    if (recovered) readRecoveredDocument(recovered.pickResult);
    return resumeSync;
  }, [store]);

  return {
    state,
    pickDocument: (source) =>
      requireAi(() => runUnlessBusy(async (signal) => readDocument(await documentPicker.pickDocument(source), signal))),
    sendPreview: (preview) => requireAi(() => runUnlessBusy((signal) => requestProposal(preview, signal))),
    cancelTask: abortTask,
    resetFlow: () => setState({ type: 'idle' }),
  };
}
