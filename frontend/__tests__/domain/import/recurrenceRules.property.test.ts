import fc from 'fast-check';
import ICAL from 'ical.js';

import { addDays } from '../../../domain/time/dates';
import { TODAY } from '../../support/builders';
import {
  buildCalendar,
  buildEvent,
  listAdaptationTypes,
  listEntryTimes,
  readEntries,
  readFirstImportable,
} from '../../support/importFiles';

const LAST_DATE = '2029-12-31';
const WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

/** Expands `rule` with ical.js from the floating `start`, which is `YYYY-MM-DDTHH:mm:ss`. */
function expandWithIcal(rule: string, start: string): string[] {
  const iterator = ICAL.Recur.fromString(rule).iterator(ICAL.Time.fromDateTimeString(start));
  const times = [];
  for (let next = iterator.next(); next && next.toString() < `${LAST_DATE}U`; next = iterator.next()) {
    times.push(next.toString());
  }
  return times;
}

function listExpectedTimes(rule: string, start: string): string[] {
  return expandWithIcal(rule, start)
    .map((time) => time.slice(0, 16).replace('T', ' '))
    .filter((time) => time >= TODAY);
}

function buildRuleFile(rule: string, start: string): string {
  return buildCalendar(buildEvent(`DTSTART:${start.replace(/[-:]/g, '')}`, `RRULE:${rule}`));
}

test.each([
  ['FREQ=DAILY;INTERVAL=3;COUNT=40', '2027-01-05T08:00:00', []],
  ['FREQ=DAILY;UNTIL=20270320T075900', '2027-03-01T08:00:00', []],
  ['FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR;COUNT=30', '2027-03-08T08:00:00', []],
  ['FREQ=DAILY;INTERVAL=2;BYDAY=MO,TU;COUNT=20', '2027-03-08T08:00:00', ['split']],
  ['FREQ=DAILY;BYHOUR=8,20;BYMINUTE=30;COUNT=6', '2027-03-11T20:30:00', []],
  ['FREQ=HOURLY;INTERVAL=8;COUNT=10', '2027-03-11T14:00:00', []],
  ['FREQ=HOURLY;INTERVAL=48;COUNT=5', '2027-03-11T14:00:00', []],
  ['FREQ=WEEKLY;INTERVAL=2;WKST=MO;BYDAY=TU,SU;COUNT=9', '2027-03-09T09:00:00', []],
  ['FREQ=WEEKLY;INTERVAL=2;WKST=SU;BYDAY=TU,SU;COUNT=9', '2027-03-09T09:00:00', ['split']],
  ['FREQ=WEEKLY;BYDAY=FR;BYHOUR=9,17;COUNT=7', '2027-03-12T09:00:00', ['split']],
  ['FREQ=WEEKLY;BYDAY=SA;BYMONTH=6,7,8', '2027-06-05T09:00:00', ['listedDates']],
  ['FREQ=MONTHLY;BYMONTHDAY=1,15', '2026-11-15T09:00:00', ['split']],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', '2027-01-31T09:00:00', []],
  ['FREQ=MONTHLY;BYMONTHDAY=-3', '2027-03-29T09:00:00', ['listedDates']],
  ['FREQ=MONTHLY;COUNT=7', '2027-01-31T09:00:00', []],
  ['FREQ=MONTHLY;INTERVAL=6', '2027-01-31T09:00:00', []],
  ['FREQ=MONTHLY;BYDAY=-1FR', '2027-01-29T09:00:00', []],
  ['FREQ=MONTHLY;BYDAY=5MO', '2027-03-29T09:00:00', []],
  ['FREQ=MONTHLY;BYDAY=4MO,-1MO', '2027-03-22T09:00:00', ['listedDates']],
  ['FREQ=MONTHLY;BYDAY=TU;BYSETPOS=2', '2027-03-09T09:00:00', []],
  ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', '2027-01-29T09:00:00', ['listedDates']],
  ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=1;COUNT=3', '2027-03-01T09:00:00', ['listedDates']],
  ['FREQ=MONTHLY;BYDAY=FR;BYMONTHDAY=13', '2027-08-13T09:00:00', ['listedDates']],
  ['FREQ=YEARLY', '1990-05-14T09:00:00', []],
  ['FREQ=YEARLY;BYMONTH=11;BYDAY=4TH', '2026-11-26T09:00:00', []],
  ['FREQ=YEARLY;BYMONTH=1,4,7,10', '2027-01-15T09:00:00', []],
  ['FREQ=YEARLY;BYMONTH=2,9;BYMONTHDAY=15', '2027-02-15T09:00:00', ['split']],
])('%s from %s gives the dates of ical.js', async (rule, start, expectedAdaptations) => {
  const entry = await readFirstImportable(buildRuleFile(rule, start));

  expect(listEntryTimes(entry, LAST_DATE)).toEqual(listExpectedTimes(rule, start));
  expect(listAdaptationTypes(entry)).toEqual(expectedAdaptations);
});

const weekdayList = fc.subarray(WEEKDAYS, { minLength: 1 }).map((weekdays) => weekdays.join());
const ordinalDay = fc
  .tuple(fc.constantFrom(1, 2, 3, 4, -1, -2), fc.constantFrom(...WEEKDAYS))
  .map((parts) => parts.join(''));
const pattern = fc.oneof(
  fc.constantFrom('FREQ=DAILY', 'FREQ=WEEKLY', 'FREQ=MONTHLY', 'FREQ=YEARLY'),
  weekdayList.map((days) => `FREQ=DAILY;BYDAY=${days}`),
  fc
    .tuple(weekdayList, fc.constantFrom('MO', 'SU'))
    .map(([days, weekStart]) => `FREQ=WEEKLY;BYDAY=${days};WKST=${weekStart}`),
  ordinalDay.map((day) => `FREQ=MONTHLY;BYDAY=${day}`),
  fc.subarray([1, 15, 30, 31], { minLength: 1 }).map((days) => `FREQ=MONTHLY;BYMONTHDAY=${days.join()}`),
  fc
    .tuple(weekdayList, fc.constantFrom(1, 2, -1))
    .map(([days, position]) => `FREQ=MONTHLY;BYDAY=${days};BYSETPOS=${position}`),
  fc
    .tuple(ordinalDay, fc.integer({ min: 1, max: 12 }))
    .map(([day, month]) => `FREQ=YEARLY;BYMONTH=${month};BYDAY=${day}`),
);
const date = fc.integer({ min: -200, max: 300 }).map((dayCount) => addDays(TODAY, dayCount));
const limit = fc.oneof(
  fc.integer({ min: 1, max: 30 }).map((count) => `COUNT=${count}`),
  date.map((until) => `UNTIL=${addDays(until, 600).replaceAll('-', '')}T120000`),
);

test('any bounded rule of the common forms gives the dates of ical.js', async () => {
  const property = fc.asyncProperty(
    pattern,
    fc.integer({ min: 1, max: 4 }),
    limit,
    date,
    async (parts, interval, bound, fromDate) => {
      const rule = `${parts};INTERVAL=${interval};${bound}`;
      // RFC 5545 leaves a rule undefined unless DTSTART is one of its dates.
      const start = expandWithIcal(`${parts};COUNT=2`, `${fromDate}T18:30:00`)[1];
      fc.pre(start !== undefined && expandWithIcal(rule, start)[0] === start);
      const [entry] = await readEntries(buildRuleFile(rule, start!));
      fc.pre(entry?.status !== 'importable' || !listAdaptationTypes(entry).includes('shortMonths'));

      expect(listEntryTimes(entry, LAST_DATE)).toEqual(listExpectedTimes(rule, start!));
    },
  );
  await fc.assert(property, { seed: 5545, numRuns: 150 });
});
