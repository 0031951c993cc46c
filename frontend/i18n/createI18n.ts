// Hermes has no Intl.PluralRules; without it i18next applies English plural rules to every language.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '../domain/records/settings';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';

const RESOURCES = { en: { translation: en }, es: { translation: es }, fr: { translation: fr } };

/** Returns an instance that can translate immediately. React receives it through `I18nextProvider`. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    // Translations are rendered as native text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
