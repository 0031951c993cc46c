// Derives the occurrences and alerts that stored records call for, without the code under test.
import type { HistoryRow } from '../../domain/records/historyRow';
import type { OpenOccurrence, Reminder } from '../../domain/records/reminder';
import { findInstant, listDays, matchesSchedule, shiftDate } from '../support/naiveCalendar';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** The stored records at one instant. */
export interface Observation {
  now: number;
  reminders: Readonly<Record<string, Reminder>>;
  /** By occurrence ID. */
  rows: Map<string, HistoryRow>;
}

export interface ExpectedOccurrence {
  id: string;
  reminder: Reminder;
  date: string;
  dueAt: number;
  missAt: number;
  movedAt?: number;
  open?: OpenOccurrence;
}

export interface ExpectedAlert {
  occurrenceId: string;
  fireAt: number;
  isRepeat: boolean;
}

interface ExpectedSlot {
  date: string;
  time: string;
  movedAt?: number;
}

function toUtcDate(instant: number): string {
  return new Date(instant).toISOString().slice(0, 10);
}

function listRuleTimes(reminder: Reminder, date: string): string[] {
  const { renewal, purchase, times } = reminder;
  const warrantyTimes = purchase?.warrantyEnd === shiftDate(date, 30) ? times.slice(0, 1) : [];
  // The simulation gives notice periods in days only.
  return matchesSchedule(reminder, shiftDate(date, renewal?.noticePeriod?.amount ?? 0)) ? times : warrantyTimes;
}

function listSlotsOn(reminder: Reminder, date: string): ExpectedSlot[] {
  const { pause, endedAt, excludedDates = [], addedSlots = [] } = reminder;
  if (endedAt !== undefined || (pause && date < (pause.untilDate ?? '9999'))) return [];
  const ruleSlots = (excludedDates.includes(date) ? [] : listRuleTimes(reminder, date))
    .filter((time) => !addedSlots.some(({ movedFrom }) => movedFrom?.date === date && movedFrom.time === time))
    .map((time) => ({ date, time }));
  return [...ruleSlots, ...addedSlots.filter((slot) => slot.date === date)];
}

function listReminderOccurrences(reminder: Reminder, now: number, throughInstant: number): ExpectedOccurrence[] {
  const trackingStart = Math.max(reminder.activeFrom, reminder.missedRecordedThrough);
  const findDueAt = ({ date, time }: ExpectedSlot) => findInstant(date, time, reminder.timezone);
  const pinnedSlots = reminder.openOccurrences
    .filter(({ missAt }) => missAt !== undefined)
    .map((open) => reminder.addedSlots?.find(({ date, time }) => date === open.date && time === open.time) ?? open);
  const trackedSlots = listDays(
    toUtcDate(Math.max(trackingStart, now - 3 * DAY_MS) - DAY_MS),
    toUtcDate(throughInstant + DAY_MS),
  )
    .flatMap((date) => listSlotsOn(reminder, date))
    .filter((slot) => findDueAt(slot) > trackingStart);

  return [...trackedSlots, ...pinnedSlots].map((slot: ExpectedSlot) => {
    const open = reminder.openOccurrences.find(({ date, time }) => date === slot.date && time === slot.time);
    const dueAt = findDueAt(slot);
    const missAt = Math.max(dueAt + DAY_MS, open?.missAt ?? 0);
    const id = `${reminder.id}@${slot.date}T${slot.time}`;
    return { id, reminder, date: slot.date, dueAt, missAt, movedAt: slot.movedAt, open };
  });
}

/** Returns, by ID, the unfinished occurrences that fall due up to `throughInstant`, and some later ones. */
export function findUnfinished(
  { now, reminders, rows }: Observation,
  throughInstant: number,
): Map<string, ExpectedOccurrence> {
  const occurrences = Object.values(reminders).flatMap((reminder) =>
    listReminderOccurrences(reminder, now, throughInstant),
  );
  return new Map(occurrences.filter(({ id }) => !rows.has(id)).map((occurrence) => [occurrence.id, occurrence]));
}

export function listExpectedAlerts({
  id,
  reminder,
  dueAt,
  missAt,
  movedAt = 0,
  open,
}: ExpectedOccurrence): ExpectedAlert[] {
  const offsetTimes = reminder.alertOffsetsMin.map((offsetMin) => dueAt - offsetMin * MINUTE_MS);
  const isSavedTooLate = offsetTimes.length > 0 && Math.max(...offsetTimes) <= Math.max(reminder.activeFrom, movedAt);
  const firstTimes = [...(isSavedTooLate ? [dueAt] : offsetTimes), ...(open?.snoozedUntil ? [open.snoozedUntil] : [])];
  const { count = 0, intervalMin = 0 } = reminder.alertRepeat ?? {};
  const repeatTimes = Array.from(
    { length: count },
    (_, index) => Math.max(...firstTimes) + (index + 1) * intervalMin * MINUTE_MS,
  );
  return [
    ...[...new Set(firstTimes)].map((fireAt) => ({ occurrenceId: id, fireAt, isRepeat: false })),
    ...repeatTimes.filter((fireAt) => fireAt < missAt).map((fireAt) => ({ occurrenceId: id, fireAt, isRepeat: true })),
  ];
}
