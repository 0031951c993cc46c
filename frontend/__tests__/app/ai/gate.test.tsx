import { screen } from '@testing-library/react-native';

import { navigationRef } from '../../../app/navigation/navigationRef';
import { MONTHLY_QUOTA } from '../../../dev/api/inMemoryServer';
import { RESEND_DELAY_SECONDS } from '../../../domain/ai/signIn';
import { refreshAiUsage } from '../../../store/accountActions';
import { updateLocalState } from '../../../store/commit';
import { enterCode, renderTrip, scanFile, SIGNED_IN, submitEmail } from '../../support/aiScreens';
import { pressControl } from '../../support/reminderScreens';
import { renderApp, type RenderedApp } from '../../support/renderApp';

const getRouteName = () => navigationRef.getCurrentRoute()?.name;

async function declareAge(app: RenderedApp) {
  await pressControl(app, 'I am at least 16', 'checkbox');
  await pressControl(app, 'Continue');
}

async function renderSignIn() {
  const app = await renderApp({ premium: true });
  await app.navigate('SignIn');
  return app;
}

describe('gate', () => {
  test('asks for Premium, the age and a sign-in in that order, then continues the scan', async () => {
    const app = await renderApp();
    await scanFile(app);
    await pressControl(app, /^Buy for/);
    await declareAge(app);
    await submitEmail(app);
    await enterCode(app);
    expect(screen.getByTestId('document-consent')).toHaveTextContent(/30 of 30 uses left/);
  });

  test('stops when the user closes a step', async () => {
    const app = await renderApp({ premium: true });
    await scanFile(app);
    await pressControl(app, 'Close');
    expect(getRouteName()).toBe('Scan');
    expect(screen.queryByTestId('document-consent')).toBeNull();
  });

  test('hides the trip button after a declined declaration', async () => {
    const app = await renderTrip({ premium: true });
    await pressControl(app, 'Suggest seasonal items');
    await pressControl(app, 'No, hide AI features');
    expect(getRouteName()).toBe('Trip');
    expect(screen.queryByRole('button', { name: 'Suggest seasonal items' })).toBeNull();
  });

  test('leaves Scan after a declined declaration', async () => {
    const app = await renderApp({ premium: true });
    await scanFile(app);
    await pressControl(app, 'No, hide AI features');
    expect(getRouteName()).toBe('Radar');
  });

  test('shows the reset date of an exhausted quota and opens no picker', async () => {
    const app = await renderApp(SIGNED_IN);
    app.services.api.setUsedCount(MONTHLY_QUOTA);
    await app.act(() => refreshAiUsage(app.store));
    await scanFile(app);
    expect(screen.getAllByText(/no AI uses left this month. Your uses reset on 1 April/)).not.toHaveLength(0);
    expect(screen.queryByTestId('document-consent')).toBeNull();
  });

  test.each([
    ['premium_required', 'Paywall'],
    ['age_declaration_required', 'AgeGate'],
  ] as const)('a 403 %s opens %s and shows the reset date', async (fault, routeName) => {
    const app = await renderApp(SIGNED_IN);
    await scanFile(app);
    app.services.api.setFault(fault);
    await pressControl(app, 'Send');
    expect(getRouteName()).toBe(routeName);
    expect(screen.getByText(/Your uses reset on 1 April/)).toBeOnTheScreen();
  });

  test('a 401 opens sign-in, after which the preview is back and unsent', async () => {
    const app = await renderApp(SIGNED_IN);
    const { api } = app.services;
    await scanFile(app);
    api.queueReply({ status: 401 });
    await pressControl(app, 'Send');
    api.clearRequests();
    await submitEmail(app);
    await enterCode(app);
    expect(screen.getByTestId('document-preview')).toBeOnTheScreen();
    expect(api.listRoutes()).not.toContain('POST /ai/document');
  });
});

describe('sign-in', () => {
  test('refuses an incomplete address without a request', async () => {
    const app = await renderSignIn();
    await submitEmail(app, 'alice@example');
    expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
    expect(app.services.api.listRoutes()).toEqual([]);
  });

  test('says when a rate limit ends', async () => {
    const app = await renderSignIn();
    app.services.api.queueReply({ status: 429, body: { code: 'rate_limited', resetAt: '2027-03-10T11:20:00Z' } });
    await submitEmail(app);
    expect(screen.getByText('Too many attempts. Try again on 10 March at 12:20.')).toBeOnTheScreen();
  });

  test('accepts a pasted code after a wrong one', async () => {
    const app = await renderSignIn();
    await submitEmail(app);
    await enterCode(app, '000000');
    expect(screen.getByText(/That code isn’t right/)).toBeOnTheScreen();
    await enterCode(app, 'Your code: 123 456');
    expect(app.store.getState().local.accountEmail).toBe('alice@example.com');
  });

  test('closes on return when another screen covered it after the code was accepted', async () => {
    const app = await renderSignIn();
    await submitEmail(app);
    app.services.billing.setDelay(5_000);
    await enterCode(app);
    await app.navigate('About');
    await app.act(() => navigationRef.goBack());
    expect(getRouteName()).toBe('Radar');
  });

  test('offers a new code once the countdown has ended', async () => {
    const app = await renderSignIn();
    await submitEmail(app);
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
    await app.advanceTime(RESEND_DELAY_SECONDS * 1000);
    await pressControl(app, 'Send a new code');
    expect(app.services.api.listRoutes()).toEqual(['POST /auth/request-code', 'POST /auth/request-code']);
    expect(screen.getByText(/new code in 30 s/)).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('shows the usage that the server reports, with its reset date', async () => {
    const app = await renderApp({ ...SIGNED_IN, beforeLaunch: ({ api }) => api.setUsedCount(3) });
    await app.navigate('Settings');
    expect(screen.getByText('27 of 30')).toBeOnTheScreen();
    expect(screen.getByText('Resets on 1 April')).toBeOnTheScreen();
  });

  test('names the refusal when no usage is cached', async () => {
    const app = await renderApp(SIGNED_IN);
    await app.act(() => updateLocalState(app.store, { aiUsage: undefined }));
    app.services.api.setFault('premium_required');
    await app.navigate('Settings');
    expect(screen.getByText(/^We couldn’t confirm your Premium subscription/)).toBeOnTheScreen();
  });

  test('deletes the account after a confirmation', async () => {
    const app = await renderApp(SIGNED_IN);
    await app.navigate('Settings');
    await pressControl(app, 'Delete my account');
    await pressControl(app, 'Delete account');
    expect(app.services.api.listRoutes()).toContain('DELETE /account');
    expect(screen.getByRole('button', { name: /^Sign in/ })).toBeOnTheScreen();
  });
});
