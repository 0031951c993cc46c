import { findGateStep } from '../../domain/ai/aiGate';
import type { ApiResult } from '../../services/api/Api';
import type { AppState, AppStore } from '../AppStore';
import { updateLocalState } from '../commit';
import { callApiWithToken } from './requests';
import { readSession, updateSession } from './session';

const SUCCESS: ApiResult = { ok: true, value: undefined };

/** Changes with each purchase, renewal and revocation. */
export function getEntitlementKey({ local: { entitlement } }: AppState): string | undefined {
  return entitlement && `${entitlement.premium}:${entitlement.expiresAt}`;
}

async function sendAgeDeclaration(store: AppStore, signal: AbortSignal): Promise<ApiResult> {
  const session = await readSession(store);
  const { ageDeclared16 } = store.getState().data.settings;
  if (!session || ageDeclared16 === undefined || ageDeclared16 === session.sentAgeDeclaration) return SUCCESS;
  // If the reply is lost, the server may hold either answer.
  await updateSession(store, { sentAgeDeclaration: undefined });
  const result = await callApiWithToken(store, signal, (api, options) => api.declareAge({ ageDeclared16 }, options));
  if (!result.ok) return result;
  await updateSession(store, { sentAgeDeclaration: ageDeclared16 });
  return SUCCESS;
}

async function sendReceipt(store: AppStore, signal: AbortSignal): Promise<ApiResult> {
  const session = await readSession(store);
  const entitlementKey = getEntitlementKey(store.getState());
  if (!session || signal.aborted || entitlementKey === session.sentEntitlementKey) return SUCCESS;
  // While the app store is unreachable, the server decides from the receipt that it already has.
  const receipt = await store.services.billing.getReceipt().catch(() => null);
  if (receipt === null) return SUCCESS;
  const result = await callApiWithToken(store, signal, (api, options) => api.submitReceipt({ receipt }, options));
  // An invalid receipt stays invalid, so it counts as sent. The server then answers an AI call with `premium_required`.
  if (!result.ok && result.error.code !== 'invalid_receipt') return result;
  await updateSession(store, { sentEntitlementKey: entitlementKey });
  return SUCCESS;
}

/** Sends the age declaration and the receipt, each only if the server does not have it yet. */
export async function syncAccount(store: AppStore, signal: AbortSignal): Promise<ApiResult> {
  const ageResult = await sendAgeDeclaration(store, signal);
  return ageResult.ok ? sendReceipt(store, signal) : ageResult;
}

/** Runs `syncAccount`, then caches the usage if the account may use AI. */
export async function syncAccountAndUsage(store: AppStore, signal: AbortSignal): Promise<ApiResult> {
  const syncResult = await syncAccount(store, signal);
  if (!syncResult.ok || findGateStep(store.getState(), ['premium', 'age', 'signIn'])) return syncResult;
  const result = await callApiWithToken(store, signal, (api, options) => api.getUsage(options));
  if (!result.ok) return result;
  updateLocalState(store, { aiUsage: result.value });
  return SUCCESS;
}
