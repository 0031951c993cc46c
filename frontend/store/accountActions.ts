import { createFailure, type ApiResult } from '../services/api/Api';
import { callApi, callApiWithToken, runWithTimeout } from './account/requests';
import { endSession, readSession } from './account/session';
import { syncAccountAndUsage } from './account/syncAccount';
import type { AppStore } from './AppStore';
import { updateLocalState } from './commit';

export function requestSignInCode(store: AppStore, email: string, cancelSignal?: AbortSignal): Promise<ApiResult> {
  return runWithTimeout(cancelSignal, (signal) =>
    callApi(store, signal, (api, options) => api.requestCode({ email }, options)),
  );
}

export function refreshAiUsage(store: AppStore, cancelSignal?: AbortSignal): Promise<ApiResult> {
  return runWithTimeout(cancelSignal, (signal) => syncAccountAndUsage(store, signal));
}

/** Succeeds once the session is stored. A declaration or receipt that could not follow is sent at the next sync. */
export async function signIn(
  store: AppStore,
  credentials: { email: string; code: string },
  cancelSignal?: AbortSignal,
): Promise<ApiResult> {
  const result = await runWithTimeout<void>(cancelSignal, async (signal) => {
    const verification = await callApi(store, signal, (api, options) => api.verifyCode(credentials, options));
    if (!verification.ok) return verification;
    await store.services.tokenStore.writeSession({ token: verification.value.token });
    const isStored = updateLocalState(store, { accountEmail: credentials.email, aiUsage: undefined });
    return isStored ? { ok: true, value: undefined } : createFailure('service_unavailable');
  });
  if (result.ok) await refreshAiUsage(store, cancelSignal);
  return result;
}

/** Works offline and never rejects: it forgets the session, and asks the server to revoke it without waiting. */
export async function signOut(store: AppStore): Promise<void> {
  const session = await readSession(store).catch(() => null);
  await endSession(store);
  if (!session) return;
  void runWithTimeout(undefined, (signal) =>
    callApi(store, signal, (api, options) => api.signOut({ ...options, token: session.token })),
  );
}

/** Deletes the account on the server, then signs out. The phone's records and the subscription stay. */
export async function deleteAccount(store: AppStore): Promise<ApiResult> {
  const result = await runWithTimeout(undefined, (signal) =>
    callApiWithToken(store, signal, (api, options) => api.deleteAccount(options)),
  );
  if (result.ok) await endSession(store);
  return result;
}
