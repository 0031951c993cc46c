import { MIN_DATE } from '../../constants/limits';
import { getLastDayToCancel, listRuleSlots } from '../occurrences/listSlots';
import type { OccurrenceContext, Slot } from '../occurrences/Occurrence';
import type { Reminder, ReminderDraft } from '../records/reminder';
import { listScheduleDates } from '../recurrence/listScheduleDates';
import { searchForward } from '../recurrence/searchForward';
import { listUpcomingDates } from '../reminders/listUpcomingDates';
import { editReminder, listDatesKeepingTimes } from '../reminders/saveReminder';
import { isSameDateTime, toLocalDate } from '../time/timeZones';

const PREVIEW_DATE_COUNT = 3;

export type ScheduleNotice =
  | { type: 'pastOneOff' | 'noFutureDate' | 'paused' | 'ended' | 'noAlert' | 'timesFromTomorrow' }
  | { type: 'keptTimes'; dates: string[] }
  | { type: 'cancellationPassed'; renewalDate: string; deadline: string };

export interface SchedulePreview {
  /** The first slot of each of the next dates. */
  nextSlots: Slot[];
  notices: ScheduleNotice[];
}

/** Returns the first renewal from `today` on, with its last day to cancel, which may have passed. */
export function findNextRenewal(
  draft: ReminderDraft,
  today: string,
): { renewalDate: string; deadline: string } | undefined {
  const noticePeriod = draft.renewal?.noticePeriod;
  if (!noticePeriod) return undefined;
  const [renewalDate] = searchForward(today, 1, (range) => listScheduleDates(draft, range));
  return renewalDate ? { renewalDate, deadline: getLastDayToCancel(renewalDate, noticePeriod) } : undefined;
}

/** Tells whether saving the one-off `draft` adds an occurrence in the past that `reminder` did not have. */
function addsPastOneOff(draft: ReminderDraft, reminder: Reminder | undefined, now: number): boolean {
  if (draft.recurrence !== 'none') return false;
  const range = { fromDate: MIN_DATE, toDate: toLocalDate(now, draft.timezone) };
  const pastSlot = listRuleSlots(draft, range).find((slot) => slot.dueAt <= now && !slot.isWarranty);
  const previousSlots = reminder?.recurrence === 'none' ? listRuleSlots(reminder, range) : [];
  return pastSlot !== undefined && !previousSlots.some((slot) => isSameDateTime(slot, pastSlot));
}

/** Describes what saving the normalized `draft` would schedule. `reminder` is the one being edited, if any. */
export function previewSchedule(
  draft: ReminderDraft,
  reminder: Reminder | undefined,
  context: OccurrenceContext,
): SchedulePreview {
  const today = toLocalDate(context.now, draft.timezone);
  const edited = reminder && editReminder(reminder, draft, context);
  const nextSlots = listUpcomingDates(edited ?? draft, PREVIEW_DATE_COUNT, context);
  const nextRenewal = findNextRenewal(draft, today);
  const notices: ScheduleNotice[] = [];

  if (edited?.endedAt !== undefined) notices.push({ type: 'ended' });
  else if (edited?.pause) notices.push({ type: 'paused' });
  else if (nextRenewal && nextRenewal.deadline < today) notices.push({ type: 'cancellationPassed', ...nextRenewal });
  else if (addsPastOneOff(draft, reminder, context.now)) notices.push({ type: 'pastOneOff' });
  else if (nextSlots.length === 0) notices.push({ type: 'noFutureDate' });

  const keptDates = reminder ? listDatesKeepingTimes(reminder, draft, context) : [];
  if (keptDates.some((date) => date > today)) notices.push({ type: 'keptTimes', dates: keptDates });
  else if (keptDates.length > 0) notices.push({ type: 'timesFromTomorrow' });

  if (draft.alertOffsetsMin.length === 0) notices.push({ type: 'noAlert' });
  return { nextSlots, notices };
}
