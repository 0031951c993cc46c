import type { AiUsage } from '../domain/ai/aiGate';
import type { DocumentProposal, TripSuggestion } from '../domain/ai/proposals';
import type { Trip } from '../domain/records/lists';
import { createFailure, type ApiResult } from '../services/api/Api';
import { callApiWithToken, runWithTimeout, type ApiCall } from './account/requests';
import { syncAccount } from './account/syncAccount';
import type { AppStore } from './AppStore';
import { commit, updateLocalState } from './commit';
import { cacheTripSuggestions } from './tripSuggestionActions';

function recordConsent(store: AppStore): boolean {
  return commit(store, ({ data: { settings }, now }) => ({
    data: { settings: { ...settings, aiConsentLog: [...settings.aiConsentLog, now] } },
  }));
}

function cacheExhaustedQuota(store: AppStore, resetAt: number | undefined): void {
  const { aiUsage } = store.getState().local;
  if (!aiUsage) return;
  updateLocalState(store, { aiUsage: { ...aiUsage, used: aiUsage.limit, resetAt: resetAt ?? aiUsage.resetAt } });
}

/** Sends nothing unless the consent is stored. The store reports that failed write itself, hence `cancelled`. */
async function sendWithConsent<Value extends { usage: AiUsage }>(
  store: AppStore,
  cancelSignal: AbortSignal,
  call: ApiCall<Value>,
): Promise<ApiResult<Value>> {
  if (!recordConsent(store)) return createFailure('cancelled');
  return runWithTimeout(cancelSignal, async (signal) => {
    const syncResult = await syncAccount(store, signal);
    if (!syncResult.ok) return syncResult;
    const result = await callApiWithToken(store, signal, call);
    if (result.ok) updateLocalState(store, { aiUsage: result.value.usage });
    else if (result.error.code === 'quota_exhausted') cacheExhaustedQuota(store, result.error.resetAt);
    return result;
  });
}

/** Call it only from the consent sheet's Send button. It caches the suggestions and changes no trip. */
export async function requestTripSuggestions(
  store: AppStore,
  { id, destination, startDate, endDate }: Trip,
  cancelSignal: AbortSignal,
): Promise<ApiResult<{ suggestions: TripSuggestion[] }>> {
  const result = await sendWithConsent(store, cancelSignal, (api, options) =>
    api.suggestTripItems({ destination, startDate, endDate }, options),
  );
  if (result.ok) cacheTripSuggestions(store, id, result.value.suggestions);
  return result;
}

/** Call it only from the consent sheet's Send button, with the previewed `text`. It creates no reminder. */
export function requestDocumentProposal(
  store: AppStore,
  text: string,
  cancelSignal: AbortSignal,
): Promise<ApiResult<{ proposal: DocumentProposal }>> {
  return sendWithConsent(store, cancelSignal, (api, options) =>
    api.analyzeDocument({ text, language: options.language }, options),
  );
}
