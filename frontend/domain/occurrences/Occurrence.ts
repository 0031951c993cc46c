import type { HistoryReader } from '../history/HistoryReader';
import type { FinishedState, HistoryRow } from '../records/historyRow';
import type { Reminder } from '../records/reminder';
import type { ScheduledTime } from '../recurrence/listOccurrences';
import { DAY_MS } from '../time/dates';
import type { LocalDateTime } from '../time/timeZones';

export const MISSED_AFTER_MS = DAY_MS;

/** A time at which a reminder falls due, in the reminder's zone, before any state is applied. */
export interface Slot extends ScheduledTime {
  movedFrom?: LocalDateTime;
  movedAt?: number;
  /** The renewal date for which this slot is the last day to cancel. */
  renewsOn?: string;
  /** The slot announces the end of a purchase's warranty. */
  isWarranty?: boolean;
}

/**
 * `earlier` is a time of today that had passed when the schedule was saved. It can be completed, and never alerts or
 * becomes overdue or missed.
 */
export type OccurrenceStatus = 'upcoming' | 'earlier' | 'overdue' | 'snoozed' | FinishedState;

/** Fields keep their identity while the stored data is unchanged, so a shallow comparison detects a change. */
export interface Occurrence extends Slot {
  id: string;
  reminderId: string;
  status: OccurrenceStatus;
  title: string;
  doseLabel?: string;
  /** The date and time to display: `dueAt` in the device's zone. */
  localDate: string;
  localTime: string;
  snoozedUntil?: number;
  checkedItemIds?: string[];
  actedAt?: number;
}

export interface OccurrenceContext {
  history: HistoryReader;
  now: number;
  /** The device's zone. */
  timeZone: string;
}

/** The result of a rule. The store writes all of it atomically. */
export interface ReminderChange {
  reminder: Reminder;
  savedRows?: HistoryRow[];
  removedRowIds?: string[];
}

/** Returns null when it does not apply to `reminder`. */
export type ReminderRule = (reminder: Reminder, context: OccurrenceContext) => ReminderChange | null;

export function isFinished({ status }: Occurrence): boolean {
  return status === 'done' || status === 'skipped' || status === 'missed';
}
