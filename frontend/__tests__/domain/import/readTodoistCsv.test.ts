import Papa from 'papaparse';

import { MAX_IMPORT_ENTRY_COUNT } from '../../../domain/import/importLimits';
import {
  listAdaptationTypes,
  listEntryTimes,
  readEntries,
  readFirstImportable,
  readFixture,
  readText,
  summarizeEntry,
} from '../../support/importFiles';

const FIXTURE = readFixture('todoist.csv');

const buildCsv = (...rows: string[]) => ['TYPE,CONTENT,INDENT,DATE,DATE_LANG,TIMEZONE,DEADLINE', ...rows].join('\n');
const readPhrase = (phrase: string, language = 'en') =>
  readFirstImportable(buildCsv(`task,Task,1,"${phrase}",${language}`));

test('each top-level task is listed with its outcome', async () => {
  expect((await readEntries(FIXTURE)).map(summarizeEntry)).toEqual([
    'Pay the rent: exact',
    'Water the plants: completionBased, startAssumed',
    'Pack the bags: exact',
    'Réserver le train: exact',
    'Check the fares: dateNotUnderstood',
    'Learn some Italian: undated',
  ]);
});

test('sub-tasks become the checklist, comments the notes and the section the category', async () => {
  expect((await readEntries(FIXTURE))[2]).toMatchObject({
    checklistTexts: ['Passports', 'Crème solaire'],
    notes: 'The blue suitcase,\nnot the grey one\n\nCrème solaire: SPF 50',
    categoryName: 'Summer trip',
  });
});

test('a label is the category outside a section, and an e-mail address is no label', async () => {
  expect(await readFirstImportable(buildCsv('task,Write to sam@example.com @work'))).toMatchObject({
    title: 'Write to sam@example.com',
    categoryName: 'work',
  });
});

test('the labels of a sub-task go in the notes of its parent', async () => {
  expect((await readFirstImportable(buildCsv('task,Trip,1', 'task,Stamps @shop,2'))).notes).toBe('Stamps: #shop');
});

test('an attachment in a comment becomes its link', async () => {
  const comment = 'note,"Quote: [[file {""file_name"":""a.pdf"",""file_url"":""https://example.com/a.pdf""}]]"';
  expect((await readFirstImportable(buildCsv('task,Task', comment))).notes).toBe('Quote: https://example.com/a.pdf');
});

test.each([
  ['a comment on the project', 'note,Door code 1234'],
  ['a comment on a section', 'section,Flat\nnote,Door code 1234'],
  ['the description of the project', 'meta,view_style=list,Door code 1234'],
  ['the description of a section', 'section,Flat,Door code 1234'],
])('%s is listed without a date', async (_, rows) => {
  expect(await readEntries(`TYPE,CONTENT,DESCRIPTION\n${rows}\ntask,Task`)).toMatchObject([
    { title: 'Door code 1234', isUndated: true, adaptations: [{ type: 'projectNote' }] },
    { title: 'Task', adaptations: [] },
  ]);
});

describe('reminder rows', () => {
  const readWithReminder = (...rows: string[]) =>
    readEntries(
      [
        'TYPE,CONTENT,INDENT,DATE,REMINDER_TYPE,REMINDER_OFFSET,REMINDER_DATE',
        'task,Dentist,1,2027-04-05 14:30',
        ...rows,
      ].join('\n'),
    );

  test('a relative reminder is an alert', async () => {
    expect(await readWithReminder('reminder,,,,relative,30')).toMatchObject([
      { alertOffsetsMin: [0, 30], adaptations: [] },
    ]);
  });

  test('a reminder more than 7 days before is reported', async () => {
    expect((await readWithReminder('reminder,,,,relative,20160')).map(summarizeEntry)).toEqual([
      'Dentist: alertTooEarly',
    ]);
  });

  test.each([
    ['reminder,,,,absolute,,2027-04-01 18:00', '2027-04-01 18:00'],
    ['reminder,,,,location', 'location'],
  ])('%j goes in the notes and is reported', async (row, text) => {
    expect(await readWithReminder(row)).toMatchObject([{ notes: text, adaptations: [{ type: 'alertInNotes', text }] }]);
  });

  test('the comments and sub-tasks after a reminder stay with their task', async () => {
    expect(await readWithReminder('reminder,,,,relative,30', 'note,Second floor', 'task,X-rays,2')).toMatchObject([
      { notes: 'Second floor', checklistTexts: ['X-rays'] },
    ]);
  });
});

test('a sub-task with a date is also a reminder of its own', async () => {
  const entries = await readEntries(buildCsv('task,Trip,1,2027-07-02', 'task,Visa,2,2027-05-01'));
  expect(entries).toMatchObject([
    { checklistTexts: ['Visa'] },
    { title: 'Visa', seriesList: [{ startDate: '2027-05-01' }] },
  ]);
});

test.each([
  ['2027-04-05', 'en', '2027-04-05 09:00', []],
  ['2027-04-05T14:30:00', 'en', '2027-04-05 14:30', []],
  ['Oct 20 2027 9:15 AM', 'en', '2027-10-20 09:15', []],
  ['May 14', 'en', '2027-05-14 09:00', []],
  ['14 Dec', 'en', '2027-12-14 09:00', ['yearAssumed']],
  ['25/04/2027', 'en', '2027-04-25 09:00', []],
  ['05/04/2027', 'en', '2027-04-05 09:00', ['ambiguousDate']],
  ['tomorrow at 14:00', 'en', '2027-03-11 14:00', ['relativeDate']],
  ['every day at 6am', 'en', '2027-03-10 06:00', []],
  ['every workday', 'en', '2027-03-10 09:00', []],
  ['ev mon', 'en', '2027-03-15 09:00', []],
  ['every 15th', 'en', '2027-03-15 09:00', []],
  ['every 14 May', 'en', '2027-05-14 09:00', []],
  ['every 2 weeks starting 2027-03-01', 'en', '2027-03-15 09:00', []],
  ['every day starting 1 Mar', 'en', '2027-03-10 09:00', ['yearAssumed']],
  ['every day starting 3 Aug', 'en', '2027-08-03 09:00', []],
  ['every day until 1 Mar', 'en', '2027-03-10 09:00', ['yearAssumed']],
  ['every day for 3 weeks', 'en', '2027-03-10 09:00', ['startAssumed']],
  ['every month', 'en', '2027-03-10 09:00', ['startAssumed']],
  ['every other friday', 'en', '2027-03-12 09:00', ['startAssumed']],
  ['tous les lundis à 8h', 'fr', '2027-03-15 08:00', []],
  ['cada viernes a las 18:00', 'es', '2027-03-12 18:00', []],
])('“%s” (%s) is first due on %s', async (phrase, language, expectedTime, expectedAdaptations) => {
  const entry = await readPhrase(phrase, language);

  expect(listEntryTimes(entry)[0]).toBe(expectedTime);
  expect(listAdaptationTypes(entry)).toEqual(expectedAdaptations);
});

test.each([
  ['2026-11-30', '2026-11-30', []],
  ['5 Mar', '2027-03-05', ['yearAssumed']],
])('the overdue date “%s” stays in the past', async (phrase, startDate, expectedAdaptations) => {
  const entry = await readPhrase(phrase);

  expect(entry.seriesList).toMatchObject([{ startDate }]);
  expect(listAdaptationTypes(entry)).toEqual(expectedAdaptations);
});

test.each([
  'every hour',
  'every last workday',
  'every 3 workdays',
  'after 3 days',
  'jeden Montag',
  'every 1, 15',
  'every mon at 9am and 5pm',
])('“%s” is not guessed, and stays in the notes', async (phrase) => {
  expect(await readPhrase(phrase)).toMatchObject({ isUndated: true, notes: phrase, alertOffsetsMin: [] });
});

test('a series that has ended is left out', async () => {
  expect((await readEntries(buildCsv('task,Task,1,every day until 2027-01-31'))).map(summarizeEntry)).toEqual([
    'Task: past',
  ]);
});

test('a time in another zone stays in that zone', async () => {
  const entry = await readFirstImportable(buildCsv('task,Task,1,every day at 8am,en,America/Toronto'));
  expect(entry.seriesList).toMatchObject([{ timezone: 'America/Toronto', timezoneMode: 'fixed' }]);
});

test('a deadline is the date of a task without one', async () => {
  expect(listEntryTimes(await readFirstImportable(buildCsv('task,Task,1,,,,2027-06-01')))).toEqual([
    '2027-06-01 09:00',
  ]);
});

test('a deadline beside a date goes in the notes and is reported', async () => {
  expect(await readFirstImportable(buildCsv('task,Task,1,2027-05-01,,,2027-06-01'))).toMatchObject({
    notes: 'Deadline: 2027-06-01',
    adaptations: [{ type: 'deadline' }],
  });
});

test.each<[string, (text: string) => string]>([
  ['a byte order mark', (text) => `\uFEFF${text}`],
  ['LF', (text) => text.replaceAll('\r\n', '\n')],
  ['semicolons', (text) => Papa.unparse(Papa.parse(text).data, { delimiter: ';' })],
  ['tabs', (text) => Papa.unparse(Papa.parse(text).data, { delimiter: '\t' })],
  ['lowercase headers', (text) => text.replace(/.*/, (header) => header.toLowerCase())],
  ['dates that a spreadsheet rewrote', (text) => text.replace('2027-07-02', '2 Jul 2027')],
  ['empty rows', (text) => text.replaceAll('\r\ntask', '\r\n\r\n,,\r\ntask')],
  ['a title above the header', (text) => `Home; exported content\r\n\r\n${text}`],
])('a file with %s reads like the clean one', async (_, transform) => {
  expect(await readEntries(transform(FIXTURE))).toEqual(await readEntries(FIXTURE));
});

test.each([
  ['task,"Unclosed,1', '"Unclosed: malformed'],
  ['tsak,Typo,1', 'Typo: malformed'],
  ['task,,1', ': noTitle'],
])('the row %j is listed, and the next one is read', async (row, expected) => {
  const entries = await readEntries(buildCsv('task,First', row, 'task,"Next, quoted"'));
  expect(entries.map(summarizeEntry)).toEqual(['First: undated', expected, 'Next, quoted: undated']);
});

test('a file with too many tasks is refused', async () => {
  expect(await readText(buildCsv('task,Task\n'.repeat(MAX_IMPORT_ENTRY_COUNT + 1)))).toEqual({
    status: 'refused',
    cause: 'tooManyEntries',
  });
});
