import type { AppDriver } from './openApp';
import { pressButton } from './pressSteps';

/** Exports the current data, and makes that file the result of the next pick. */
export function queueCurrentBackup(app: AppDriver): Promise<void> {
  return app.evaluate(async ({ services, store, actions }) => {
    await actions.exportBackup(store);
    services.files.queuePick(services.files.getState().sharedFiles[0]!);
  });
}

/** Expects Settings to be open. Ends on Onboarding. */
export async function deleteAllData(app: AppDriver): Promise<void> {
  await pressButton(app, app.t('settings.deleteAll.action'));
  await app.page.getByRole('checkbox', { name: app.t('settings.deleteAll.acknowledgement') }).click();
  await pressButton(app, app.t('settings.deleteAll.confirm'));
  await app.page.getByText(app.t('onboarding.language.title')).waitFor();
}
