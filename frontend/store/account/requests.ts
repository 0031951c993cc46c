import { createFailure, type Api, type ApiErrorCode, type ApiResult, type CallOptions } from '../../services/api/Api';
import type { AppStore } from '../AppStore';
import { endSession, readSession, updateSession } from './session';

export const REQUEST_TIMEOUT_MS = 20_000;

export type ApiCall<Value> = (api: Api, options: CallOptions) => Promise<ApiResult<Value>>;

/**
 * Runs `task`, which may make several requests, for at most `REQUEST_TIMEOUT_MS` in total. Resolves as soon as the time
 * is up or `cancelSignal` aborts, and then aborts the signal that `task` received.
 */
export async function runWithTimeout<Value>(
  cancelSignal: AbortSignal | undefined,
  task: (signal: AbortSignal) => Promise<ApiResult<Value>>,
): Promise<ApiResult<Value>> {
  if (cancelSignal?.aborted) return createFailure('cancelled');
  const controller = new AbortController();
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const interruption = new Promise<ApiResult<Value>>((resolve) => {
    timeout = setTimeout(() => resolve(createFailure('service_unavailable')), REQUEST_TIMEOUT_MS);
    cancelSignal?.addEventListener('abort', () => resolve(createFailure('cancelled')), { once: true });
  });
  cancelSignal?.addEventListener('abort', () => controller.abort(), { once: true });
  try {
    return await Promise.race([interruption, task(controller.signal)]);
  } catch (error) {
    // `Api` never rejects, so `error` comes from the token store.
    console.warn('Accessing the stored session failed', error);
    return createFailure('service_unavailable');
  } finally {
    clearTimeout(timeout);
    controller.abort();
  }
}

/** Makes no request while the phone is offline or after `signal` has aborted. */
export async function callApi<Value>(
  store: AppStore,
  signal: AbortSignal,
  call: ApiCall<Value>,
): Promise<ApiResult<Value>> {
  const { api, connectivity } = store.services;
  if (await connectivity.isOffline()) return createFailure('offline');
  if (signal.aborted) return createFailure('cancelled');
  return call(api, { signal, language: store.getState().data.settings.language });
}

/** A 401 ends the session. A 403 shows that the server lacks the receipt or the declaration, which the next sync sends. */
async function invalidateSession(store: AppStore, code: ApiErrorCode): Promise<void> {
  if (code === 'not_authenticated') await endSession(store);
  if (code === 'premium_required') await updateSession(store, { sentEntitlementKey: undefined });
  if (code === 'age_declaration_required') await updateSession(store, { sentAgeDeclaration: undefined });
}

/** Adds the session's token to the call, and signs out when the token is missing or refused. */
export async function callApiWithToken<Value>(
  store: AppStore,
  signal: AbortSignal,
  call: ApiCall<Value>,
): Promise<ApiResult<Value>> {
  const session = await readSession(store);
  const result = session
    ? await callApi(store, signal, (api, options) => call(api, { ...options, token: session.token }))
    : createFailure('not_authenticated');
  // After a sign-out or another sign-in during the request, its result belongs to no current account.
  if ((await readSession(store))?.token !== session?.token) return createFailure('not_authenticated');
  if (!result.ok) await invalidateSession(store, result.error.code);
  return result;
}
