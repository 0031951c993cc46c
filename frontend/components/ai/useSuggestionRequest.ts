import { useState } from 'react';

import type { Trip } from '../../domain/records/lists';
import { useStore } from '../../hooks/useStore';
import type { ApiError } from '../../services/api/Api';
import { requestTripSuggestions } from '../../store/aiActions';
import { useAbortOnBlur } from './useAbortOnBlur';
import { useAiGate } from './useAiGate';

type RequestState = { type: 'idle'; error?: ApiError } | { type: 'consent' | 'sending' };

interface SuggestionRequest {
  state: RequestState;
  askForConsent: () => Promise<void>;
  sendTrip: (trip: Trip) => void;
  /** Closes the consent sheet, or aborts the request. */
  cancelRequest: () => void;
}

export function useSuggestionRequest(): SuggestionRequest {
  const store = useStore();
  const { requireAi, redirectOnRefusal } = useAiGate();
  const { createSignal, abortTask } = useAbortOnBlur();
  const [state, setState] = useState<RequestState>({ type: 'idle' });

  async function askForConsent(): Promise<void> {
    if (await store.services.connectivity.isOffline()) setState({ type: 'idle', error: { code: 'offline' } });
    else requireAi(() => setState({ type: 'consent' }));
  }

  async function requestSuggestions(trip: Trip): Promise<void> {
    setState({ type: 'sending' });
    const result = await requestTripSuggestions(store, trip, createSignal());
    if (result.ok || result.error.code === 'cancelled') setState({ type: 'idle' });
    else if (redirectOnRefusal(result.error)) setState({ type: 'consent' });
    else setState({ type: 'idle', error: result.error });
  }

  function cancelRequest(): void {
    abortTask();
    setState({ type: 'idle' });
  }

  return { state, askForConsent, sendTrip: (trip) => requireAi(() => void requestSuggestions(trip)), cancelRequest };
}
