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

  test('an occurrence with its own location and no title takes the title of its series', async () => {
    const override = buildEvent(secondDate, 'DTSTART:20270323T100000', 'LOCATION:Room 2').replace('SUMMARY:Event', '');
    const entry = await readFirstImportable(buildCalendar(override, buildEvent(START, WEEKLY)));
    expect(entry).toMatchObject({ title: 'Event', notes: 'Room 2' });
  });

  test('an occurrence with its own alarm becomes its own reminder', async () => {
    const entries = await readWithOverride(secondDate, 'DTSTART:20270322T100000', buildAlarm(':-P1D'));
    expect(entries).toMatchObject([{ alertOffsetsMin: [1440] }, { alertOffsetsMin: [0] }]);
  });

  test('an occurrence that repeats the alarm of its series stays in it', async () => {
    const series = buildEvent(START, WEEKLY, buildAlarm(':-P1D'));
    const override = buildEvent(secondDate, 'DTSTART:20270323T100000', buildAlarm(':-P1D'));
    expect(await readEntries(buildCalendar(series, override))).toHaveLength(1);
  });

  test('an occurrence moved from a date that the series lacks is kept', async () => {
    const [entry] = await readWithOverride('RECURRENCE-ID:20270405T080000Z', 'DTSTART:20270406T110000');
    expect(listEntryTimes(entry)).toContain('2027-04-06 11:00');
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

describe('all-day entries whose dates are written as instants', () => {
  const allDayStart = 'DTSTART;VALUE=DATE:20270315';

  test.each(['20270328T220000Z', '20270329T000000Z', '20270329T215959Z', '20270329T235959Z'])(
    'UNTIL=%s ends the series on 29 March',
    async (until) => {
      const entry = await readEvent(allDayStart, `RRULE:FREQ=DAILY;UNTIL=${until}`);
      expect(listEntryTimes(entry).pop()).toBe('2027-03-29 09:00');
    },
  );

  test('an EXDATE at midnight excludes its day', async () => {
    const entry = await readEvent(allDayStart, WEEKLY, 'EXDATE;TZID=Romance Standard Time:20270322T000000');
    expect(listEntryTimes(entry)).toEqual(['2027-03-15 09:00', '2027-03-29 09:00']);
  });

  test.each([';TZID=Romance Standard Time:20270322T000000', ':20270321T230000Z'])(
    'RECURRENCE-ID%s moves the occurrence of 22 March',
    async (original) => {
      const override = buildEvent(`RECURRENCE-ID${original}`, 'DTSTART;VALUE=DATE:20270323');
      const entry = await readFirstImportable(buildCalendar(buildEvent(allDayStart, WEEKLY), override));
      expect(listEntryTimes(entry)).toEqual(['2027-03-15 09:00', '2027-03-23 09:00', '2027-03-29 09:00']);
    },
  );

  test('an event that Outlook marks as all-day falls at 09:00, not at midnight', async () => {
    const entry = await readEvent(
      'DTSTART;TZID=Romance Standard Time:20270315T000000',
      'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
    );
    expect(listEntryTimes(entry)).toEqual(['2027-03-15 09:00']);
  });
});

describe('tasks', () => {
  test('a task whose only date is an alarm is due at that alarm', async () => {
    const entry = await readFirstImportable(buildCalendar(buildTask(buildAlarm(';VALUE=DATE-TIME:20270401T080000Z'))));
    expect(entry).toMatchObject({ seriesList: [{ startDate: '2027-04-01', times: ['10:00'] }], alertOffsetsMin: [0] });
  });

  test('the categories of a sub-task go in the notes of its parent', async () => {
    const subtask = buildTask('UID:stamps', 'SUMMARY:Stamps', 'CATEGORIES:Shop', 'RELATED-TO:event');
    const entry = await readFirstImportable(buildCalendar(buildTask('DUE:20270401T100000'), subtask));
    expect(entry.notes).toBe('Stamps: #Shop');
  });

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
  [[';VALUE=DATE-TIME:19760401T005545Z\r\nX-APPLE-PROXIMITY:ARRIVE'], [0], ['alertUnreadable']],
  [[':-PT15M', ';VALUE=DATE-TIME:20270315T090500Z\r\nRELATED-TO:snoozed-alarm'], [15], []],
])('the triggers %j give the offsets %j', async (triggers, expectedOffsets, expectedAdaptations) => {
  const entry = await readEvent(START, 'DURATION:PT1H', ...triggers.map(buildAlarm));

  expect(entry.alertOffsetsMin).toEqual(expectedOffsets);
  expect(listAdaptationTypes(entry)).toEqual(expectedAdaptations);
});

describe('text', () => {
  test.each([
    ['<b>Bring</b>&nbsp;cash<br>Tom &amp; Zo&#233;', 'Bring cash\nTom & Zoé'],
    ['Buy:<ul><li>eggs</li><li>milk</li></ul>', 'Buy:\n• eggs\n• milk'],
    ['<a href="https://example.com/?a=1&amp;b=2">Form</a>', 'Form (https://example.com/?a=1&b=2)'],
    ['<a href="https://example.com">https://example.com</a>', 'https://example.com'],
    ['Ann <a@example.com> &amp; Join<https://example.com>', 'Ann <a@example.com> &amp; Join<https://example.com>'],
  ])('the description %j reads as %j', async (description, expected) => {
    expect((await readEvent(START, `DESCRIPTION:${description}`)).notes).toBe(expected);
  });

  test.each([
    ['COMMENT:Bring cash\r\nCOMMENT:And a pen', 'Bring cash\n\nAnd a pen'],
    ['CONTACT:Jim', 'Jim'],
    ['ATTACH;FMTTYPE=application/pdf:https://example.com/ticket', 'https://example.com/ticket'],
    ['ATTACH;ENCODING=BASE64;VALUE=BINARY:SGVsbG8=', undefined],
    ['ATTACH:CID:image001.png@01DA', undefined],
  ])('%j gives the notes %j', async (lines, expected) => {
    expect((await readEvent(START, lines)).notes).toBe(expected);
  });

  test('a journal entry is listed', async () => {
    const entries = await readEntries(buildCalendar(buildEvent().replaceAll('VEVENT', 'VJOURNAL')));
    expect(entries.map(summarizeEntry)).toEqual(['Event: undated']);
  });

  test('Apple’s map data with unescaped line breaks does not spoil the event', async () => {
    const mapData = 'X-APPLE-STRUCTURED-LOCATION;VALUE=URI;X-ADDRESS=Main St 1\n10115 Berlin\nGermany:geo:52.5,13.4';
    expect((await readEvent(START, mapData, 'LOCATION:Main St 1')).notes).toBe('Main St 1');
  });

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
  ])('text that does not fit is reported (%#)', async (line, expected) => {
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
