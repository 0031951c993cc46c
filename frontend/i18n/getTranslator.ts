import type { i18n, TFunction } from 'i18next';

import type { Language } from '../domain/records/settings';
import { createI18n } from './createI18n';

let sharedInstance: i18n | undefined;

/** Returns a `t` function fixed to `language`, for code that runs outside React. */
export function getTranslator(language: Language): TFunction {
  sharedInstance ??= createI18n(language);
  return sharedInstance.getFixedT(language);
}
