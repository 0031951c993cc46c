import { fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '../../../app/navigation/navigationRef';
import type { QueuedPick } from '../../../dev/fakeFiles';
import { listReminderTitles } from '../../support/backupScreens';
import { readFixture } from '../../support/importFiles';
import { pressControl } from '../../support/reminderScreens';
import { renderApp, type RenderedApp } from '../../support/renderApp';

const GOOGLE_FILE = { name: 'family.ics', text: readFixture('google.ics') };

async function pressAndWait(app: RenderedApp, name: string): Promise<void> {
  await pressControl(app, name);
  await app.advanceTime(100);
}

async function openAndPickFile(pick: QueuedPick): Promise<RenderedApp> {
  const app = await renderApp();
  await app.navigate('Import');
  app.services.files.queuePick(pick);
  await pressAndWait(app, 'Choose a file');
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('the preview gives each reason and stores nothing', async () => {
  const app = await openAndPickFile(GOOGLE_FILE);

  expect(screen.getByText('It repeats more than 12 times a day.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /^Read the meter.*gets its last day/ })).toBeChecked();
  expect(listReminderTitles(app)).toEqual([]);
});

test('an unchecked entry is not imported', async () => {
  const app = await openAndPickFile(GOOGLE_FILE);

  await pressControl(app, /^Read the meter/, 'checkbox');
  await pressAndWait(app, 'Import 2 reminders');

  expect(screen.getByText('2 reminders imported')).toBeOnTheScreen();
  expect(listReminderTitles(app)).toEqual(['Dentist for Zoé', 'Swimming lesson']);
});

test('tasks without a date are imported only when selected', async () => {
  const app = await openAndPickFile({ name: 'tasks.ics', text: readFixture('tasks-org.ics') });
  expect(screen.getByRole('checkbox', { name: 'Learn to juggle' })).not.toBeChecked();

  await pressControl(app, 'Select all, No date');
  await pressAndWait(app, 'Import 3 reminders');

  expect(listReminderTitles(app)).toContain('Learn to juggle');
});

test('the busy state is rendered before the write starts', async () => {
  const app = await openAndPickFile(GOOGLE_FILE);

  fireEvent.press(screen.getByRole('button', { name: 'Import 3 reminders' }));

  expect(screen.getByRole('button', { name: 'Importing…' })).toBeBusy();
  expect(listReminderTitles(app)).toEqual([]);
});

test('the system’s back action returns from the preview to the first step', async () => {
  const app = await openAndPickFile(GOOGLE_FILE);

  await app.act(() => navigationRef.goBack());

  expect(screen.getByText('Bring your reminders along')).toBeOnTheScreen();
});

test('an import can still be undone a minute later', async () => {
  const app = await openAndPickFile(GOOGLE_FILE);
  await pressAndWait(app, 'Import 3 reminders');
  await app.advanceTime(60_000);

  await pressControl(app, 'Undo this import');

  expect(screen.getByText('Import undone')).toBeOnTheScreen();
  expect(listReminderTitles(app)).toEqual([]);
});

test('the same file again offers nothing', async () => {
  const app = await openAndPickFile(GOOGLE_FILE);
  await pressAndWait(app, 'Import 3 reminders');

  app.services.files.queuePick(GOOGLE_FILE);
  await pressAndWait(app, 'Import another file');

  expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
});

test('a failed write keeps the preview and its selection', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const app = await openAndPickFile(GOOGLE_FILE);
  await pressControl(app, /^Read the meter/, 'checkbox');
  app.services.storage.setWritesFail(true);

  await pressAndWait(app, 'Import 2 reminders');

  expect(screen.getByRole('button', { name: 'Import 2 reminders' })).toBeEnabled();
  expect(listReminderTitles(app)).toEqual([]);
});

test('a refusal names its cause and the limit', async () => {
  await openAndPickFile({ name: 'all.ics', text: '', sizeBytes: 2 ** 30 });
  expect(screen.getByText(/The limit is 20 MB/)).toBeOnTheScreen();
});

test('cancelling the picker stays on the first step', async () => {
  await openAndPickFile(null);
  expect(screen.getByText('Bring your reminders along')).toBeOnTheScreen();
});
