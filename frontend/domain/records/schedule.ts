import { z } from 'zod';

import { MAX_DAILY_TIME_COUNT, MAX_INTERVAL } from '../../constants/limits';
import { dateSchema, hasUniqueValues, timeSchema, timeZoneSchema } from './fields';

export const RECURRENCES = ['none', 'daily', 'weekly', 'monthly', 'yearly'] as const;

/** ISO weekday: 1 is Monday, 7 is Sunday. */
const weekdaySchema = z.int().min(1).max(7);

const monthlyRuleSchema = z.union([
  z.literal('lastDay'),
  z.strictObject({ monthDay: z.int().min(1).max(31) }),
  /** Ordinal -1 is the last such weekday of the month. */
  z.strictObject({ ordinal: z.literal([1, 2, 3, 4, 5, -1]), weekday: weekdaySchema }),
]);

export const scheduleShape = {
  startDate: dateSchema,
  times: z.array(timeSchema).min(1).max(MAX_DAILY_TIME_COUNT).refine(hasUniqueValues, 'duplicateTime'),
  recurrence: z.enum(RECURRENCES),
  interval: z.int().min(1).max(MAX_INTERVAL),
  timezone: timeZoneSchema,
  /** Inclusive. */
  endDate: dateSchema.optional(),
  /** Weekly only. Defaults to the weekday of `startDate`. */
  weekdays: z.array(weekdaySchema).min(1).refine(hasUniqueValues, 'duplicateWeekday').optional(),
  /** Monthly only. Defaults to the day of `startDate`. */
  monthlyRule: monthlyRuleSchema.optional(),
};

export type Schedule = z.infer<z.ZodObject<typeof scheduleShape>>;
export type Recurrence = Schedule['recurrence'];
export type MonthlyRule = z.infer<typeof monthlyRuleSchema>;

/** The part of a schedule that decides its dates. */
export type DateRule = Omit<Schedule, 'times' | 'timezone'>;

/** Reports the rules that span several fields of `schedule`. */
export function checkSchedule(schedule: Schedule, context: z.RefinementCtx): void {
  if (schedule.endDate !== undefined && schedule.endDate < schedule.startDate) {
    context.addIssue({ code: 'custom', path: ['endDate'], message: 'endBeforeStart' });
  }
  if (schedule.recurrence !== 'daily' && schedule.times.length > 1) {
    context.addIssue({ code: 'custom', path: ['times'], message: 'severalTimesNeedDaily' });
  }
}
