import type { AppDriver } from '../support/openApp';
import { pressRow } from '../support/pressSteps';
import type { Scene } from '../support/Scene';

const openSettings = (app: AppDriver) => app.navigate('Settings');
const openAppearance = (app: AppDriver) => app.navigate('Appearance');

async function openSheet(app: AppDriver, rowLabel: string) {
  await openSettings(app);
  await pressRow(app, rowLabel);
}

async function openAppearanceInLavender(app: AppDriver) {
  await app.evaluate(({ store, actions }) => {
    const isDark = store.getState().data.settings.themeId.endsWith('dark');
    actions.updateSettings(store, { themeId: isDark ? 'lavender-dark' : 'lavender-light' });
  });
  await openAppearance(app);
}

export const scenes: Scene[] = [
  { name: 'overview', options: { sampleData: true }, steps: openSettings },
  {
    name: 'overview-end',
    options: { sampleData: true, premium: true, signedIn: true },
    steps: async (app) => {
      await openSettings(app);
      await app.page.getByText(app.t('settings.deleteAll.action')).scrollIntoViewIfNeeded();
    },
  },
  { name: 'permission-denied', options: { permission: 'denied' }, steps: openSettings },
  { name: 'language', steps: (app) => openSheet(app, app.t('settings.language')) },
  { name: 'snooze', steps: (app) => openSheet(app, app.t('settings.alerts.snooze')) },
  { name: 'delete-all', steps: (app) => openSheet(app, app.t('settings.deleteAll.action')) },
  { name: 'appearance', steps: openAppearance },
  {
    name: 'appearance-preview',
    steps: async (app) => {
      await openAppearance(app);
      await app.page.getByRole('radio', { name: app.t('settings.appearance.families.lavender') }).click();
    },
  },
  {
    name: 'appearance-premium',
    options: { premium: true },
    steps: async (app) => {
      await openAppearanceInLavender(app);
      await app.page.getByRole('radio', { name: app.t('settings.appearance.families.peach') }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'appearance-lapsed', options: { premium: 'expired' }, steps: openAppearanceInLavender },
  { name: 'about', steps: (app) => app.navigate('About') },
  {
    name: 'about-end',
    steps: async (app) => {
      await app.navigate('About');
      await app.page.getByText(app.t('settings.about.delivery')).scrollIntoViewIfNeeded();
    },
  },
];
