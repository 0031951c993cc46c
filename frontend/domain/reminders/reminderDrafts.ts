import { MAX_ALERT_OFFSET_MIN } from '../../constants/limits';
import { DRAFT_FIELDS, type Reminder, type ReminderDraft, type ReminderType } from '../records/reminder';
import { HOUR_MS } from '../time/dates';
import { toLocalDate, toLocalDateTime, type LocalDateTime } from '../time/timeZones';

export const DEFAULT_TIME = '09:00';

export function getDefaultAlertOffsets(type: ReminderType): number[] {
  return type === 'renewal' ? [0, MAX_ALERT_OFFSET_MIN] : [0];
}

/** Returns 09:00 on `startDate`, or the next full hour when that is today and has passed. */
function getDefaultStart(startDate: string | undefined, now: number, timeZone: string): LocalDateTime {
  const current = toLocalDateTime(now, timeZone);
  const date = startDate ?? current.date;
  if (date !== current.date || current.time < DEFAULT_TIME) return { date, time: DEFAULT_TIME };
  const nextHour = toLocalDateTime(now + HOUR_MS, timeZone);
  return { date: nextHour.date, time: `${nextHour.time.slice(0, 2)}:00` };
}

/** Completes `fields` with the defaults of a new reminder. An undefined field or empty `times` takes the default. */
export function createDraft(fields: Partial<ReminderDraft>, now: number, timeZone: string): ReminderDraft {
  const type = fields.type ?? 'standard';
  const defaultStart = getDefaultStart(fields.startDate, now, timeZone);
  const times = fields.times?.length ? fields.times : undefined;
  return {
    ...fields,
    title: fields.title ?? '',
    type,
    startDate: fields.startDate ?? (times ? toLocalDate(now, timeZone) : defaultStart.date),
    // At 23:00 or later, today has no full hour left.
    times: times ?? [fields.startDate && fields.startDate !== defaultStart.date ? '23:59' : defaultStart.time],
    recurrence: fields.recurrence ?? 'none',
    interval: fields.interval ?? 1,
    timezone: fields.timezone ?? timeZone,
    timezoneMode: fields.timezoneMode ?? 'device',
    alertOffsetsMin: fields.alertOffsetsMin ?? getDefaultAlertOffsets(type),
    checklist: fields.checklist ?? [],
  };
}

/** Returns exactly the editable fields of `source`; absent ones are present as undefined. */
export function toDraft(source: Reminder | ReminderDraft): ReminderDraft {
  return Object.fromEntries(DRAFT_FIELDS.map((field) => [field, source[field]])) as ReminderDraft;
}

/** Sorts the lists of `draft` and drops the fields that its type and recurrence do not use. */
export function normalizeDraft(draft: ReminderDraft): ReminderDraft {
  const { type, recurrence } = draft;
  return {
    ...toDraft(draft),
    title: draft.title.trim(),
    times: [...draft.times].sort(),
    interval: recurrence === 'none' ? 1 : draft.interval,
    endDate: recurrence === 'none' ? undefined : draft.endDate,
    weekdays: recurrence === 'weekly' && draft.weekdays ? [...draft.weekdays].sort() : undefined,
    monthlyRule: recurrence === 'monthly' ? draft.monthlyRule : undefined,
    alertOffsetsMin: [...draft.alertOffsetsMin].sort((first, second) => first - second),
    alertRepeat: draft.alertOffsetsMin.length > 0 ? draft.alertRepeat : undefined,
    health: type === 'health' ? draft.health : undefined,
    renewal: type === 'renewal' ? draft.renewal : undefined,
    purchase: type === 'purchase' ? draft.purchase : undefined,
  };
}
