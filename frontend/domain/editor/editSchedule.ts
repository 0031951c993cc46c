import type { ReminderType } from '../records/reminder';
import type { MonthlyRule, Recurrence, Schedule } from '../records/schedule';
import { getDefaultAlertOffsets } from '../reminders/reminderDrafts';
import { getWeekday, splitDate } from '../time/dates';
import type { AlertValues, ScheduleValues } from './editorValues';

export const MONTHLY_RULE_KINDS = ['monthDay', 'weekday', 'lastDay'] as const;

export type MonthlyRuleKind = (typeof MONTHLY_RULE_KINDS)[number];

export function changeStartDate(schedule: ScheduleValues, startDate: string): ScheduleValues {
  return { ...schedule, startDate, hasDefaultDate: false };
}

/**
 * The interval restarts at 1, so that "every 10 days" does not become "every 10 years". A series without a chosen date
 * starts `today`, although the default date of a one-off reminder is tomorrow from 23:00.
 */
export function changeRecurrence(schedule: ScheduleValues, recurrence: Recurrence, today: string): ScheduleValues {
  if (recurrence === schedule.recurrence) return schedule;
  return { ...schedule, recurrence, interval: 1, startDate: schedule.hasDefaultDate ? today : schedule.startDate };
}

export function getSelectedWeekdays({ weekdays, startDate }: Schedule): number[] {
  return weekdays ?? [getWeekday(startDate)];
}

/** The last selected weekday stays selected. */
export function toggleWeekday(schedule: ScheduleValues, weekday: number): ScheduleValues {
  const selected = getSelectedWeekdays(schedule);
  const weekdays = selected.includes(weekday) ? selected.filter((day) => day !== weekday) : [...selected, weekday];
  return weekdays.length > 0 ? { ...schedule, weekdays: weekdays.sort() } : schedule;
}

export function getMonthlyRule({ monthlyRule, startDate }: Schedule): MonthlyRule {
  return monthlyRule ?? { monthDay: splitDate(startDate).day };
}

export function getMonthlyRuleKind(rule: MonthlyRule): MonthlyRuleKind {
  if (rule === 'lastDay') return 'lastDay';
  return 'monthDay' in rule ? 'monthDay' : 'weekday';
}

/** Derives the new rule from the start date. A fifth weekday becomes the last one, which every month has. */
export function changeMonthlyRuleKind(schedule: ScheduleValues, kind: MonthlyRuleKind): ScheduleValues {
  if (kind === getMonthlyRuleKind(getMonthlyRule(schedule))) return schedule;
  if (kind !== 'weekday') return { ...schedule, monthlyRule: kind === 'lastDay' ? 'lastDay' : undefined };
  const weekIndex = Math.floor((splitDate(schedule.startDate).day - 1) / 7);
  const ordinal = ([1, 2, 3, 4] as const)[weekIndex] ?? -1;
  return { ...schedule, monthlyRule: { ordinal, weekday: getWeekday(schedule.startDate) } };
}

/** Replaces the default alerts of `previousType` with those of `nextType`. Alerts that the user chose stay. */
export function adaptAlertsToType(
  alerts: AlertValues,
  previousType: ReminderType,
  nextType: ReminderType,
): AlertValues {
  const hasDefaultOffsets = alerts.alertOffsetsMin.join() === getDefaultAlertOffsets(previousType).join();
  return hasDefaultOffsets ? { ...alerts, alertOffsetsMin: getDefaultAlertOffsets(nextType) } : alerts;
}

/**
 * Moves a one-off purchase reminder to a future `nextEnd`, the warranty's last day, while its date is still the
 * default or the previous last day. Any other date is the user's choice and stays.
 */
export function followWarrantyEnd(
  schedule: ScheduleValues,
  previousEnd: string | null,
  nextEnd: string,
  today: string,
): ScheduleValues {
  const followsWarranty =
    schedule.recurrence === 'none' && (schedule.hasDefaultDate || schedule.startDate === previousEnd);
  return followsWarranty && nextEnd > today ? changeStartDate(schedule, nextEnd) : schedule;
}
