import type { TFunction } from 'i18next';

import { toLocalDate } from '../domain/time/timeZones';
import { createFormatters, type Formatters } from '../i18n/createFormatters';
import { getTranslator } from '../i18n/getTranslator';
import type { AppState } from './AppStore';

export interface Localization {
  t: TFunction;
  format: Formatters;
}

/** Relative days in `format` count from the day of `instant`. */
export function getLocalization(state: AppState, instant: number = state.now): Localization {
  const { language } = state.data.settings;
  const today = toLocalDate(instant, state.timeZone);
  return {
    t: getTranslator(language),
    format: createFormatters({ language, deviceLocale: state.deviceLocale, today }),
  };
}
