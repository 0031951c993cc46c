import {
  adaptAlertsToType,
  changeMonthlyRuleKind,
  changeRecurrence,
  followWarrantyEnd,
  toggleWeekday,
} from '../../../domain/editor/editSchedule';
import { buildDraft, TODAY } from '../../support/builders';

test('another recurrence restarts the interval at 1', () => {
  expect(changeRecurrence(buildDraft({ recurrence: 'daily', interval: 10 }), 'yearly', TODAY).interval).toBe(1);
});

test.each([
  [true, TODAY],
  [false, '2027-03-11'],
])('with hasDefaultDate %s, a series dated tomorrow starts on %s', (hasDefaultDate, expected) => {
  const schedule = { ...buildDraft({ startDate: '2027-03-11' }), hasDefaultDate };

  expect(changeRecurrence(schedule, 'daily', TODAY).startDate).toBe(expected);
});

test('a toggled weekday joins the weekday of the start date', () => {
  expect(toggleWeekday(buildDraft({ recurrence: 'weekly' }), 1).weekdays).toEqual([1, 3]);
});

test('the last selected weekday stays selected', () => {
  expect(toggleWeekday(buildDraft({ recurrence: 'weekly', weekdays: [5] }), 5).weekdays).toEqual([5]);
});

test.each([
  ['2027-03-07', { ordinal: 1, weekday: 7 }],
  ['2027-03-10', { ordinal: 2, weekday: 3 }],
  ['2027-03-28', { ordinal: 4, weekday: 7 }],
  ['2027-03-29', { ordinal: -1, weekday: 1 }],
])('the weekday rule of %s is %j', (startDate, expected) => {
  expect(changeMonthlyRuleKind(buildDraft({ startDate }), 'weekday').monthlyRule).toEqual(expected);
});

test('default alerts follow the type', () => {
  expect(adaptAlertsToType({ alertOffsetsMin: [0] }, 'standard', 'renewal').alertOffsetsMin).toEqual([0, 10_080]);
});

test('chosen alerts stay on a change of type', () => {
  expect(adaptAlertsToType({ alertOffsetsMin: [10] }, 'standard', 'renewal').alertOffsetsMin).toEqual([10]);
});

test.each([
  ['the default date follows', TODAY, null, '2029-03-01', '2029-03-01'],
  ['the previous last day follows', '2028-03-01', '2028-03-01', '2029-03-01', '2029-03-01'],
  ['a chosen date ignores', '2027-03-24', null, '2029-03-01', '2027-03-24'],
  ['the default date ignores a past', TODAY, null, '2026-03-01', TODAY],
])('%s warranty end', (_, startDate, previousEnd, nextEnd, expected) => {
  const schedule = { ...buildDraft({ startDate }), hasDefaultDate: startDate === TODAY };

  expect(followWarrantyEnd(schedule, previousEnd, nextEnd, TODAY).startDate).toBe(expected);
});
