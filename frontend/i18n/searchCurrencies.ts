import type { Language } from '../domain/records/settings';
import { foldText } from '../domain/text/foldText';
import currencyNames from './currencyNames.json';

/** The names of the Unicode CLDR by ISO 4217 code. Hermes has no `Intl.DisplayNames`. */
const NAMES_BY_CODE: Record<string, Record<Language, string>> = currencyNames;

export function getCurrencyName(code: string, language: Language): string {
  return NAMES_BY_CODE[code]?.[language] ?? code;
}

/** Lists the codes whose code or name holds every word of `query`: `preferredCodes` first, then alphabetically. */
export function searchCurrencies(query: string, language: Language, preferredCodes: readonly string[]): string[] {
  const words = foldText(query).split(/\s+/);
  return [...new Set([...preferredCodes, ...Object.keys(NAMES_BY_CODE)])].filter((code) => {
    const searchableText = foldText(`${code} ${getCurrencyName(code, language)}`);
    return words.every((word) => searchableText.includes(word));
  });
}
