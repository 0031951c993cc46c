import fc from 'fast-check';

import { listOccurrences } from '../../../domain/recurrence/listOccurrences';
import { formatInstant } from '../../support/builders';
import {
  createDateArbitrary,
  createScheduleArbitrary,
  PROPERTY_SEED,
  timeZoneArbitrary,
} from '../../support/arbitraries';
import { findInstant, listDays, matchesSchedule, readWallClock, shiftDate } from '../../support/naiveCalendar';

const scheduleArbitrary = createScheduleArbitrary(1_000);

test('the dates are those that a day-by-day test of the rule accepts', () => {
  const property = fc.property(
    scheduleArbitrary,
    createDateArbitrary(1_500),
    fc.nat(800),
    (schedule, fromDate, dayCount) => {
      const toDate = shiftDate(fromDate, dayCount);
      const occurrences = listOccurrences({ ...schedule, times: ['12:00'], timezone: 'UTC' }, { fromDate, toDate });

      expect(occurrences.map(({ date }) => date)).toEqual(
        listDays(fromDate, toDate).filter((date) => matchesSchedule(schedule, date)),
      );
    },
  );
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 400 });
});

test.each([
  ['Europe/Paris', '2027-03-28', '2027-10-31'],
  ['America/Toronto', '2027-03-14', '2027-11-07'],
  ['Australia/Lord_Howe', '2027-04-04', '2027-10-03'],
  ['America/Santiago', '2027-04-04', '2027-09-05'],
  ['America/Havana', '2027-03-14', '2027-11-07'],
  ['Pacific/Chatham', '2027-04-04', '2027-09-26'],
])('around the transitions of %s, each instant is the one that Intl finds', (timezone, ...transitionDates) => {
  const property = fc.property(scheduleArbitrary, fc.constantFrom(...transitionDates), ({ times }, transitionDate) => {
    const range = { fromDate: shiftDate(transitionDate, -3), toDate: shiftDate(transitionDate, 3) };
    const occurrences = listOccurrences(
      { startDate: '2027-01-01', recurrence: 'daily', interval: 1, times, timezone },
      range,
    );
    const expectedInstants = listDays(range.fromDate, range.toDate).flatMap((date) =>
      times.map((time) => findInstant(date, time, timezone)),
    );

    expect(occurrences.map(({ dueAt }) => dueAt)).toEqual(expectedInstants.sort((first, second) => first - second));
  });
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 60 });
});

test('the local time of an instant is the one that Intl shows', () => {
  const instantArbitrary = fc.noBias(fc.integer({ min: Date.UTC(2027, 2, 12), max: Date.UTC(2040, 0) }));
  const property = fc.property(instantArbitrary, timeZoneArbitrary, (instant, timeZone) => {
    expect(formatInstant(instant, timeZone)).toBe(readWallClock(instant, timeZone));
  });
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 1_000 });
});
