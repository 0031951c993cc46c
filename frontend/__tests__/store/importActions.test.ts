import type { ImportEntry } from '../../domain/import/ImportEntry';
import { MAX_IMPORT_SIZE_BYTES } from '../../domain/import/importLimits';
import { saveCategory } from '../../store/categoryActions';
import { importEntries, pickImportFile, undoImport } from '../../store/importActions';
import { buildCalendar, buildEvent, readFixture } from '../support/importFiles';
import { launchTestStore, type TestStore } from '../support/launchTestStore';

async function pickEntries(app: TestStore, text: string): Promise<ImportEntry[]> {
  app.services.files.queuePick({ name: 'file', text });
  const pick = await pickImportFile(app.store);
  if (pick.status !== 'read') throw new Error(`pickImportFile gave the status ${pick.status}`);
  return pick.entries;
}

async function importText(app: TestStore, text: string) {
  const entries = await pickEntries(app, text);
  return importEntries(
    app.store,
    entries.filter((entry) => entry.status === 'importable'),
  );
}

const getData = (app: TestStore) => app.store.getState().data;
const listCategoryNames = (app: TestStore) => getData(app).categories.map(({ name }) => name);

afterEach(() => jest.restoreAllMocks());

test.each(['google.ics', 'apple.ics', 'outlook.ics', 'tasks-org.ics', 'todoist.csv'])(
  'importing %s again after a restart creates nothing',
  async (name) => {
    const app = await launchTestStore();
    const first = await importText(app, readFixture(name));
    await app.restart();

    expect(await importText(app, readFixture(name))).toEqual({ reminders: [], categories: [] });
    expect(Object.keys(getData(app).reminders)).toHaveLength(first!.reminders.length);
    expect(first!.reminders.length).toBeGreaterThan(1);
  },
);

test('an entry that a file holds twice is listed as a duplicate', async () => {
  const event = buildEvent('DTSTART:20270315T100000');
  const entries = await pickEntries(await launchTestStore(), buildCalendar(event, event));
  expect(entries.map(({ status }) => status)).toEqual(['importable', 'duplicate']);
});

test('imported alarms are scheduled, without the excluded date and at the moved time', async () => {
  const app = await launchTestStore();
  await importText(app, readFixture('google.ics'));

  expect((await app.listPendingTimes()).slice(0, 4)).toEqual([
    '2027-03-16 09:00',
    '2027-03-16 18:00',
    '2027-03-31 09:00',
    '2027-03-31 17:00',
  ]);
});

test('an overdue task shows as overdue', async () => {
  const app = await launchTestStore();
  await importText(app, readFixture('tasks-org.ics'));
  expect(app.describeRadar().overdue).toEqual(['2027-03-01 09:00 overdue']);
});

test('a series that began in the past adds nothing to History', async () => {
  const app = await launchTestStore();
  const imported = await importText(app, buildCalendar(buildEvent('DTSTART:20200101T100000', 'RRULE:FREQ=DAILY')));
  await app.resumeAt('08:00');
  expect(app.describeHistory(imported!.reminders[0]!.id)).toEqual([]);
});

test('a category is matched ignoring case and accents, or created once', async () => {
  const app = await launchTestStore();
  saveCategory(app.store, { name: 'Santé', color: 'teal', icon: 'tag' });
  const events = ['SANTE', 'Work', 'work'].map((name) =>
    buildEvent('DTSTART:20270315', `UID:${name}`, `CATEGORIES:${name}`),
  );
  await importText(app, buildCalendar(...events));

  expect(listCategoryNames(app)).toEqual(['Santé', 'Work']);
});

test('undo restores the earlier data and alerts', async () => {
  const app = await launchTestStore();
  app.addReminder();
  const [expectedData, expectedAlerts] = [getData(app), await app.listPendingTimes()];

  undoImport(app.store, (await importText(app, readFixture('todoist.csv')))!);
  await app.store.runtime.lastExclusiveTask;

  expect(getData(app)).toEqual(expectedData);
  expect(await app.listPendingTimes()).toEqual(expectedAlerts);
});

test('undo keeps a created category that another reminder has joined', async () => {
  const app = await launchTestStore();
  const imported = (await importText(app, readFixture('outlook.ics')))!;
  app.addReminder({ categoryId: imported.categories[0]!.id });

  undoImport(app.store, imported);

  expect(listCategoryNames(app)).toEqual(['Work']);
});

test.each([1, 2, 3, 4])('a storage failure from write %i on leaves all of the import or none', async (writeNumber) => {
  jest.spyOn(console, 'warn').mockImplementation();
  const app = await launchTestStore();
  app.services.storage.failFromNthWrite(writeNumber);
  const imported = await importText(app, readFixture('outlook.ics'));
  await app.restart();

  const counts = [Object.keys(getData(app).reminders).length, getData(app).categories.length];
  expect(counts).toEqual(imported ? [2, 2] : [0, 0]);
});

test.each([
  ['tooLarge', { name: 'a.ics', text: '', sizeBytes: MAX_IMPORT_SIZE_BYTES + 1, unreadable: true }],
  ['archive', { name: 'a.ZIP', text: '', unreadable: true }],
  ['unreadable', { name: 'a.ics', text: '', unreadable: true }],
  ['unknownFormat', { name: 'a.ics', text: 'Milk' }],
])('a file refused as %s leaves no temporary copy', async (cause, file) => {
  jest.spyOn(console, 'warn').mockImplementation();
  const app = await launchTestStore();
  app.services.files.queuePick(file);

  expect(await pickImportFile(app.store)).toEqual({ status: 'refused', cause });
  expect(app.services.files.getState().temporaryFiles).toEqual([]);
});
