import { createHistoryRow } from '../../domain/occurrences/finishedOccurrences';
import { listPendingThrough } from '../../domain/occurrences/listPendingOccurrences';
import type { OccurrenceContext } from '../../domain/occurrences/Occurrence';
import { isPremiumActive } from '../../domain/premium/entitlement';
import type { Category } from '../../domain/records/category';
import type { FinishedState, HistoryRow } from '../../domain/records/historyRow';
import { indexById } from '../../domain/records/recordLists';
import type { Reminder } from '../../domain/records/reminder';
import type { Language } from '../../domain/records/settings';
import { createDraft } from '../../domain/reminders/reminderDrafts';
import { createReminder } from '../../domain/reminders/saveReminder';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/dates';
import { toLocalDate } from '../../domain/time/timeZones';
import type { AppStore } from '../../store/AppStore';
import { refreshClock } from '../../store/clockActions';
import { commit } from '../../store/commit';
import { completeOnboarding, updateSettings } from '../../store/settingsActions';
import { createSamplePremiumRecords } from './samplePremiumRecords';
import {
  CATEGORY_INDEXES,
  createTextSelector,
  listPremiumSampleReminders,
  listSampleReminders,
} from './sampleReminders';

const HISTORY_DAY_COUNT = 40;

function pickPastState(reminder: Reminder, index: number): FinishedState {
  if (reminder.recurrence !== 'daily') return 'done';
  if (index % 17 === 5) return 'missed';
  return index % 13 === 9 ? 'skipped' : 'done';
}

/** Finishes what fell due over an hour ago, except the latest occurrence when `leavesLatestOverdue`. */
function createPastRows(reminder: Reminder, leavesLatestOverdue: boolean, context: OccurrenceContext): HistoryRow[] {
  const past = listPendingThrough(reminder, context.now - HOUR_MS, context);
  return (leavesLatestOverdue ? past.slice(0, -1) : past).map((occurrence, index) => {
    const isRecent = context.now - occurrence.dueAt < DAY_MS;
    const state = isRecent ? 'done' : pickPastState(reminder, index + reminder.title.length);
    const actedAt = state === 'missed' ? undefined : occurrence.dueAt + ((index % 7) + 2) * MINUTE_MS;
    return createHistoryRow(reminder, occurrence, state, actedAt);
  });
}

/** Adds a household's records, relative to the clock, to a loaded store. Premium records need an entitlement. */
export function loadSampleData(store: AppStore, { language }: { language: Language }): void {
  updateSettings(store, { language, showsHealthDetailsInAlerts: true });
  completeOnboarding(store);
  commit(store, (state) => {
    const { data, local, now, timeZone } = state;
    const createId = (): string => store.services.device.createUuid();
    const selectText = createTextSelector(language);
    const today = toLocalDate(now, timeZone);
    const hasPremium = isPremiumActive(local.entitlement, now);
    const car: Category = { id: createId(), name: selectText('Car', 'Voiture', 'Coche'), color: 'rust', icon: 'car' };
    const categories = [...data.categories, car];
    const creationContext = { ...state, now: now - HISTORY_DAY_COUNT * DAY_MS };

    const samples = [
      ...listSampleReminders(today, selectText),
      ...(hasPremium ? listPremiumSampleReminders(today, selectText) : []),
    ];
    const reminderIdsByKey: Record<string, string> = {};
    const reminders = samples.map(({ key, category, checklistTexts = [], ...fields }) => {
      const checklist = checklistTexts.map((itemText) => ({ id: createId(), text: itemText, done: false }));
      const categoryId = categories[CATEGORY_INDEXES[category]]?.id;
      reminderIdsByKey[key] = createId();
      return createReminder(
        reminderIdsByKey[key],
        createDraft({ ...fields, categoryId, checklist }, now, timeZone),
        creationContext,
      );
    });

    return {
      data: {
        categories,
        reminders: { ...data.reminders, ...indexById(reminders) },
        ...(hasPremium && createSamplePremiumRecords({ today, selectText, createId, reminderIdsByKey })),
      },
      local: { lastExportAt: now - 12 * DAY_MS },
      savedRows: reminders.flatMap((reminder) =>
        createPastRows(reminder, reminder.id === reminderIdsByKey.canteen, state),
      ),
    };
  });
  refreshClock(store);
}
