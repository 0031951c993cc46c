import { rescheduleLinkedExpense } from '../domain/expenses/linkedSchedules';
import type { ZoneAnswer } from '../domain/radar/listZoneSchedules';
import type { ReminderDraft } from '../domain/records/reminder';
import { addLink, type ReminderLink } from '../domain/reminders/reminderLinks';
import { createReminder, editReminder } from '../domain/reminders/saveReminder';
import { endSeries, pauseSeries, resumeSeries } from '../domain/reminders/suspendSeries';
import { listRemindersAwaitingZoneAnswer, moveToTimeZone } from '../domain/reminders/timeZoneChange';
import type { AppStore } from './AppStore';
import { applyClockRules, commitRule } from './clockActions';
import { commit } from './commit';
import { applyRule, pickReminders, toRule } from './reminderChanges';

/** Returns the new reminder's ID, or null when the write failed. */
export function addReminder(store: AppStore, draft: ReminderDraft, link?: ReminderLink): string | null {
  const id = store.services.device.createUuid();
  const isStored = commit(store, (state) => ({
    data: {
      reminders: { ...state.data.reminders, [id]: createReminder(id, draft, state) },
      ...(link && addLink(state.data, link, id)),
    },
  }));
  return isStored ? id : null;
}

/** A linked expense follows the new schedule in the same write. */
export function updateReminder(store: AppStore, reminderId: string, draft: ReminderDraft): boolean {
  const rule = toRule((reminder, context) => editReminder(reminder, draft, context));
  return (
    applyClockRules(store, [reminderId]) &&
    commit(store, (state) => {
      const change = applyRule(state, pickReminders(state, [reminderId]), rule);
      const expenses = rescheduleLinkedExpense(state.data, reminderId, draft);
      return change && { ...change, data: { ...change.data, expenses } };
    })
  );
}

/** `untilDate` is the first day with occurrences again; without it the pause lasts until `resumeReminder`. */
export function pauseReminder(store: AppStore, reminderId: string, untilDate?: string): boolean {
  return commitRule(
    store,
    [reminderId],
    toRule((reminder, context) => pauseSeries(reminder, untilDate, context)),
  );
}

export function endReminder(store: AppStore, reminderId: string): boolean {
  return commitRule(store, [reminderId], toRule(endSeries));
}

/** Resumes a paused or ended series. */
export function resumeReminder(store: AppStore, reminderId: string): boolean {
  return commitRule(store, [reminderId], toRule(resumeSeries));
}

/** Answers the time zone prompt for every health reminder that it lists. */
export function answerTimeZonePrompt(store: AppStore, answer: ZoneAnswer): boolean {
  const state = store.getState();
  const reminderIds = listRemindersAwaitingZoneAnswer(state.data.reminders, state).map(({ id }) => id);
  return commitRule(
    store,
    reminderIds,
    toRule((reminder, context) =>
      answer === 'followDevice'
        ? moveToTimeZone(reminder, context.timeZone, context)
        : { ...reminder, declinedTimeZone: context.timeZone },
    ),
  );
}
