import type { AppDriver } from '../support/openApp';
import type { Scene } from '../support/Scene';

const SUBSCRIBER = { premium: true, sampleData: true } as const;
const STALLED_STORE_DELAY_MS = 600_000;

const openHub = (app: AppDriver): Promise<void> => app.navigate('Tabs', { screen: 'Premium' });
const openBriefing = (app: AppDriver): Promise<void> => app.navigate('Briefing');
const pressBuy = (app: AppDriver): Promise<void> => app.page.getByRole('button', { name: /19[.,]99/ }).click();

export const scenes: Scene[] = [
  { name: 'hub-active', options: SUBSCRIBER, steps: openHub },
  { name: 'hub-empty', options: { premium: true }, steps: openHub },
  { name: 'hub-free', steps: openHub },
  {
    name: 'hub-free-end',
    steps: async (app) => {
      await openHub(app);
      await app.page.getByText(app.t('premium.hub.freeNote')).scrollIntoViewIfNeeded();
    },
  },
  { name: 'hub-lapsed', options: { premium: 'expired', sampleData: true }, steps: openHub },
  { name: 'briefing', options: SUBSCRIBER, steps: openBriefing },
  {
    name: 'briefing-bills',
    options: SUBSCRIBER,
    steps: async (app) => {
      await openBriefing(app);
      await app.page.getByRole('radio', { name: app.t('briefing.filter.payments') }).click();
    },
  },
  {
    name: 'briefing-no-bills',
    options: SUBSCRIBER,
    steps: async (app) => {
      await app.evaluate(({ store, actions }) =>
        store.getState().data.expenses.forEach(({ id }) => actions.deleteExpense(store, id)),
      );
      await openBriefing(app);
      await app.page.getByRole('radio', { name: app.t('briefing.filter.payments') }).click();
    },
  },
  { name: 'briefing-empty', options: { premium: true }, steps: openBriefing },
  { name: 'briefing-locked', options: { premium: 'expired' }, steps: openBriefing },
  { name: 'paywall', steps: (app) => app.navigate('Paywall') },
  { name: 'paywall-subscribed', options: { premium: true }, steps: (app) => app.navigate('Paywall') },
  {
    name: 'paywall-loading',
    steps: async (app) => {
      await app.evaluate(({ services }, delayMs) => services.billing.setDelay(delayMs), STALLED_STORE_DELAY_MS);
      await app.navigate('Paywall');
    },
  },
  {
    name: 'paywall-unreachable',
    steps: async (app) => {
      await app.evaluate(({ services }) => services.billing.setReachable(false));
      await app.navigate('Paywall');
    },
  },
  {
    name: 'paywall-purchasing',
    steps: async (app) => {
      await app.navigate('Paywall');
      await app.evaluate(({ services }, delayMs) => services.billing.setDelay(delayMs), STALLED_STORE_DELAY_MS);
      await pressBuy(app);
    },
  },
  ...(['cancel', 'fail'] as const).map((purchaseOutcome): Scene => ({
    name: `paywall-${purchaseOutcome}`,
    steps: async (app) => {
      await app.evaluate(({ services }, outcome) => services.billing.setPurchaseOutcome(outcome), purchaseOutcome);
      await app.navigate('Paywall');
      await pressBuy(app);
    },
  })),
  {
    name: 'paywall-nothing-to-restore',
    steps: async (app) => {
      await app.navigate('Paywall');
      await app.page.getByRole('button', { name: app.t('premium.restore') }).click();
    },
  },
  {
    name: 'subscription-settings',
    options: { premium: true },
    steps: async (app) => {
      await app.navigate('Settings');
      await app.page.getByRole('button', { name: app.t('premium.restore') }).scrollIntoViewIfNeeded();
    },
  },
];
