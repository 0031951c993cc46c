import { getCurrencyName, searchCurrencies } from '../../i18n/searchCurrencies';

test.each([
  ['chf', 'en', ['CHF']],
  ['etats unis', 'fr', ['USD']],
  ['PESO mexicano', 'es', ['MXN']],
  ['zzz', 'en', []],
] as const)('%j in %s finds %j', (query, language, expected) => {
  expect(searchCurrencies(query, language, [])).toEqual(expected);
});

test('preferred currencies come first, once', () => {
  expect(searchCurrencies('', 'en', ['USD', 'AFN', 'USD']).slice(0, 4)).toEqual(['USD', 'AFN', 'AED', 'ALL']);
});

test('a currency without a name is called by its code', () => {
  expect(getCurrencyName('FRF', 'fr')).toBe('FRF');
});
