import { LANGUAGES, type Language } from '../domain/records/settings';

/** Each language's name in that language, as language pickers show it. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français', es: 'Español' };

function isLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first supported language of `languageCodes`, or English when there is none. */
export function resolveLanguage(languageCodes: readonly string[]): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}
