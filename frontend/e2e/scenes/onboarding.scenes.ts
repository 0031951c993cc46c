import { queueCurrentBackup } from '../support/backupSteps';
import type { AppDriver } from '../support/openApp';
import { pressButton } from '../support/pressSteps';
import type { Scene } from '../support/Scene';

const FIRST_LAUNCH = { onboarded: false } as const;
const NEW_PHONE = { sampleData: true, permission: 'undetermined' } as const;

const pressContinue = (app: AppDriver) => pressButton(app, app.t('common.actions.continue'));

async function reviewBackup(app: AppDriver) {
  await queueCurrentBackup(app);
  await app.evaluate(({ store, actions }) => actions.deleteAllRecords(store));
  await pressButton(app, app.t('onboarding.language.restore'));
}

export const scenes: Scene[] = [
  { name: 'language', options: FIRST_LAUNCH },
  { name: 'theme', options: FIRST_LAUNCH, steps: pressContinue },
  {
    name: 'permission',
    options: FIRST_LAUNCH,
    steps: async (app) => {
      await pressContinue(app);
      await app.page.getByText(app.t('onboarding.theme.title')).waitFor();
      await pressContinue(app);
    },
  },
  { name: 'restore-review', options: NEW_PHONE, steps: reviewBackup },
  {
    name: 'restored',
    options: NEW_PHONE,
    steps: async (app) => {
      await reviewBackup(app);
      await pressButton(app, app.t('backup.restore.confirm'));
      await app.page.getByText(app.t('onboarding.permission.restoredMessage')).waitFor();
    },
  },
];
