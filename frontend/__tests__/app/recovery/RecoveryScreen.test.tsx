import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/createFakeServices';
import { writeSnapshotIfDue } from '../../../store/exportActions';
import { MANIFEST_KEY } from '../../../store/persistence/storageKeys';
import { createBackupFile, listReminderTitles } from '../../support/backupScreens';
import { listRowLabels, pressControl, renderWithReminders } from '../../support/reminderScreens';
import type { RenderedApp } from '../../support/renderApp';

/** Restarts an app that has one reminder, `Rent`, and a snapshot, after `injectFault`. */
async function restartWithFault(injectFault: (services: FakeServices) => void): Promise<RenderedApp> {
  const app = await renderWithReminders([{ title: 'Rent' }]);
  await app.act(() => writeSnapshotIfDue(app.store));
  await app.restart(() => injectFault(app.services));
  return app;
}

function corruptStorageAndSnapshot({ storage, snapshotFile }: FakeServices): void {
  storage.corrupt();
  snapshotFile.corrupt();
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.mocked(console.warn).mockRestore());

test('"Try again" reports a persistent fault', async () => {
  const app = await restartWithFault(({ storage }) => storage.setReadsFail(true));

  await pressControl(app, 'Try again');

  expect(screen.getByText('Your data still can’t be read.')).toBeOnTheScreen();
});

test('"Try again" opens Radar once the storage is readable', async () => {
  const app = await restartWithFault(({ storage }) => storage.setReadsFail(true));

  app.services.storage.clearFaults();
  await pressControl(app, 'Try again');

  expect(listRowLabels()).toEqual(['Rent, 09:00, Today']);
});

test('no reset is offered beside a valid snapshot', async () => {
  await restartWithFault(({ storage }) => storage.corrupt());

  expect(screen.queryByRole('button', { name: 'Start afresh' })).toBeNull();
});

test('a valid snapshot, shown with its date and contents, restores the data', async () => {
  const app = await restartWithFault(({ storage }) => storage.corrupt());

  await pressControl(app, 'Automatic copy, Today 07:00 · 1 reminder and 5 categories');
  await pressControl(app, 'Restore');

  expect(listRowLabels()).toEqual(['Rent, 09:00, Today']);
});

test('a restored snapshot does not count as an export', async () => {
  const app = await restartWithFault(({ storage }) => storage.corrupt());

  await pressControl(app, /^Automatic copy/);
  await pressControl(app, 'Restore');

  expect(app.store.getState().local.lastExportAt).toBeUndefined();
});

test('a backup file restores the data when the snapshot is corrupt too', async () => {
  const file = await createBackupFile();
  const app = await restartWithFault(corruptStorageAndSnapshot);
  expect(screen.getByText('This copy can’t be read either.')).toBeOnTheScreen();
  app.services.files.queuePick(file);

  await pressControl(app, /^Backup file/);
  await pressControl(app, 'Restore');

  expect(listReminderTitles(app)).toEqual(['Dentist']);
});

test('a reset opens Onboarding and keeps the unreadable records stored', async () => {
  const app = await restartWithFault(corruptStorageAndSnapshot);
  const { [MANIFEST_KEY]: manifest, ...unreadableEntries } = app.services.storage.getEntries();

  await pressControl(app, 'Start afresh');
  await pressControl(app, /^I have no backup/, 'checkbox');
  await pressControl(app, 'Start with no data');

  expect(screen.getByText('Welcome to Aviso')).toBeOnTheScreen();
  expect(app.services.storage.getEntries()).toMatchObject(unreadableEntries);
});

test('data of a newer version cannot be reset, also without a usable snapshot', async () => {
  await restartWithFault(({ storage, snapshotFile }) => {
    storage.setItem(MANIFEST_KEY, '{"version":2}');
    snapshotFile.corrupt();
  });

  expect(screen.getByText('This copy can’t be read either.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start afresh' })).toBeNull();
});

test('data of a newer version asks for an app update', async () => {
  await restartWithFault(({ storage }) => storage.setItem(MANIFEST_KEY, '{"version":2}'));

  expect(screen.getByText('Update Aviso to continue')).toBeOnTheScreen();
});
