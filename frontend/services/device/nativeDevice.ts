import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { AccessibilityInfo, AppState } from 'react-native';

import type { Device, DeviceLocale } from './Device';

/** expo-localization numbers the weekdays from Sunday. */
function convertToIsoWeekday(weekday: Weekday): number {
  return weekday === Weekday.SUNDAY ? 7 : weekday - 1;
}

function getLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
    regionCode: locales[0].regionCode || null,
    currencyCode: locales[0].currencyCode || null,
    uses24HourClock: calendar.uses24hourClock ?? true,
    firstWeekday: convertToIsoWeekday(calendar.firstWeekday ?? Weekday.MONDAY),
  };
}

export function createNativeDevice(): Device {
  return {
    getNow: () => Date.now(),
    // Hermes keeps its start-up time zone after the device's changes, so the zone comes from the system on each call.
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    getLocale,
    createUuid: () => randomUUID(),
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
