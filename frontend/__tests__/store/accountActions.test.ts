import { MONTHLY_QUOTA, TEST_CODE } from '../../dev/api/inMemoryServer';
import { signInTestAccount, TEST_EMAIL } from '../../dev/api/signInTestAccount';
import { findGateStep } from '../../domain/ai/aiGate';
import { pauseBackgroundSync, startBackgroundSync } from '../../store/account/backgroundSync';
import { REQUEST_TIMEOUT_MS } from '../../store/account/requests';
import { deleteAccount, refreshAiUsage, requestSignInCode, signIn, signOut } from '../../store/accountActions';
import { requestDocumentProposal } from '../../store/aiActions';
import type { AppStore } from '../../store/AppStore';
import { refreshEntitlement } from '../../store/billingActions';
import { updateSettings } from '../../store/settingsActions';
import { launchTestStore, type TestStore } from '../support/launchTestStore';

const settleRequests = () => jest.advanceTimersByTimeAsync(0);
const sendDocument = (store: AppStore) => requestDocumentProposal(store, 'Invoice', new AbortController().signal);

async function renewSubscription({ store, services }: TestStore) {
  services.device.advanceClock(1_000);
  services.billing.grantSubscription();
  await refreshEntitlement(store);
  await settleRequests();
}

async function launchSubscriber() {
  const app = await launchTestStore();
  jest.useFakeTimers();
  await renewSubscription(app);
  return app;
}

async function launchSignedIn() {
  const app = await launchSubscriber();
  await signInTestAccount(app.store);
  app.services.api.clearRequests();
  startBackgroundSync(app.store);
  await settleRequests();
  return app;
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('signIn', () => {
  test('sends the declaration and the receipt, then caches the usage', async () => {
    const { store, services } = await launchSubscriber();
    await signInTestAccount(store);
    expect(services.api.listRoutes().slice(2)).toEqual([
      'PUT /account/age-declaration',
      'PUT /account/receipt',
      'GET /ai/usage',
    ]);
    expect(store.getState().local.aiUsage).toMatchObject({ used: 0, resetAt: Date.UTC(2027, 3, 1) });
  });

  test('keeps the token out of the app’s storage', async () => {
    const { services } = await launchSignedIn();
    const { token } = services.tokenStore.getState().session!;
    const storedText = JSON.stringify(services.storage.getEntries());
    expect(storedText).toContain(TEST_EMAIL);
    expect(storedText).not.toContain(token);
  });

  test('fails when the token cannot be stored', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { store, services } = await launchSubscriber();
    await requestSignInCode(store, TEST_EMAIL);
    services.tokenStore.setLocked(true);
    expect(await signIn(store, { email: TEST_EMAIL, code: TEST_CODE })).toMatchObject({ ok: false });
    expect(store.getState().local.accountEmail).toBeUndefined();
  });
});

describe('background sync', () => {
  test('makes no request at a launch when nothing has changed', async () => {
    const app = await launchSignedIn();
    await app.restart();
    startBackgroundSync(app.store);
    await settleRequests();
    expect(app.services.api.listRoutes()).toEqual([]);
  });

  test('sends the receipt of a renewal', async () => {
    const app = await launchSignedIn();
    await renewSubscription(app);
    expect(app.services.api.listRoutes()).toEqual(['PUT /account/receipt']);
  });

  test('reads a renewal when the cached entitlement expires', async () => {
    const { store, services } = await launchSignedIn();
    const expiresAt = store.getState().local.entitlement!.expiresAt!;
    services.device.advanceClock(expiresAt - services.device.getNow());
    services.billing.grantSubscription();
    store.setState({ now: expiresAt });
    await settleRequests();
    expect(store.getState().local.entitlement?.expiresAt).toBeGreaterThan(expiresAt);
  });

  test('sends a declaration withdrawn offline at the next launch', async () => {
    const app = await launchSignedIn();
    app.services.connectivity.setOffline(true);
    updateSettings(app.store, { ageDeclared16: false });
    await settleRequests();
    app.services.connectivity.setOffline(false);
    await app.restart();
    startBackgroundSync(app.store);
    await settleRequests();
    expect(app.services.api.getState().requests).toMatchObject([{ body: { ageDeclared16: false } }]);
  });

  test('retries a failure only on return to the foreground', async () => {
    const app = await launchSignedIn();
    app.services.api.setFault('service_unavailable');
    await renewSubscription(app);
    await jest.advanceTimersByTimeAsync(10 * REQUEST_TIMEOUT_MS);
    expect(app.services.api.listRoutes()).toHaveLength(1);
    app.services.device.enterForeground();
    await settleRequests();
    expect(app.services.api.listRoutes()).toHaveLength(2);
  });

  test('a pause stops a running sync before its next request', async () => {
    const app = await launchSignedIn();
    app.services.billing.expireSubscription();
    const entitlement = await app.services.billing.getEntitlement();
    app.services.billing.setDelay(1_000);
    app.store.setState(({ local }) => ({ local: { ...local, entitlement } }));
    await settleRequests();
    const resumeSync = pauseBackgroundSync(app.store);
    await jest.advanceTimersByTimeAsync(2_000);
    expect(app.services.api.listRoutes()).toEqual([]);
    resumeSync();
    await jest.advanceTimersByTimeAsync(2_000);
    expect(app.services.api.listRoutes()).toEqual(['PUT /account/receipt']);
  });

  test('deletes a token left by an earlier installation', async () => {
    const { store, services } = await launchSubscriber();
    await services.tokenStore.writeSession({ token: 'earlier' });
    startBackgroundSync(store);
    await settleRequests();
    expect(services.tokenStore.getState().session).toBeNull();
    expect(services.api.listRoutes()).toEqual([]);
  });
});

describe('an AI request', () => {
  test('times out after 20 s in total, sync included', async () => {
    const app = await launchSignedIn();
    pauseBackgroundSync(app.store);
    await renewSubscription(app);
    app.services.api.setDelay(15_000);
    const onResult = jest.fn();
    void sendDocument(app.store).then(onResult);
    await jest.advanceTimersByTimeAsync(19_999);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith({ ok: false, error: { code: 'service_unavailable' } });
    expect(app.services.api.getState().abortedCount).toBe(1);
  });

  test('is not sent when the consent cannot be stored', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { store, services } = await launchSignedIn();
    services.storage.setWritesFail(true);
    await sendDocument(store);
    expect(services.api.listRoutes()).toEqual([]);
  });

  test('carries the interface language', async () => {
    const { store, services } = await launchSignedIn();
    updateSettings(store, { language: 'es' });
    await sendDocument(store);
    expect(services.api.getState().requests).toMatchObject([{ language: 'es', body: { language: 'es' } }]);
  });

  test('signs out without a request when the token is missing', async () => {
    const { store, services } = await launchSignedIn();
    await services.tokenStore.clearSession();
    expect(await sendDocument(store)).toEqual({ ok: false, error: { code: 'not_authenticated' } });
    expect(store.getState().local.accountEmail).toBeUndefined();
    expect(services.api.listRoutes()).toEqual([]);
  });

  test('closes the gate after a quota refusal', async () => {
    const { store, services } = await launchSignedIn();
    services.api.setUsedCount(MONTHLY_QUOTA);
    await sendDocument(store);
    expect(findGateStep(store.getState())).toBe('quota');
  });

  test.each([
    ['premium_required', 'PUT /account/receipt'],
    ['age_declaration_required', 'PUT /account/age-declaration'],
  ])('after a 403 %s, the next one starts with %s', async (code, route) => {
    const { store, services } = await launchSignedIn();
    services.api.queueReply({ status: 403, body: { code } });
    await sendDocument(store);
    await sendDocument(store);
    expect(services.api.listRoutes()).toEqual(['POST /ai/document', route, 'POST /ai/document']);
  });

  test('caches no usage when the user signs out during it', async () => {
    const { store, services } = await launchSignedIn();
    services.api.setDelay(1_000);
    const request = sendDocument(store);
    await settleRequests();
    await signOut(store);
    await jest.advanceTimersByTimeAsync(1_000);
    await request;
    expect(store.getState().local.aiUsage).toBeUndefined();
  });
});

test('after a 403 premium_required, the next usage refresh sends the receipt again', async () => {
  const { store, services } = await launchSignedIn();
  services.api.queueReply({ status: 403, body: { code: 'premium_required' } });
  await refreshAiUsage(store);
  await refreshAiUsage(store);
  expect(services.api.listRoutes()).toEqual(['GET /ai/usage', 'PUT /account/receipt', 'GET /ai/usage']);
});

describe('signOut', () => {
  test('asks the server to revoke the token', async () => {
    const { store, services } = await launchSignedIn();
    const { token } = services.tokenStore.getState().session!;
    await signOut(store);
    await settleRequests();
    expect(services.api.getState().requests).toMatchObject([{ route: 'POST /auth/sign-out', token }]);
  });

  test('forgets the session offline', async () => {
    const { store, services } = await launchSignedIn();
    services.connectivity.setOffline(true);
    await signOut(store);
    expect(services.tokenStore.getState().session).toBeNull();
    expect(store.getState().local).toMatchObject({ accountEmail: undefined, aiUsage: undefined });
  });
});

test('a failed account deletion keeps the session', async () => {
  const { store, services } = await launchSignedIn();
  services.api.setFault('networkError');
  expect(await deleteAccount(store)).toMatchObject({ ok: false });
  expect(store.getState().local.accountEmail).toBe(TEST_EMAIL);
});
