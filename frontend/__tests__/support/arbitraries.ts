import fc from 'fast-check';

import { ALERT_REPEAT_INTERVALS_MIN, type ReminderDraft } from '../../domain/records/reminder';
import { RECURRENCES, type Schedule } from '../../domain/records/schedule';
import { buildDraft, TODAY } from './builders';
import { shiftDate } from './naiveCalendar';

/** A fixed seed makes a failure repeatable. */
export const PROPERTY_SEED = 20_270_310;

// Besides common zones: a 30-minute DST shift, transitions at midnight, 45-minute offsets and the extreme offsets.
export const timeZoneArbitrary = fc.constantFrom(
  ...[
    'Europe/Paris',
    'America/Toronto',
    'Asia/Tokyo',
    'UTC',
    'Australia/Lord_Howe',
    'America/Santiago',
    'America/Havana',
  ],
  ...['Pacific/Chatham', 'Asia/Kathmandu', 'Africa/Casablanca', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'],
);

const timeArbitrary = fc
  .tuple(
    fc.oneof(fc.integer({ min: 0, max: 3 }), fc.integer({ min: 0, max: 23 })),
    fc.constantFrom('00', '15', '30', '59'),
  )
  .map(([hour, minute]) => `${String(hour).padStart(2, '0')}:${minute}`);

export function createOptionalArbitrary<T>(arbitrary: fc.Arbitrary<T>): fc.Arbitrary<T | undefined> {
  return fc.option(arbitrary, { nil: undefined, freq: 2 });
}

/** Dates within `maxDayCount` days of `TODAY`. */
export function createDateArbitrary(maxDayCount: number): fc.Arbitrary<string> {
  return fc.noBias(fc.integer({ min: -maxDayCount, max: maxDayCount })).map((dayCount) => shiftDate(TODAY, dayCount));
}

export function createScheduleArbitrary(maxStartDayCount: number): fc.Arbitrary<Schedule> {
  const weekdayArbitrary = fc.integer({ min: 1, max: 7 });
  return fc
    .record({
      startDate: createDateArbitrary(maxStartDayCount),
      times: fc.uniqueArray(timeArbitrary, { minLength: 1, maxLength: 12 }),
      recurrence: fc.constantFrom(...RECURRENCES),
      interval: fc.constantFrom(1, 1, 1, 2, 3, 5),
      timezone: timeZoneArbitrary,
      durationDays: createOptionalArbitrary(fc.nat(maxStartDayCount * 2)),
      weekdays: createOptionalArbitrary(fc.uniqueArray(weekdayArbitrary, { minLength: 1 })),
      monthlyRule: createOptionalArbitrary(
        fc.oneof(
          fc.constant('lastDay' as const),
          fc.integer({ min: 1, max: 31 }).map((monthDay) => ({ monthDay })),
          fc
            .tuple(fc.constantFrom(1, 2, 3, 4, 5, -1), weekdayArbitrary)
            .map(([ordinal, weekday]) => ({ ordinal, weekday })),
        ),
      ),
    })
    .map(({ durationDays, times, ...schedule }) => ({
      ...schedule,
      times: schedule.recurrence === 'daily' ? times : times.slice(0, 1),
      endDate: durationDays === undefined ? undefined : shiftDate(schedule.startDate, durationDays),
    }));
}

/** Drafts that start within ten days of `TODAY`, with any alerts. */
export const draftArbitrary: fc.Arbitrary<ReminderDraft> = fc
  .tuple(
    createScheduleArbitrary(10),
    fc.uniqueArray(fc.constantFrom(0, 5, 60, 1_440, 10_080), { maxLength: 3 }),
    createOptionalArbitrary(fc.tuple(fc.constantFrom(...ALERT_REPEAT_INTERVALS_MIN), fc.integer({ min: 1, max: 12 }))),
  )
  .map(([schedule, alertOffsetsMin, repeat]) =>
    buildDraft({
      ...schedule,
      timezoneMode: 'fixed',
      alertOffsetsMin,
      alertRepeat: repeat && { intervalMin: repeat[0], count: repeat[1] },
    }),
  );
