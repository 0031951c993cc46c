import { MAX_AMOUNT } from '../../constants/limits';
import { getOrCreate } from '../getOrCreate';
import { getCurrencyDigits } from './currencies';

export interface AmountOptions {
  /** ISO 4217. */
  currency: string;
  /** BCP 47. Decides whether the separator of `1.200` is decimal. */
  locale: string;
}

export type AmountError = 'empty' | 'zero' | 'negative' | 'malformed' | 'tooLarge' | 'tooPrecise';

export type AmountReading = { status: 'valid'; amount: number } | { status: 'invalid'; error: AmountError };

interface NumberParts {
  integerText: string;
  fractionText: string;
}

const MAX_AMOUNT_TEXT_LENGTH = 40;

/** A currency sign; `$` may have a country's letters on either side (`US$`, `$ US`). */
const CURRENCY_SIGN = String.raw`(?:[a-z]{2,3}|[acrs]) ?\$|\$ ?[a-z]{2,3}|[$£¥\u20a0-\u20c0円元]`;
const CURRENCY_WORD = 'euros?|dollars?|d[oó]lar(?:es)?|pesos?|f ?cfa|kr\\.?|fr\\.?|zł|kč|ft|lei|dh|dt|da|s/';
const MINUS_SIGN = /^[-−–]|[-−–]$|^\(.*\)$/;
/** One separator throughout, between groups of three digits or India's groups of two. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '])(?:\d{3}\1)*\d{3}$|^[1-9]\d?(?:,\d{2})+,\d{3}$/;

const decimalSeparators = new Map<string, string>();

/** Returns the separator of displayed amounts, which in some locales differs from that of other numbers. */
export function getDecimalSeparator(locale: string): string {
  return getOrCreate(decimalSeparators, locale, () =>
    new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }).format(1.5).includes(',') ? ',' : '.',
  );
}

function removeCurrency(text: string, currency: string): string {
  const symbol = `(?:${currency}|${CURRENCY_SIGN}|${CURRENCY_WORD})`;
  // French also writes the euro sign in place of the decimal comma: 12€50.
  const withDecimalComma = text.replace(/(\d) ?€ ?(\d{2})$/, '$1,$2');
  return withDecimalComma.replace(new RegExp(`^([-−–]?) ?${symbol} ?| ?${symbol}$`, 'i'), '$1');
}

/** Returns null when `text` is not a number. */
function splitNumber(text: string, { currency, locale }: AmountOptions): NumberParts | null {
  const [, head = text, separator = '', tail = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const isDecimalInLocale = separator === getDecimalSeparator(locale) && getCurrencyDigits(currency) > 0;
  const hasRepeatedSeparator = separator !== '' && head.includes(separator);
  if (GROUPED_INTEGER.test(text) && (hasRepeatedSeparator || !isDecimalInLocale)) {
    return { integerText: text.replace(/\D/g, ''), fractionText: '' };
  }
  const isInteger = /^\d*$/.test(head) || GROUPED_INTEGER.test(head);
  if (!isInteger || hasRepeatedSeparator || head + tail === '') return null;
  return { integerText: head.replace(/\D/g, ''), fractionText: tail };
}

/** Reads a typed amount as minor units of `options.currency`, or says why it is refused. It never rounds. */
export function readAmount(text: string, options: AmountOptions): AmountReading {
  const reject = (error: AmountError): AmountReading => ({ status: 'invalid', error });
  const trimmedText = text.trim();
  if (trimmedText === '') return reject('empty');
  if (trimmedText.length > MAX_AMOUNT_TEXT_LENGTH) return reject('malformed');

  const normalizedText = trimmedText.replace(/\s+/g, ' ').replace(/’/g, "'");
  const numberText = removeCurrency(normalizedText, options.currency).replace(/ ?([.,]) ?/g, '$1');
  if (MINUS_SIGN.test(numberText) && /\d/.test(numberText)) return reject('negative');
  const parts = splitNumber(numberText, options);
  if (!parts) return reject('malformed');

  const digitCount = getCurrencyDigits(options.currency);
  if (/[1-9]/.test(parts.fractionText.slice(digitCount))) return reject('tooPrecise');
  const amount = Number(parts.integerText + parts.fractionText.slice(0, digitCount).padEnd(digitCount, '0'));
  if (amount === 0) return reject('zero');
  return amount > MAX_AMOUNT * 10 ** digitCount ? reject('tooLarge') : { status: 'valid', amount };
}

/** Returns the amount in minor units, or null when `readAmount` refuses `text`. */
export function parseAmount(text: string, options: AmountOptions): number | null {
  const reading = readAmount(text, options);
  return reading.status === 'valid' ? reading.amount : null;
}
