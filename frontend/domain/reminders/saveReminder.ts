import { MIN_DATE } from '../../constants/limits';
import { listReminderRowsFrom } from '../history/reminderHistory';
import { keepsMissedOnRadar } from '../occurrences/finishedOccurrences';
import { listRuleSlots, listUnsuspendedSlots, toSingleDayRange } from '../occurrences/listSlots';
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
 * Lists the dates, from today on, that keep their present times when `draft` changes the times: those with a done or
 * skipped occurrence, so that a dose is never asked for twice.
 */
export function listDatesKeepingTimes(reminder: Reminder, draft: ReminderDraft, context: OccurrenceContext): string[] {
  const hasSameTimes = [...draft.times].sort().join() === reminder.times.join();
  if (hasSameTimes || draft.recurrence === 'none') return [];
  const rows = listReminderRowsFrom(context.history, reminder.id, toLocalDate(context.now, reminder.timezone));
  const dates = new Set(rows.filter((row) => row.state !== 'missed').map((row) => row.date));
  return [...dates].filter((date) => listRuleSlots(draft, toSingleDayRange(date)).length > 0);
}

/** Returns the exclusions and added slots of `previous` that still make sense under the schedule of `draft`. */
function carryExceptions(previous: Reminder, draft: ReminderDraft, context: OccurrenceContext): Partial<Reminder> {
  if (draft.recurrence === 'none') return { excludedDates: undefined, addedSlots: undefined };

  const keptDates = listDatesKeepingTimes(previous, draft, context);
  const isStillValid = ({ date, movedFrom }: AddedSlot): boolean => {
    if (!movedFrom) return date <= (draft.endDate ?? date);
    const isPostponed = toInstant(movedFrom, previous.timezone) <= context.now;
    return isPostponed || keptDates.includes(movedFrom.date) || hasRuleSlot(draft, movedFrom);
  };
  const keptSlots = keptDates
    .flatMap((date) => listUnsuspendedSlots(previous, toSingleDayRange(date)))
    .map(({ dueAt, ...slot }) => slot);
  const otherSlots = (previous.addedSlots ?? []).filter((slot) => !keptDates.includes(slot.date) && isStillValid(slot));
  const addedSlots = [...otherSlots, ...keptSlots];
  const excludedDates = [...new Set([...(previous.excludedDates ?? []), ...keptDates])];
  return {
    excludedDates: excludedDates.length > 0 ? excludedDates : undefined,
    addedSlots: addedSlots.length > 0 ? addedSlots : undefined,
  };
}

function staysDueAfterEdit(next: Reminder, occurrence: Occurrence, now: number): boolean {
  const sameDaySlots = listUnsuspendedSlots(next, toSingleDayRange(occurrence.date));
  if (sameDaySlots.some((slot) => slot.time === occurrence.time)) return true;
  // An unpaid bill of a series stays, unless the edit only postpones it to later that day.
  return next.recurrence !== 'none' && keepsMissedOnRadar(next) && !sameDaySlots.some((slot) => slot.dueAt > now);
}

/** Applies `draft` to `reminder`. History is untouched, and a new schedule adds no occurrence in the past. */
export function editReminder(reminder: Reminder, draft: ReminderDraft, context: OccurrenceContext): Reminder {
  const fields = normalizeDraft(draft);
  const previous = moveToTimeZone(reminder, fields.timezone, context);
  const edited = { ...previous, ...fields, updatedAt: context.now };
  if (serializeSchedule(previous) === serializeSchedule(fields)) return edited;

  const next = { ...edited, ...carryExceptions(previous, fields, context), endedAt: undefined };
  if (previous.recurrence === 'none') {
    // Giving a missed one-off reminder a new date resolves the miss.
    next.unresolvedMissedIds = next.unresolvedMissedIds.filter((id) => hasRuleSlot(next, parseOccurrenceId(id)));
  }
  const rebased = rebaseSchedule(previous, next, context, (due) => staysDueAfterEdit(next, due, context.now));
  return pinPastOneOff(rebased, context);
}
