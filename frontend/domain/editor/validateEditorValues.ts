import type { z } from 'zod';

import { createOptionalMoneyInputSchema } from '../money/moneyInput';
import { reminderDraftSchema, type ReminderDraft } from '../records/reminder';
import { hasPriceField, toReminderDraft, type EditorValues } from './editorValues';

/** The fields that can be invalid, in display order. */
export const VALIDATED_FIELDS = [
  'title',
  'schedule',
  'doseLabel',
  'instructions',
  'store',
  'price',
  'warrantyEnd',
  'checklist',
  'notes',
] as const;

export type ValidatedField = (typeof VALIDATED_FIELDS)[number];

export type ValidationResult =
  | { status: 'valid'; draft: ReminderDraft }
  /** `invalidFields` is in display order. */
  | { status: 'invalid'; invalidFields: ValidatedField[] };

function getIssueField({ path }: z.core.$ZodIssue): ValidatedField {
  return VALIDATED_FIELDS.find((field) => path.includes(field)) ?? 'schedule';
}

/** Checks `values` against the reminder schema. Fields that the type does not use are never invalid. */
export function validateEditorValues(values: EditorValues, locale: string): ValidationResult {
  const price = createOptionalMoneyInputSchema(locale).safeParse(values.price);
  const draft = toReminderDraft(values, price.data);
  const issues = reminderDraftSchema.safeParse(draft).error?.issues ?? [];
  const invalidFields = new Set(issues.map(getIssueField));

  if (hasPriceField(values.type) && !price.success) invalidFields.add('price');
  const { purchaseDate, warrantyEnd } = draft.purchase ?? {};
  if (purchaseDate && warrantyEnd && warrantyEnd < purchaseDate) invalidFields.add('warrantyEnd');

  if (invalidFields.size === 0) return { status: 'valid', draft };
  return { status: 'invalid', invalidFields: VALIDATED_FIELDS.filter((field) => invalidFields.has(field)) };
}
