import { useState } from 'react';

import type { TripSuggestion } from '../../domain/ai/proposals';
import type { Trip } from '../../domain/records/lists';
import { useStore } from '../../hooks/useStore';
import type { ApiError } from '../../services/api/Api';
import { requestTripSuggestions } from '../../store/aiActions';
import { useAbortOnBlur } from './useAbortOnBlur';
import { useAiGate } from './useAiGate';

type SuggestionState =
  | { type: 'idle'; error?: ApiError }
  | { type: 'consent' }
  | { type: 'sending' }
  | { type: 'ready'; suggestions: TripSuggestion[] };

interface SuggestionFlow {
  state: SuggestionState;
  askForConsent: () => Promise<void>;
  sendTrip: (trip: Trip) => void;
  /** Cancels the consent or the request, or discards the suggestions. */
  reset: () => void;
}

export function useTripSuggestions(): SuggestionFlow {
  const store = useStore();
  const { requireAi, redirectOnRefusal } = useAiGate();
  const { createSignal, abort } = useAbortOnBlur();
  const [state, setState] = useState<SuggestionState>({ type: 'idle' });

  async function askForConsent(): Promise<void> {
    if (await store.services.connectivity.isOffline()) setState({ type: 'idle', error: { code: 'offline' } });
    else requireAi(() => setState({ type: 'consent' }));
  }

  async function requestSuggestions(trip: Trip): Promise<void> {
    setState({ type: 'sending' });
    const result = await requestTripSuggestions(store, trip, createSignal());
    if (result.ok) setState({ type: 'ready', suggestions: result.value.suggestions });
    else if (result.error.code === 'cancelled') setState({ type: 'idle' });
    else if (redirectOnRefusal(result.error)) setState({ type: 'consent' });
    else setState({ type: 'idle', error: result.error });
  }

  function reset(): void {
    abort();
    setState({ type: 'idle' });
  }

  return { state, askForConsent, sendTrip: (trip) => requireAi(() => void requestSuggestions(trip)), reset };
}
