import { screen } from '@testing-library/react-native';

import { navigationRef } from '../../../app/navigation/navigationRef';
import { createBackupFile } from '../../support/backupScreens';
import { listAlertTimes, listRowLabels, pressControl } from '../../support/reminderScreens';
import { renderApp, type RenderedApp } from '../../support/renderApp';

const FIRST_LAUNCH = { onboarded: false, now: '2027-03-10T07:00' };

async function openPermissionStep(): Promise<RenderedApp> {
  const app = await renderApp(FIRST_LAUNCH);
  await pressControl(app, 'Continue');
  await pressControl(app, 'Continue');
  return app;
}

test.each([
  [['es'], 'Español'],
  [['de'], 'English'],
])('the device languages %j preselect %s', async (languageCodes, expectedName) => {
  await renderApp({ ...FIRST_LAUNCH, locale: { languageCodes } });

  expect(screen.getByRole('radio', { name: expectedName })).toBeChecked();
});

test('the chosen language and theme are stored, and the default categories use that language', async () => {
  const app = await renderApp(FIRST_LAUNCH);

  await pressControl(app, 'Français', 'radio');
  await pressControl(app, 'Continuer');
  await pressControl(app, 'Rose', 'radio');
  await pressControl(app, 'Sombre', 'radio');
  await pressControl(app, 'Continuer');
  await pressControl(app, 'Autoriser les notifications');
  await app.restart();

  const { data, permission } = app.store.getState();
  expect(data.settings).toMatchObject({ language: 'fr', themeId: 'pink-dark', followsSystemAppearance: false });
  expect(data.categories[0]?.name).toBe('Santé');
  expect(permission).toBe('granted');
  expect(navigationRef.getCurrentRoute()?.name).toBe('Radar');
});

test('"Not now" opens Radar with the banner and shows no system prompt', async () => {
  const app = await openPermissionStep();

  await pressControl(app, 'Not now');

  expect(screen.getByText('Alerts are off')).toBeOnTheScreen();
  expect(app.services.notifier.getCalls()).not.toContainEqual({ method: 'requestPermission' });
});

test('a refused system prompt opens Radar with the banner', async () => {
  const app = await openPermissionStep();
  app.services.notifier.setPromptAnswer('denied');

  await pressControl(app, 'Allow notifications');

  expect(screen.getByText('Alerts are off')).toBeOnTheScreen();
});

test('a back action returns to the previous step', async () => {
  const app = await openPermissionStep();

  await app.act(() => navigationRef.goBack());

  expect(screen.getByText('Make it yours')).toBeOnTheScreen();
});

test('a restore on a new phone asks for the permission, then schedules the restored alerts', async () => {
  const file = await createBackupFile();
  const app = await renderApp(FIRST_LAUNCH);
  app.services.files.queuePick(file);

  await pressControl(app, 'I have a backup');
  await pressControl(app, 'Restore');
  await pressControl(app, 'Allow notifications');

  expect(listRowLabels()).toEqual(['Dentist, 09:00, Today']);
  expect(listAlertTimes(app)).toEqual(['09:00']);
  expect(app.store.getState()).toMatchObject({ data: { categories: [] }, replacedDataAt: null });
});
