import { screen } from '@testing-library/react-native';

import { navigationRef } from '../../../app/navigation/navigationRef';
import { MAX_BACKUP_SIZE_BYTES } from '../../../constants/limits';
import type { QueuedPick } from '../../../dev/fakeFiles';
import { writeSnapshotIfDue } from '../../../store/exportActions';
import { runExclusively } from '../../../store/longTasks';
import { createBackupFile, listReminderTitles } from '../../support/backupScreens';
import { pressControl, renderWithReminders } from '../../support/reminderScreens';
import { renderApp, type RenderedApp } from '../../support/renderApp';

async function openBackupScreen(): Promise<RenderedApp> {
  const app = await renderWithReminders([{ title: 'Rent' }]);
  await app.navigate('Backup');
  return app;
}

async function openAndPickFile(pick: QueuedPick): Promise<RenderedApp> {
  const app = await openBackupScreen();
  app.services.files.queuePick(pick);
  await pressControl(app, /^Restore a backup file/);
  return app;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.mocked(console.warn).mockRestore());

test('a failed export is reported, and only a successful one is dated', async () => {
  const app = await openBackupScreen();
  app.services.files.setSharingFails(true);
  await pressControl(app, 'Export a backup');
  expect(screen.getByText('The backup wasn’t exported')).toBeOnTheScreen();
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();

  app.services.files.setSharingFails(false);
  await pressControl(app, 'Export a backup');

  expect(screen.queryByText('The backup wasn’t exported')).toBeNull();
  expect(screen.getByText('Today 07:00')).toBeOnTheScreen();
});

test('an export that reads corrupt History opens the recovery screen', async () => {
  const app = await renderApp({ sampleData: true });
  await app.navigate('Backup');
  const [partitionKey] = await app.store.runtime.database!.listPartitionKeys();
  app.services.storage.corrupt(partitionKey!);

  await pressControl(app, 'Export a backup');

  expect(screen.getByText('Aviso can’t read your data')).toBeOnTheScreen();
  expect(app.services.files.getState().sharedFiles).toEqual([]);
});

test('the review shows the file’s contents and the data to replace', async () => {
  await openAndPickFile(await createBackupFile());

  expect(screen.getByText('Saved on 10 March 2027 at 07:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reminders, 1')).toBeOnTheScreen();
  expect(screen.getByText(/^You now have 1 reminder and 5 categories/)).toBeOnTheScreen();
});

test('cancelling the review changes nothing', async () => {
  const app = await openAndPickFile(await createBackupFile());

  await pressControl(app, 'Cancel');

  expect(listReminderTitles(app)).toEqual(['Rent']);
});

test.each<[string, QueuedPick]>([
  ['Backup file not readable', { name: 'backup.json', text: '{"version":1,' }],
  ['Update Aviso first', { name: 'backup.json', text: '{"version":2}' }],
  ['This file is too large', { name: 'film.mp4', text: '', sizeBytes: MAX_BACKUP_SIZE_BYTES + 1 }],
  ['The file couldn’t be opened', new Error('The document provider failed')],
])('a rejected pick shows "%s" and changes nothing', async (expectedTitle, pick) => {
  const app = await openAndPickFile(pick);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(listReminderTitles(app)).toEqual(['Rent']);
});

test('a failed write keeps the data, and "Try again" restores without a new pick', async () => {
  const app = await openAndPickFile(await createBackupFile());
  app.services.storage.failNthWrite(2);
  await pressControl(app, 'Replace and restore');
  expect(screen.getByText('The backup wasn’t restored')).toBeOnTheScreen();
  expect(listReminderTitles(app)).toEqual(['Rent']);

  await pressControl(app, 'Try again');

  expect(listReminderTitles(app)).toEqual(['Dentist']);
});

test('a restored file counts as the last export on a device that has none', async () => {
  const app = await openAndPickFile(await createBackupFile());

  await pressControl(app, 'Replace and restore');

  expect(screen.getByText('Today 07:00')).toBeOnTheScreen();
  expect(screen.queryByText('No backup yet')).toBeNull();
});

test('a backup in another language, from before onboarding, stays on the screen and confirms in that language', async () => {
  const app = await openAndPickFile(await createBackupFile({ language: 'es', hasCompletedOnboarding: false }));

  await pressControl(app, 'Replace and restore');

  expect(screen.getByText('Copia restaurada')).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute()?.name).toBe('Backup');
});

test('the screen cannot be left during a restore', async () => {
  const app = await openAndPickFile(await createBackupFile());
  void runExclusively(app.store, () => new Promise(() => undefined));
  await pressControl(app, 'Replace and restore');

  await app.act(() => navigationRef.goBack());

  expect(navigationRef.getCurrentRoute()?.name).toBe('Backup');
  expect(screen.getByRole('progressbar', { name: 'Restoring…' })).toBeOnTheScreen();
});

test('the replaced data can be brought back', async () => {
  const app = await openAndPickFile(await createBackupFile());
  await pressControl(app, 'Replace and restore');

  await pressControl(app, /^Bring back the replaced data/);
  await pressControl(app, 'Bring it back');

  expect(listReminderTitles(app)).toEqual(['Rent']);
});

test('a failed snapshot is reported until a retry succeeds', async () => {
  const app = await openBackupScreen();
  app.services.snapshotFile.setWritesFail(true);
  await app.act(() => writeSnapshotIfDue(app.store));
  expect(screen.getByText('The automatic copy failed')).toBeOnTheScreen();

  app.services.snapshotFile.clearFaults();
  await pressControl(app, 'Try again');

  expect(screen.queryByText('The automatic copy failed')).toBeNull();
});
