// The native modules of expo-localization and expo-crypto. `firstWeekday` counts from Sunday on both platforms.
import { randomUUID } from 'node:crypto';

import { installNativeModule } from './nativeModules';

export const calendar = { calendar: 'gregory', timeZone: 'Europe/Paris', uses24hourClock: true, firstWeekday: 2 };
export const localizationModule = installNativeModule('ExpoLocalization', {
  getCalendars: () => [calendar],
  getLocales: jest.fn((): object[] => [
    { languageTag: 'fr-CA', languageCode: 'fr', regionCode: 'CA', currencyCode: 'CAD' },
    { languageTag: 'en-US', languageCode: 'en', regionCode: 'US', currencyCode: 'USD' },
  ]),
});
installNativeModule('ExpoCrypto', { randomUUID });
