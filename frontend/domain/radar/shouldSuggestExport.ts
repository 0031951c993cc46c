import { hasUserRecords, type AppData } from '../records/appData';
import type { LocalState } from '../records/localState';
import { DAY_MS } from '../time/dates';

const EXPORT_INTERVAL_MS = 30 * DAY_MS;

/** The 30 days count from the last export or dismissal, or before either from the creation of the oldest reminder. */
export function shouldSuggestExport(data: AppData, local: LocalState, now: number): boolean {
  const isOld = (instant: number): boolean => now - instant >= EXPORT_INTERVAL_MS;
  const { lastExportAt = -Infinity, exportSuggestionDismissedAt = -Infinity } = local;
  if (!isOld(Math.max(lastExportAt, exportSuggestionDismissedAt))) return false;
  const reminders = Object.values(data.reminders);
  return reminders.length > 0 ? reminders.some(({ createdAt }) => isOld(createdAt)) : hasUserRecords(data);
}
