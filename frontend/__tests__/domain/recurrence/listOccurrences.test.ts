import type { Schedule } from '../../../domain/records/schedule';
import { listOccurrences } from '../../../domain/recurrence/listOccurrences';
import { buildDraft } from '../../support/builders';

function listDates(fields: Partial<Schedule>, toDate: string, fromDate = '2000-01-01') {
  return listOccurrences(buildDraft(fields), { fromDate, toDate }).map(({ date }) => date);
}

function listUtcTimes(fields: Partial<Schedule>, date: string) {
  const schedule = buildDraft({ recurrence: 'daily', ...fields });
  return listOccurrences(schedule, { fromDate: date, toDate: date }).map(({ dueAt }) =>
    new Date(dueAt).toISOString().slice(11, 16),
  );
}

test.each<[string, Partial<Schedule>, string[]]>([
  ['a one-off schedule has one date', { startDate: '2027-04-30' }, ['2027-04-30']],
  [
    'a daily interval counts from the start date',
    { recurrence: 'daily', interval: 3, startDate: '2027-04-23' },
    ['2027-04-23', '2027-04-26', '2027-04-29'],
  ],
  ['the end date is inclusive', { recurrence: 'daily', endDate: '2027-03-11' }, ['2027-03-10', '2027-03-11']],
  [
    'weekly defaults to the weekday of the start date',
    { recurrence: 'weekly', startDate: '2027-04-21' },
    ['2027-04-21', '2027-04-28'],
  ],
  [
    'weeks start on Monday',
    { recurrence: 'weekly', interval: 2, weekdays: [7, 1], startDate: '2027-04-07' },
    ['2027-04-11', '2027-04-19', '2027-04-25'],
  ],
  [
    'monthly from 31 January clamps to each short month',
    { recurrence: 'monthly', startDate: '2027-01-31' },
    ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30'],
  ],
  [
    'lastDay follows the length of the month',
    { recurrence: 'monthly', monthlyRule: 'lastDay', startDate: '2027-02-10' },
    ['2027-02-28', '2027-03-31', '2027-04-30'],
  ],
  [
    'a monthDay before the start date begins in the next month',
    { recurrence: 'monthly', monthlyRule: { monthDay: 1 } },
    ['2027-04-01'],
  ],
  [
    'ordinal 2 is the second such weekday',
    { recurrence: 'monthly', monthlyRule: { ordinal: 2, weekday: 3 } },
    ['2027-03-10', '2027-04-14'],
  ],
  [
    'ordinal -1 is the last such weekday',
    { recurrence: 'monthly', monthlyRule: { ordinal: -1, weekday: 5 } },
    ['2027-03-26', '2027-04-30'],
  ],
  [
    'ordinal 5 skips a month without one',
    { recurrence: 'monthly', monthlyRule: { ordinal: 5, weekday: 3 } },
    ['2027-03-31'],
  ],
])('%s', (_, fields, expectedDates) => {
  expect(listDates(fields, '2027-04-30')).toEqual(expectedDates);
});

test('yearly from 29 February returns to it in leap years', () => {
  expect(listDates({ recurrence: 'yearly', startDate: '2028-02-29' }, '2032-12-31')).toEqual([
    '2028-02-29',
    '2029-02-28',
    '2030-02-28',
    '2031-02-28',
    '2032-02-29',
  ]);
});

test('a range decades after the start has its dates', () => {
  expect(listDates({ recurrence: 'monthly', startDate: '2027-01-31' }, '2100-02-28', '2100-02-01')).toEqual([
    '2100-02-28',
  ]);
});

test('a time in a DST gap moves forward by the gap', () => {
  expect(listUtcTimes({ times: ['02:30'] }, '2027-03-28')).toEqual(['01:30']);
});

test('a repeated time occurs once, at its first instant', () => {
  expect(listUtcTimes({ times: ['02:30'] }, '2027-10-31')).toEqual(['00:30']);
});

test('times are in order of dueAt when a gap moves one past another', () => {
  expect(listUtcTimes({ times: ['03:15', '02:30', '01:00'] }, '2027-03-28')).toEqual(['00:00', '01:15', '01:30']);
});
