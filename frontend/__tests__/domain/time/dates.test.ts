import { addDays, addMonths, countDaysBetween, getMonthRange, getWeekday, listDates } from '../../../domain/time/dates';
import { isValidTimeZone } from '../../../domain/time/timeZones';

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2100-02-28', 1, '2100-03-01'],
])('addDays(%s, %i) is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2027-01-15', -2, '2026-11-15'],
  ['2028-02-29', 12, '2029-02-28'],
])('addMonths(%s, %i) is %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

test.each([
  ['2027-03-08', 1],
  ['2027-03-14', 7],
  ['1969-12-28', 7],
])('getWeekday(%s) is %i', (date, expected) => {
  expect(getWeekday(date)).toBe(expected);
});

test('countDaysBetween is negative for an earlier date', () => {
  expect(countDaysBetween('2027-03-30', '2027-03-27')).toBe(-3);
});

test('the range of a leap February has 29 dates', () => {
  expect(listDates(getMonthRange('2028-02-10'))).toHaveLength(29);
});

test.each([
  ['Europe/Paris', true],
  ['UTC', true],
  ['Europe/Atlantis', false],
  ['', false],
])('isValidTimeZone(%j) is %s', (timeZone, expected) => {
  expect(isValidTimeZone(timeZone)).toBe(expected);
});
