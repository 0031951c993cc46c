import type { ReminderDraft } from '../records/reminder';
import type { ParsedPhrase } from './parsePhrase';

/** Returns the fields that `phrase` states, for `createDraft` to complete. */
export function toDraftFields({ ranges, startDate, ...fields }: ParsedPhrase): Partial<ReminderDraft> {
  return { ...fields, startDate: startDate ?? undefined };
}
