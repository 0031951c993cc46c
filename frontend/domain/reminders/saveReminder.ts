import { MIN_DATE } from '../../constants/limits';
import { listReminderRowsFrom } from '../history/reminderHistory';
import { keepsMissedOnRadar } from '../occurrences/finishedOccurrences';
import { hasSlot, listRuleSlots, listSlots, listUnsuspendedSlots, toSingleDayRange } from '../occurrences/listSlots';
import { MISSED_AFTER_MS, type Occurrence, type OccurrenceContext } from '../occurrences/Occurrence';
import { createOccurrenceId, parseOccurrenceId } from '../occurrences/occurrenceIds';
import { pinOccurrence } from '../occurrences/openOccurrences';
import type { AddedSlot, Reminder, ReminderDraft } from '../records/reminder';
import { toInstant, toLocalDate, type LocalDateTime } from '../time/timeZones';
import { rebaseSchedule } from './rebaseSchedule';
import { normalizeDraft } from './reminderDrafts';
import { moveToTimeZone } from './timeZoneChange';

/** What an import adds to a draft. */
export type ImportedFields = Pick<Reminder, 'excludedDates' | 'addedSlots' | 'importKey'>;

/** A one-off reminder saved in the past shows as overdue for as long as one that has just fallen due. */
function pinPastOneOff(reminder: Reminder, { now, history }: OccurrenceContext): Reminder {
  if (reminder.recurrence !== 'none') return reminder;
  const range = { fromDate: MIN_DATE, toDate: toLocalDate(now, reminder.timezone) };
  const slot = listUnsuspendedSlots(reminder, range).find(({ dueAt, isWarranty }) => dueAt <= now && !isWarranty);
  if (!slot || history.getRow(createOccurrenceId(reminder.id, slot))) return reminder;
  return pinOccurrence(reminder, slot, now + MISSED_AFTER_MS);
}

export function createReminder(
  id: string,
  draft: ReminderDraft,
  context: OccurrenceContext,
  importedFields?: ImportedFields,
): Reminder {
  const { now } = context;
  const reminder = {
    id,
    ...normalizeDraft(draft),
    ...importedFields,
    createdAt: now,
    updatedAt: now,
    activeFrom: now,
    missedRecordedThrough: now - MISSED_AFTER_MS,
    openOccurrences: [],
    unresolvedMissedIds: [],
  };
  return pinPastOneOff(reminder, context);
}

function serializeSchedule(draft: ReminderDraft): string {
  const { startDate, times, recurrence, interval, endDate, weekdays, monthlyRule, renewal, purchase } = draft;
  const details = [renewal?.noticePeriod, purchase?.warrantyEnd];
  return JSON.stringify([startDate, times, recurrence, interval, endDate, weekdays, monthlyRule, details]);
}

function hasRuleSlot(draft: ReminderDraft, { date, time }: LocalDateTime): boolean {
  return listRuleSlots(draft, toSingleDayRange(date)).some((slot) => slot.time === time);
}

/**
 * Lists the dates, from today on and ascending, that keep their present times when `draft` changes the times: those
 * with a done, skipped or moved occurrence, so that a dose is never asked for twice.
 */
export function listDatesKeepingTimes(reminder: Reminder, draft: ReminderDraft, context: OccurrenceContext): string[] {
  const hasSameTimes = [...draft.times].sort().join() === reminder.times.join();
  if (hasSameTimes || draft.recurrence === 'none') return [];
  const today = toLocalDate(context.now, reminder.timezone);
  const handledRows = listReminderRowsFrom(context.history, reminder.id, today).filter((row) => row.state !== 'missed');
  const moveOrigins = (reminder.addedSlots ?? []).flatMap(({ movedFrom }) => movedFrom ?? []);
  const dates = new Set([...handledRows, ...moveOrigins].map(({ date }) => date));
  return [...dates].filter((date) => date >= today && listRuleSlots(draft, toSingleDayRange(date)).length > 0).sort();
}

/** Returns the pause, exclusions and added slots of `previous` that still make sense under the schedule of `draft`. */
function carryExceptions(previous: Reminder, draft: ReminderDraft, context: OccurrenceContext): Partial<Reminder> {
  if (draft.recurrence === 'none') return { pause: undefined, excludedDates: undefined, addedSlots: undefined };

  const keptDates = listDatesKeepingTimes(previous, draft, context);
  const excludedDates = [...new Set([...(previous.excludedDates ?? []), ...keptDates])];
  const isStillValid = ({ date, movedFrom }: AddedSlot): boolean => {
    if (!movedFrom) return date <= (draft.endDate ?? date);
    const isPostponed = toInstant(movedFrom, previous.timezone) <= context.now;
    return isPostponed || excludedDates.includes(movedFrom.date) || hasRuleSlot(draft, movedFrom);
  };
  // The edit restarts an ended series. When the new daily times apply from tomorrow, so does the restart.
  const restartsDailySeries = previous.endedAt !== undefined && draft.recurrence === 'daily';
  const today = toLocalDate(context.now, previous.timezone);
  const keptSlots = keptDates
    .filter((date) => !restartsDailySeries || date > today)
    .flatMap((date) => listUnsuspendedSlots(previous, toSingleDayRange(date)))
    .map(({ dueAt, ...slot }) => slot);
  const otherSlots = (previous.addedSlots ?? []).filter((slot) => !keptDates.includes(slot.date) && isStillValid(slot));
  const addedSlots = [...otherSlots, ...keptSlots];
  return {
    excludedDates: excludedDates.length > 0 ? excludedDates : undefined,
    addedSlots: addedSlots.length > 0 ? addedSlots : undefined,
  };
}

/** Tells whether `next` has a pending slot later on `date` that `previous` did not have. */
function addsUpcomingSlot(previous: Reminder, next: Reminder, date: string, context: OccurrenceContext): boolean {
  const range = toSingleDayRange(date);
  const previousTimes = listUnsuspendedSlots(previous, range).map(({ time }) => time);
  return listSlots(next, range).some(
    (slot) =>
      slot.dueAt > context.now &&
      !previousTimes.includes(slot.time) &&
      !context.history.getRow(createOccurrenceId(next.id, slot)),
  );
}

function staysDueAfterEdit(
  previous: Reminder,
  next: Reminder,
  occurrence: Occurrence,
  context: OccurrenceContext,
): boolean {
  const sameDaySlots = listUnsuspendedSlots(next, toSingleDayRange(occurrence.date));
  if (sameDaySlots.some((slot) => slot.time === occurrence.time)) return true;
  // A one-off's new date replaces only what the previous schedule yielded.
  if (next.recurrence === 'none') return !hasSlot(previous, occurrence);
  // An unpaid bill stays, unless the edit only postpones it to later that day.
  if (keepsMissedOnRadar(next)) return !addsUpcomingSlot(previous, next, occurrence.date, context);
  // A dose stays, unless today's new times replace it.
  return sameDaySlots.length === 0 || occurrence.date < toLocalDate(context.now, next.timezone);
}

/** Applies `draft` to `reminder`. History is untouched, and a new schedule adds no occurrence in the past. */
export function editReminder(reminder: Reminder, draft: ReminderDraft, context: OccurrenceContext): Reminder {
  const fields = normalizeDraft(draft);
  const previous = moveToTimeZone(reminder, fields.timezone, context);
  const edited = { ...previous, ...fields, updatedAt: context.now };
  if (serializeSchedule(previous) === serializeSchedule(fields)) {
    // Rebasing gives an alert at its due time to an occurrence whose new alerts are all in the past.
    const hasSameAlerts = previous.alertOffsetsMin.join() === fields.alertOffsetsMin.join();
    return hasSameAlerts ? edited : rebaseSchedule(previous, edited, context);
  }

  const next = { ...edited, ...carryExceptions(previous, fields, context), endedAt: undefined };
  if (previous.recurrence === 'none' && next.recurrence === 'none') {
    // Giving a missed one-off reminder a new date resolves the miss.
    const isRescheduled = (key: LocalDateTime): boolean => hasSlot(previous, key) && !hasRuleSlot(next, key);
    next.unresolvedMissedIds = next.unresolvedMissedIds.filter((id) => !isRescheduled(parseOccurrenceId(id)));
  }
  const rebased = rebaseSchedule(previous, next, context, (due) => staysDueAfterEdit(previous, next, due, context));
  return pinPastOneOff(rebased, context);
}
