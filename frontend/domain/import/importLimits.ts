export const MAX_IMPORT_SIZE_MB = 20;
export const MAX_IMPORT_SIZE_BYTES = MAX_IMPORT_SIZE_MB * 1024 * 1024;
export const MAX_IMPORT_ENTRY_COUNT = 10_000;
/** An entry that needs more reminders than this is not importable. */
export const MAX_REMINDERS_PER_ENTRY = 24;
/** How far ahead the dates of a rule without an equivalent schedule are stored one by one. */
export const LISTED_DATES_MONTH_COUNT = 60;
