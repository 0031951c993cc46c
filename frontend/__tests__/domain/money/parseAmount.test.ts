import fc from 'fast-check';

import { toMoneyInput } from '../../../domain/money/moneyInput';
import { parseAmount, readAmount } from '../../../domain/money/parseAmount';

const LOCALES = ['en-US', 'fr-FR', 'es-ES', 'fr-CH', 'es-MX'];

describe.each(LOCALES)('in %s', (locale) => {
  test.each([
    ['12,50', 'EUR', 1_250],
    ['12.50', 'EUR', 1_250],
    ['12,5', 'EUR', 1_250],
    ['12', 'EUR', 1_200],
    ['12.', 'EUR', 1_200],
    [',5', 'EUR', 50],
    ['007', 'EUR', 700],
    ['0.29', 'EUR', 29],
    ['1 234,56', 'EUR', 123_456],
    ['1\u202f234,56\u00a0€', 'EUR', 123_456],
    ['1.234,56', 'EUR', 123_456],
    ['1,234.56', 'EUR', 123_456],
    ['1’234.56', 'CHF', 123_456],
    ['1,23,456.00', 'INR', 12_345_600],
    ['1.234.567', 'EUR', 123_456_700],
    ['1,234,567', 'EUR', 123_456_700],
    ['1 200', 'EUR', 120_000],
    [' 12, 50 ', 'EUR', 1_250],
    ['€12.50', 'EUR', 1_250],
    ['12€50', 'EUR', 1_250],
    ['12 euros', 'EUR', 1_200],
    ['eur 12', 'EUR', 1_200],
    ['US$30', 'USD', 3_000],
    ['30,00 $US', 'USD', 3_000],
    ['R$ 30,00', 'BRL', 3_000],
    ['¥1,200', 'JPY', 1_200],
    ['1.000', 'JPY', 1_000],
    ['0,125', 'TND', 125],
    ['12,5 DT', 'TND', 12_500],
    ['999 999 999', 'EUR', 99_999_999_900],
  ])('%j in %s is %d minor units', (text, currency, expected) => {
    expect(parseAmount(text, { currency, locale })).toBe(expected);
  });

  test.each([
    ['  ', 'empty'],
    ['0', 'zero'],
    ['0,00 €', 'zero'],
    ['-5', 'negative'],
    ['−5,00', 'negative'],
    ['-€5', 'negative'],
    ['€-5', 'negative'],
    ['(5.00)', 'negative'],
    ['1,2,3', 'malformed'],
    ['1,234,56', 'malformed'],
    ['1.2,34', 'malformed'],
    ['12 50', 'malformed'],
    ['12k', 'malformed'],
    ['12k$', 'malformed'],
    ['1e5', 'malformed'],
    ['12 USD', 'malformed'],
    ['10-20', 'malformed'],
    ['€', 'malformed'],
    ['.', 'malformed'],
    ['0.125', 'tooPrecise'],
    ['999999999.01', 'tooLarge'],
    ['1 000 000 000', 'tooLarge'],
  ])('%j is refused as %s', (text, error) => {
    expect(readAmount(text, { currency: 'EUR', locale })).toEqual({ status: 'invalid', error });
  });
});

test.each([
  ['1.200', 'en-US', 120],
  ['1.200', 'es-ES', 120_000],
  ['1.200', 'fr-FR', 120_000],
  ['1,200', 'en-US', 120_000],
  ['1,200', 'es-MX', 120_000],
  ['1,200', 'fr-FR', 120],
])('the locale decides %j: in %s it is %d cents', (text, locale, expected) => {
  expect(parseAmount(text, { currency: 'EUR', locale })).toBe(expected);
});

test('a refused amount is null', () => {
  expect(parseAmount('1,2,3', { currency: 'EUR', locale: 'en-US' })).toBeNull();
});

test('a stored amount reads back unchanged from its form text', () => {
  const amounts = fc.oneof(fc.integer({ min: 1, max: 999_999 }), fc.integer({ min: 1, max: 999_999_999 }));
  fc.assert(
    fc.property(
      amounts,
      fc.constantFrom('EUR', 'JPY', 'TND'),
      fc.constantFrom(...LOCALES),
      (amount, currency, locale) => {
        const { text } = toMoneyInput({ amount, currency }, 'USD', locale);

        expect(parseAmount(text, { currency, locale })).toBe(amount);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
