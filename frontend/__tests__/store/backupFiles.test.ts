import { MAX_BACKUP_SIZE_BYTES } from '../../constants/limits';
import type { QueuedFile } from '../../dev/fakeFiles';
import { commit } from '../../store/commit';
import { pickBackup } from '../../store/restoreActions';
import { buildCategory, createTestId } from '../support/builders';
import { launchTestStore, type TestStore } from '../support/launchTestStore';
import { exportText } from '../support/storedRecords';

let app: TestStore;
let backupText: string;

beforeAll(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  app = await launchTestStore();
  commit(app.store, () => ({ data: { categories: [buildCategory()] } }));
  app.addReminder({ title: 'Électricité', notes: 'Line 1\nLine 2' });
  await app.resumeAt('2027-03-12 07:00');
  backupText = await exportText(app);
});

function pickFile(file: Omit<QueuedFile, 'name'>) {
  app.services.files.queuePick({ name: 'backup.json', ...file });
  return pickBackup(app.store);
}

function editBackup(edit: (json: any) => unknown) {
  const json = JSON.parse(backupText);
  edit(json);
  return JSON.stringify(json);
}

function reverseKeys(_: string, value: unknown) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each<[string, () => string]>([
  ['is empty', () => ''],
  ['is truncated', () => backupText.slice(0, -20)],
  ['is a PDF', () => '%PDF-1.7\n%âãÏÓ'],
  ['holds null', () => 'null'],
  ['holds a list', () => '[]'],
  ['is the JSON of another app', () => '{"version":1,"tasks":[]}'],
  ['has no version', () => editBackup((json) => delete json.version)],
  ['has no reminders', () => editBackup((json) => delete json.reminders)],
  ['has no History', () => editBackup((json) => delete json.history)],
  ['has an unknown top-level field', () => editBackup((json) => (json.attachments = []))],
  ['has an unknown reminder field', () => editBackup((json) => (json.reminders[0].priority = 1))],
  ['has a field of the wrong type', () => editBackup((json) => (json.reminders[0].times = '09:00'))],
  ['has an impossible date', () => editBackup((json) => (json.history[0].date = '2027-02-30'))],
  ['has an unknown time zone', () => editBackup((json) => (json.reminders[0].timezone = 'Europe/Atlantis'))],
  ['has a duplicate reminder', () => editBackup((json) => json.reminders.push(json.reminders[0]))],
  ['has a duplicate category', () => editBackup((json) => json.categories.push(json.categories[0]))],
  ['has a duplicate History row', () => editBackup((json) => json.history.push(json.history[0]))],
  [
    'has a row of no reminder',
    () => editBackup((json) => json.history.push({ ...json.history[0], reminderId: createTestId() })),
  ],
  ['has an unresolved miss without a row', () => editBackup((json) => (json.history = []))],
])('a file that %s is unreadable and changes nothing', async (_, createText) => {
  const entries = app.services.storage.getEntries();

  expect(await pickFile({ text: createText() })).toEqual({ status: 'unreadable' });
  expect(app.services.storage.getEntries()).toEqual(entries);
});

test.each<[string, () => string]>([
  ['a byte order mark', () => `\uFEFF${backupText}`],
  ['indentation and CRLF', () => `${JSON.stringify(JSON.parse(backupText), null, '\t')}\n`.replace(/\n/g, '\r\n')],
  ['reordered keys', () => JSON.stringify(JSON.parse(backupText, reverseKeys))],
  ['escaped accents', () => backupText.replace(/é/g, '\\u00e9')],
])('a file with %s reads like the original', async (_, createText) => {
  const original = await pickFile({ text: backupText });

  expect(original.status).toBe('valid');
  expect(await pickFile({ text: createText() })).toEqual(original);
});

test('a file of a newer version asks for an update', async () => {
  expect(await pickFile({ text: '{"version":2,"records":[]}' })).toEqual({ status: 'newerVersion' });
});

test('a file that the system cannot read is unreadable', async () => {
  expect(await pickFile({ text: backupText, unreadable: true })).toEqual({ status: 'unreadable' });
});

test('a file over 100 MB is refused before it is read', async () => {
  expect(await pickFile({ text: '', unreadable: true, sizeBytes: MAX_BACKUP_SIZE_BYTES + 1 })).toEqual({
    status: 'tooLarge',
  });
});

test('the temporary copy of a picked file is deleted', async () => {
  await pickFile({ text: '' });

  expect(app.services.files.getState().temporaryFiles).toEqual([]);
});
