import type { Category } from '../../domain/records/category';
import type { ChecklistItem } from '../../domain/records/checklist';
import type { Expense } from '../../domain/records/expense';
import type { HistoryRow } from '../../domain/records/historyRow';
import type { ReminderDraft } from '../../domain/records/reminder';
import { toInstant, toLocalDateTime, type LocalDateTime } from '../../domain/time/timeZones';

export const PARIS = 'Europe/Paris';
export const TORONTO = 'America/Toronto';
export const TOKYO = 'Asia/Tokyo';

/** A Wednesday. */
export const TODAY = '2027-03-10';

let idCount = 0;

/** Returns a new UUID; later ones sort after earlier ones. */
export function createTestId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

/** Reads `YYYY-MM-DD HH:mm`, or `HH:mm` on `TODAY`. */
export function parseDateTime(text: string): LocalDateTime {
  return { date: text.slice(0, -' HH:mm'.length) || TODAY, time: text.slice(-'HH:mm'.length) };
}

/** Converts the argument of `parseDateTime` to epoch milliseconds. */
export function parseInstant(text: string, timeZone = PARIS): number {
  return toInstant(parseDateTime(text), timeZone);
}

/** The inverse of `parseDateTime`: omits the date when it is `TODAY`. */
export function formatDateTime({ date, time }: LocalDateTime): string {
  return date === TODAY ? time : `${date} ${time}`;
}

export function formatInstant(instant: number, timeZone = PARIS): string {
  return formatDateTime(toLocalDateTime(instant, timeZone));
}

/** Defaults to a one-off reminder at 09:00 on `TODAY` in Paris, with one alert at that time. */
export function buildDraft(fields: Partial<ReminderDraft> = {}): ReminderDraft {
  return {
    title: 'Water the plants',
    type: 'standard',
    startDate: TODAY,
    times: ['09:00'],
    recurrence: 'none',
    interval: 1,
    timezone: PARIS,
    timezoneMode: 'device',
    alertOffsetsMin: [0],
    checklist: [],
    ...fields,
  };
}

export function buildChecklist(...texts: string[]): ChecklistItem[] {
  return texts.map((text) => ({ id: createTestId(), text, done: false }));
}

/** Defaults to an occurrence at 09:00 on `TODAY` in Paris that was done on time. */
export function buildHistoryRow(fields: Partial<HistoryRow> & Pick<HistoryRow, 'reminderId'>): HistoryRow {
  const { date = TODAY, time = '09:00', state = 'done' } = fields;
  const dueAt = toInstant({ date, time }, PARIS);
  const actedAt = state === 'missed' ? undefined : dueAt;
  return { date, time, dueAt, state, actedAt, title: 'Water the plants', ...fields };
}

export function buildCategory(fields: Partial<Category> = {}): Category {
  return { id: createTestId(), name: 'Home', color: 'teal', icon: 'home-outline', ...fields };
}

export function buildExpense(fields: Partial<Expense> = {}): Expense {
  const price = { amount: 5_000, currency: 'EUR' };
  return { id: createTestId(), name: 'Internet', price, period: 'monthly', firstDueDate: TODAY, ...fields };
}
