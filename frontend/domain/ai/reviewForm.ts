import { z } from 'zod';

import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';
import { getCurrencyDigits } from '../money/currencies';
import { createOptionalMoneyInputSchema, type MoneyInput } from '../money/moneyInput';
import { getDecimalSeparator } from '../money/parseAmount';
import { createTextSchema, dateSchema, timeSchema, type Money } from '../records/fields';
import type { ReminderDraft } from '../records/reminder';
import { RECURRENCES, type Recurrence } from '../records/schedule';
import { PROPOSAL_TYPES, type DocumentProposal } from './proposals';

export interface ReviewValues {
  title: string;
  type: (typeof PROPOSAL_TYPES)[number];
  date: string | null;
  time: string | null;
  recurrence: Recurrence;
  price: MoneyInput;
  notes: string;
}

export type ValidReview = Omit<ReviewValues, 'date' | 'price'> & { date: string; price?: Money };

interface ReviewedReminder {
  draft: Partial<ReminderDraft>;
  offeredPrice?: Money;
}

/** The date is required: the Editor's default, today, would be mistaken for the document's date. */
export function createReviewSchema(locale: string): z.ZodType<ValidReview, ReviewValues> {
  return z.object({
    title: createTextSchema(MAX_TITLE_LENGTH),
    type: z.enum(PROPOSAL_TYPES),
    date: z.string().nullable().pipe(dateSchema),
    time: timeSchema.nullable(),
    recurrence: z.enum(RECURRENCES),
    price: createOptionalMoneyInputSchema(locale),
    notes: z.string().trim().max(MAX_NOTES_LENGTH),
  });
}

/** Never rounds: an `amount` with more decimals than `currency` has keeps them, and the form refuses it. */
function toAmountText(amount: string, currency: string, locale: string): string {
  const [units = '', decimals = ''] = amount.split('.');
  const significantDecimals = decimals.replace(/0+$/, '');
  const digitCount = getCurrencyDigits(currency);
  // Three decimals of a currency that has none would be read as a group of thousands; four cannot be.
  const fraction = significantDecimals.padEnd(significantDecimals.length > digitCount ? 4 : digitCount, '0');
  return fraction ? `${units}${getDecimalSeparator(locale)}${fraction}` : units;
}

/** A purchase happens once, so one that recurs, such as the receipt of a subscription, is a bill. */
function getReviewType({ type, recurrence }: DocumentProposal): ReviewValues['type'] {
  const isRecurring = recurrence !== null && recurrence !== 'none';
  return type === null || (type === 'purchase' && isRecurring) ? 'standard' : type;
}

export function toReviewValues(proposal: DocumentProposal, defaultCurrency: string, locale: string): ReviewValues {
  const currency = proposal.currency ?? defaultCurrency;
  return {
    title: proposal.title ?? '',
    type: getReviewType(proposal),
    date: dateSchema.safeParse(proposal.date).data ?? null,
    time: proposal.time,
    recurrence: proposal.recurrence ?? 'none',
    price: { text: proposal.amount === null ? '' : toAmountText(proposal.amount, currency, locale), currency },
    notes: proposal.notes ?? '',
  };
}

/** `offeredPrice` is set for every type, because the user can still change the type in the Editor. */
export function toReviewedReminder({
  title,
  type,
  date,
  time,
  recurrence,
  price,
  notes,
}: ValidReview): ReviewedReminder {
  const draft = { title, type, startDate: date, times: time ? [time] : [], recurrence, notes: notes || undefined };
  switch (type) {
    case 'standard':
      return { draft, offeredPrice: price };
    case 'renewal':
      return { draft: { ...draft, renewal: price && { price } }, offeredPrice: price };
    case 'purchase':
      return { draft: { ...draft, recurrence: 'none', purchase: { warrantyEnd: date, price } }, offeredPrice: price };
  }
}
