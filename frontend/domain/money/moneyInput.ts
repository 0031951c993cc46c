import { z } from 'zod';

import { currencySchema, type Money } from '../records/fields';
import { getCurrencyDigits } from './currencies';
import { getDecimalSeparator, readAmount } from './parseAmount';

const moneyInputSchema = z.object({ text: z.string(), currency: currencySchema });

/** What the user has typed and chosen in a `MoneyField`. */
export type MoneyInput = z.infer<typeof moneyInputSchema>;

/** Returns the input that reads back as `money` in `locale`, or an empty one in `defaultCurrency`. */
export function toMoneyInput(money: Money | null | undefined, defaultCurrency: string, locale: string): MoneyInput {
  if (!money) return { text: '', currency: defaultCurrency };
  const digitCount = getCurrencyDigits(money.currency);
  const text = (money.amount / 10 ** digitCount).toFixed(digitCount).replace('.', getDecimalSeparator(locale));
  return { text, currency: money.currency };
}

function convertToMoney({ text, currency }: MoneyInput, locale: string, context: z.RefinementCtx): Money {
  const reading = readAmount(text, { currency, locale });
  if (reading.status === 'valid') return { amount: reading.amount, currency };
  context.addIssue({ code: 'custom', message: reading.error });
  return z.NEVER;
}

export function createMoneyInputSchema(locale: string): z.ZodType<Money, MoneyInput> {
  return moneyInputSchema.transform((input, context) => convertToMoney(input, locale, context));
}

/** Empty text becomes undefined. */
export function createOptionalMoneyInputSchema(locale: string): z.ZodType<Money | undefined, MoneyInput> {
  return moneyInputSchema.transform((input, context) =>
    input.text.trim() === '' ? undefined : convertToMoney(input, locale, context),
  );
}
