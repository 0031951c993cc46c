import { z } from 'zod';

import { MAX_AMOUNT, MAX_DATE, MIN_DATE } from '../../constants/limits';
import { getCurrencyDigits } from '../money/currencies';
import { isValidTimeZone } from '../time/timeZones';

// A refinement's message is a stable code, which forms translate.

export const idSchema = z.guid();

/** Epoch milliseconds. */
export const instantSchema = z.int().min(Date.UTC(1899, 0)).max(Date.UTC(2201, 0));

export const dateSchema = z.iso.date().refine((date) => date >= MIN_DATE && date <= MAX_DATE, 'dateOutOfRange');

export const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export const timeSchema = z.string().regex(TIME_PATTERN);

export const timeZoneSchema = z.string().max(64).refine(isValidTimeZone, 'unknownTimeZone');

export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

/** `amount` is in the minor unit of `currency`. */
export const moneySchema = z
  .strictObject({ amount: z.int().positive(), currency: currencySchema })
  .refine(({ amount, currency }) => amount <= MAX_AMOUNT * 10 ** getCurrencyDigits(currency), {
    path: ['amount'],
    error: 'amountTooLarge',
  });

export type Money = z.infer<typeof moneySchema>;

/** Trimmed, non-empty text. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength);
}

export function hasUniqueValues(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

export function hasUniqueIds(records: readonly { id: string }[]): boolean {
  return hasUniqueValues(records.map((record) => record.id));
}
