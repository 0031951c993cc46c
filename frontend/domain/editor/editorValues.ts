import { toMoneyInput, type MoneyInput } from '../money/moneyInput';
import type { ChecklistItem } from '../records/checklist';
import type { Money } from '../records/fields';
import type { NoticePeriod, ReminderDraft, ReminderType } from '../records/reminder';
import type { Schedule } from '../records/schedule';
import { normalizeDraft } from '../reminders/reminderDrafts';

export interface ScheduleValues extends Schedule, Pick<ReminderDraft, 'timezoneMode'> {
  /** True while `startDate` is the default of a new reminder, which other choices may then move. */
  hasDefaultDate?: boolean;
}

export type AlertValues = Pick<ReminderDraft, 'alertOffsetsMin' | 'alertRepeat'>;

/**
 * The Editor's form. It holds the fields of every type and recurrence, so that switching back restores what was
 * entered. An absent top-level value is null, because react-hook-form replaces undefined with the default value.
 */
export interface EditorValues {
  title: string;
  type: ReminderType;
  categoryId: string | null;
  schedule: ScheduleValues;
  alerts: AlertValues;
  notes: string;
  checklist: ChecklistItem[];
  doseLabel: string;
  instructions: string;
  noticePeriod: NoticePeriod | null;
  price: MoneyInput;
  store: string;
  purchaseDate: string | null;
  warrantyEnd: string | null;
}

export type DetailGroup = 'health' | 'renewal' | 'purchase' | 'price';

export function toEditorValues(draft: ReminderDraft, defaultCurrency: string, locale: string): EditorValues {
  const { startDate, times, recurrence, interval, endDate, weekdays, monthlyRule, timezone, timezoneMode } = draft;
  const { health, renewal, purchase } = draft;
  return {
    title: draft.title,
    type: draft.type,
    categoryId: draft.categoryId ?? null,
    schedule: { startDate, times, recurrence, interval, endDate, weekdays, monthlyRule, timezone, timezoneMode },
    alerts: { alertOffsetsMin: draft.alertOffsetsMin, alertRepeat: draft.alertRepeat },
    notes: draft.notes ?? '',
    checklist: draft.checklist,
    doseLabel: health?.doseLabel ?? '',
    instructions: health?.instructions ?? '',
    noticePeriod: renewal?.noticePeriod ?? null,
    price: toMoneyInput(renewal?.price ?? purchase?.price, defaultCurrency, locale),
    store: purchase?.store ?? '',
    purchaseDate: purchase?.purchaseDate ?? null,
    warrantyEnd: purchase?.warrantyEnd ?? null,
  };
}

export function hasPriceField(type: ReminderType): boolean {
  return type === 'renewal' || type === 'purchase';
}

/** Returns the times that are saved: all of them for a daily schedule, otherwise the first. */
export function getActiveTimes({ recurrence, times }: Schedule): string[] {
  return recurrence === 'daily' ? times : times.slice(0, 1);
}

function toOptionalText(text: string): string | undefined {
  return text.trim() || undefined;
}

function omitIfEmpty<Details extends object>(details: Details): Details | undefined {
  return Object.values(details).some((value) => value !== undefined) ? details : undefined;
}

/** Returns the normalized, unvalidated draft of `values`. `price` is the parsed `values.price`. */
export function toReminderDraft(values: EditorValues, price?: Money): ReminderDraft {
  return normalizeDraft({
    ...values.schedule,
    ...values.alerts,
    times: getActiveTimes(values.schedule),
    title: values.title,
    type: values.type,
    categoryId: values.categoryId ?? undefined,
    notes: toOptionalText(values.notes),
    checklist: values.checklist,
    health: omitIfEmpty({
      doseLabel: toOptionalText(values.doseLabel),
      instructions: toOptionalText(values.instructions),
    }),
    renewal: omitIfEmpty({ noticePeriod: values.noticePeriod ?? undefined, price }),
    purchase: omitIfEmpty({
      store: toOptionalText(values.store),
      price,
      purchaseDate: values.purchaseDate ?? undefined,
      warrantyEnd: values.warrantyEnd ?? undefined,
    }),
  });
}

/** Lists the groups of fields that hold a value which `values.type` does not save. */
export function listDroppedDetails(values: EditorValues): DetailGroup[] {
  const { type, doseLabel, instructions, noticePeriod, store, purchaseDate, warrantyEnd, price } = values;
  const groups: DetailGroup[] = [];
  if (type !== 'health' && (doseLabel.trim() || instructions.trim())) groups.push('health');
  if (type !== 'renewal' && noticePeriod) groups.push('renewal');
  if (type !== 'purchase' && (store.trim() || purchaseDate || warrantyEnd)) groups.push('purchase');
  if (!hasPriceField(type) && price.text.trim()) groups.push('price');
  return groups;
}
