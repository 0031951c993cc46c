import { MAX_IMPORT_ENTRY_COUNT } from '../../../domain/import/importLimits';
import { ZONES_BY_WINDOWS_NAME } from '../../../domain/import/calendar/windowsZones';
import { toKnownZone } from '../../../domain/import/toKnownZone';
import {
  buildCalendar,
  buildEvent,
  listAdaptationTypes,
  listEntryTimes,
  readEntries,
  readFirstImportable,
  readFixture,
  readText,
  summarizeEntry,
} from '../../support/importFiles';

const START = 'DTSTART;TZID=Europe/Paris:20270315T100000';
const WEEKLY = 'RRULE:FREQ=WEEKLY;COUNT=3';

const readEvent = (...lines: string[]) => readFirstImportable(buildCalendar(buildEvent(...lines)));
const buildAlarm = (trigger: string) => `BEGIN:VALARM\r\nACTION:DISPLAY\r\nTRIGGER${trigger}\r\nEND:VALARM`;
const buildTask = (...lines: string[]) => buildEvent(...lines).replaceAll('VEVENT', 'VTODO');

describe('files in each producer’s style', () => {
  test.each([
    [
      'google.ics',
      [
        'Dentist for Zoé: exact',
        'Swimming lesson: exact',
        'Read the meter: shortMonths',
        'Drink water: tooFrequent',
        'Christmas dinner: past',
        'Concert: cancelled',
      ],
    ],
    ['apple.ics', ['Mamá’s birthday: exact', 'Call Sam: exact']],
    ['outlook.ics', ['Send the timesheet: listedDates', 'Pay the card: exact']],
    [
      'tasks-org.ics',
      [
        'Renew the passport: exact',
        'Return the library books: exact',
        'Book the boiler service: finished',
        'Learn to juggle: undated',
      ],
    ],
  ])('%s lists each entry with its outcome', async (name, expected) => {
    expect((await readEntries(readFixture(name))).map(summarizeEntry)).toEqual(expected);
  });

  test('the description is unescaped and unfolded, and the location follows it', async () => {
    const { notes } = await readFirstImportable(readFixture('google.ics'));
    expect(notes).toBe('Bring the X-rays, and the insurance card.\nSecond floor; ring twice.\n\n12 rue des Écoles');
  });

  test('an excluded date is gone and a moved one is at its new time', async () => {
    const [, lesson] = await readEntries(readFixture('google.ics'));
    expect(listEntryTimes(lesson)).toEqual([
      '2027-03-16 18:00',
      '2027-03-31 17:00',
      '2027-04-06 18:00',
      '2027-04-13 18:00',
    ]);
  });

  test('an all-day birthday without a year falls at 09:00, with its alert the day before', async () => {
    const birthday = await readFirstImportable(readFixture('apple.ics'));
    expect(listEntryTimes(birthday, '2028-12-31')).toEqual(['2027-04-12 09:00', '2028-04-12 09:00']);
    expect(birthday.alertOffsetsMin).toEqual([1440]);
  });

  test('an undated sub-task is a checklist item of its parent', async () => {
    expect((await readFirstImportable(readFixture('tasks-org.ics'))).checklistTexts).toEqual(['Get photos']);
  });

  test('a custom VTIMEZONE resolves to a zone with the same offsets', async () => {
    const [, card] = await readEntries(readFixture('outlook.ics'));
    expect(card).toMatchObject({ seriesList: [{ timezone: 'America/New_York', monthlyRule: { monthDay: 30 } }] });
  });
});

describe('time zones', () => {
  test.each([
    ['DTSTART:20270715T100000', '10:00', 'device'],
    ['DTSTART:20270715', '09:00', 'device'],
    ['DTSTART:20270715T100000Z', '12:00', 'fixed'],
    ['DTSTART;TZID=America/Toronto:20270715T100000', '16:00', 'fixed'],
    ['DTSTART;TZID=GMT Standard Time:20270715T100000', '11:00', 'fixed'],
    ['DTSTART;TZID=/mozilla.org/20050126_1/Asia/Tokyo:20270715T100000', '03:00', 'fixed'],
  ])('%s is due at %s in Paris', async (line, time, timezoneMode) => {
    expect((await readEvent(line)).seriesList).toMatchObject([
      { startDate: '2027-07-15', times: [time], timezoneMode },
    ]);
  });

  test('an undefined zone is reported, and not read as the fixed offset in its label', async () => {
    const entry = await readEvent('DTSTART;TZID="(UTC+01:00) Nowhere":20270715T100000');
    expect(entry.adaptations).toEqual([{ type: 'unknownTimeZone', text: '(UTC+01:00) Nowhere' }]);
  });

  test('a UTC EXDATE excludes the occurrence at that instant', async () => {
    const entry = await readEvent(START, WEEKLY, 'EXDATE:20270329T080000Z');
    expect(listEntryTimes(entry)).toEqual(['2027-03-15 10:00', '2027-03-22 10:00']);
  });

  test('every Windows name maps to a zone that exists', () => {
    expect([...ZONES_BY_WINDOWS_NAME.values()].filter((zone) => !toKnownZone(zone))).toEqual([]);
  });
});

describe('exceptions', () => {
  const secondDate = 'RECURRENCE-ID;TZID=Europe/Paris:20270322T100000';
  const readWithOverride = (...lines: string[]) =>
    readEntries(buildCalendar(buildEvent(...lines), buildEvent(START, WEEKLY)));

  test('a cancelled occurrence leaves the series', async () => {
    const entries = await readWithOverride(secondDate, 'STATUS:CANCELLED');
    expect(entries.map((entry) => listEntryTimes(entry))).toEqual([['2027-03-15 10:00', '2027-03-29 10:00']]);
  });

  test('an occurrence with its own title becomes its own reminder', async () => {
    const entries = await readWithOverride(secondDate, 'DTSTART:20270323T100000', 'SUMMARY:Exam');
    expect(entries.map((entry) => [entry.title, ...listEntryTimes(entry)])).toEqual([
      ['Exam', '2027-03-23 10:00'],
      ['Event', '2027-03-15 10:00', '2027-03-29 10:00'],
    ]);
  });

  test('a change to this and all later occurrences is reported', async () => {
    const entries = await readWithOverride(
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270322T090000Z',
      'DTSTART:20270323T100000',
    );
    expect(entries.map(summarizeEntry)).toEqual(['Event: laterChangesIgnored']);
  });

  test('a finished series whose last occurrence moved into the future is kept', async () => {
    const series = buildEvent('DTSTART:20270201T100000', WEEKLY);
    const override = buildEvent('RECURRENCE-ID:20270215T100000', 'DTSTART:20270401T100000');
    expect(listEntryTimes(await readFirstImportable(buildCalendar(series, override)))).toEqual(['2027-04-01 10:00']);
  });

  test('excluding one of a day’s times keeps the other', async () => {
    const entry = await readEvent(START, 'RRULE:FREQ=DAILY;BYHOUR=10,22;COUNT=4', 'EXDATE:20270315T220000');
    expect(listEntryTimes(entry)).toEqual(['2027-03-15 10:00', '2027-03-16 10:00', '2027-03-16 22:00']);
  });

  test('a DTSTART outside the rule is the first of COUNT occurrences', async () => {
    const entry = await readEvent(START, 'RRULE:FREQ=WEEKLY;BYDAY=FR;COUNT=2');
    expect(listEntryTimes(entry)).toEqual(['2027-03-15 10:00', '2027-03-19 10:00']);
  });

  test('RDATE without a rule gives one reminder a date', async () => {
    const entry = await readEvent(START, 'RDATE;VALUE=PERIOD:20270401T080000Z/PT1H');
    expect(entry.seriesList.map(({ startDate }) => startDate)).toEqual(['2027-03-15', '2027-04-01']);
  });

  test('an endless rule on 29 February is reported as falling on the 28th too', async () => {
    const entry = await readEvent('DTSTART;VALUE=DATE:20240229', 'RRULE:FREQ=YEARLY');
    expect(listEntryTimes(entry, '2029-12-31')).toEqual(['2028-02-29 09:00', '2029-02-28 09:00']);
    expect(listAdaptationTypes(entry)).toEqual(['shortMonths']);
  });
});

describe('tasks', () => {
  test('an overdue recurring task says that it resumes', async () => {
    const entries = await readEntries(buildCalendar(buildTask('DUE:20270301T100000', 'RRULE:FREQ=WEEKLY')));
    expect(entries.map(summarizeEntry)).toEqual(['Event: resumesAtNextDate']);
  });

  test('an overdue task whose series has ended is kept at its due date', async () => {
    const entry = await readFirstImportable(buildCalendar(buildTask('DUE:20270101T100000', WEEKLY)));
    expect(entry.seriesList).toMatchObject([{ recurrence: 'none', startDate: '2027-01-01' }]);
  });
});

test.each([
  [[], [0], []],
  [[':-PT10M', ':-P1D', ':-PT10M'], [10, 1440], []],
  [[';VALUE=DATE-TIME:20270315T070000Z'], [120], []],
  [[';RELATED=END:-PT90M'], [30], []],
  [[':-PT10M\r\nREPEAT:2\r\nDURATION:PT5M'], [0, 5, 10], []],
  [[':-P2W'], [10_080], ['alertTooEarly']],
  [[':PT15M'], [0], ['alertAfterDueTime']],
  [[':-PT1M', ':-PT2M', ':-PT4M', ':-PT3M'], [1, 2, 3], ['tooManyAlerts']],
  [[':soon'], [0], ['alertUnreadable']],
])('the triggers %j give the offsets %j', async (triggers, expectedOffsets, expectedAdaptations) => {
  const entry = await readEvent(START, 'DURATION:PT1H', ...triggers.map(buildAlarm));

  expect(entry.alertOffsetsMin).toEqual(expectedOffsets);
  expect(listAdaptationTypes(entry)).toEqual(expectedAdaptations);
});

describe('text', () => {
  test('a long title is cut between characters and kept whole in the notes', async () => {
    const title = '😀'.repeat(70);
    expect(await readEvent(START, `SUMMARY:${title}`)).toMatchObject({
      title: `${'😀'.repeat(59)}…`,
      notes: title,
      adaptations: [{ type: 'longTitle' }],
    });
  });

  test.each([
    [`DESCRIPTION:${'a'.repeat(10_001)}`, 'longNotes'],
    ['CATEGORIES:Home,Garden', 'extraCategories'],
    ['SUMMARY:Caf\uFFFD', 'damagedText'],
  ])('case %# is reported', async (line, expected) => {
    expect(listAdaptationTypes(await readEvent(START, line))).toEqual([expected]);
  });
});

describe('bad input', () => {
  test.each<[string, (text: string) => string]>([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['LF', (text) => text.replaceAll('\r\n', '\n')],
    ['lines folded anywhere', (text) => text.replace(/^(DTSTART.{5})/gm, '$1\r\n\t')],
    ['lowercase names', (text) => text.replace(/^(BEGIN:\w+|END:\w+|[A-Z-]+)/gm, (name) => name.toLowerCase())],
    ['empty lines', (text) => text.replaceAll('END:VEVENT', '\r\nEND:VEVENT\r\n')],
    ['spaces after each line', (text) => text.replace(/\r\n(?![ \t])/g, ' \r\n')],
    ['a title above', (text) => `My calendar\r\n${text}`],
  ])('a file with %s reads like the clean one', async (_, transform) => {
    const text = readFixture('google.ics');
    expect(await readEntries(transform(text))).toEqual(await readEntries(text));
  });

  test.each([
    ['DTSTART:20270231T100000', 'invalidDate'],
    ['DTSTART:99990101T100000', 'invalidDate'],
    ['DTSTART:soon', 'invalidDate'],
    ['LOCATION:No date', 'invalidDate'],
    ['a line without a delimiter', 'malformed'],
    [`${START}\r\nRRULE:FREQ=SOMETIMES`, 'malformed'],
    [`${START}\r\nRRULE:FREQ=SECONDLY`, 'tooFrequent'],
    [`${START}\r\nRRULE:FREQ=HOURLY`, 'tooFrequent'],
    [`${START}\r\nRRULE:FREQ=HOURLY;INTERVAL=5`, 'unsupportedRule'],
    [`${START}\r\nRRULE:FREQ=DAILY;INTERVAL=400`, 'unsupportedRule'],
    [`${START}\r\nRRULE:FREQ=YEARLY;BYWEEKNO=20`, 'unsupportedRule'],
    [`${START}\r\nRRULE:FREQ=YEARLY;BYDAY=20MO`, 'unsupportedRule'],
    [`${START}\r\nRRULE:RSCALE=HEBREW;FREQ=YEARLY`, 'unsupportedRule'],
  ])('an entry with %j is listed as %s, and the next one is read', async (lines, reason) => {
    const entries = await readEntries(
      buildCalendar(buildEvent(lines), buildEvent(START, 'UID:other', 'SUMMARY:Other')),
    );
    expect(entries.map(summarizeEntry)).toEqual([`Event: ${reason}`, 'Other: exact']);
  });

  test('a file that is cut short lists its last entry as malformed', async () => {
    const text = buildCalendar(buildEvent(START), `BEGIN:VEVENT\r\nSUMMARY:Cut\r\n${START}`);
    expect((await readEntries(text)).map(summarizeEntry)).toEqual(['Cut: malformed', 'Event: exact']);
  });

  test('a rule that matches no date leaves only its start', async () => {
    const entry = await readEvent(START, 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;COUNT=5');
    expect(listEntryTimes(entry)).toEqual(['2027-03-15 10:00']);
  });

  test.each([
    ['unknownFormat', ''],
    ['unknownFormat', 'Name,Date\nMilk,2027-03-11'],
    ['archive', 'PK\u0003\u0004'],
    ['empty', buildCalendar()],
    ['tooManyEntries', buildCalendar(`${buildEvent(START)}\r\n`.repeat(MAX_IMPORT_ENTRY_COUNT + 1))],
  ])('a file is refused as %s', async (cause, text) => {
    expect(await readText(text)).toEqual({ status: 'refused', cause });
  });
});
