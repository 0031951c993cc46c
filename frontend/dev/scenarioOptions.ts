import type { Language, ThemeId } from '../domain/records/settings';
import type { DeviceLocale } from '../services/device/Device';
import type { NotificationPermission } from '../services/notifier/Notifier';

/** The state of the phone and of the app's data before a test or screenshot launches the app. */
export interface ScenarioOptions {
  /** Both the device's language and the app's. */
  language?: Language;
  themeId?: ThemeId;
  /** Local time in `timeZone`, as `YYYY-MM-DDTHH:mm`. The clock is frozen. */
  now?: string;
  timeZone?: string;
  /** Overrides the fake device's region, currency, clock format or first weekday. */
  locale?: Partial<DeviceLocale>;
  /** When false, the app is newly installed: `themeId` and `sampleData` do not apply. */
  onboarded?: boolean;
  sampleData?: boolean;
  /** `expired` loads the sample data as a subscriber, then ends the subscription. */
  premium?: boolean | 'expired';
  /** The user has declared being 16 and is signed in to the in-memory server. */
  signedIn?: boolean;
  /** Defaults to `granted`, or to `undetermined` when `onboarded` is false. */
  permission?: NotificationPermission;
}

export const SCENARIO_DEFAULTS = {
  language: 'en',
  themeId: 'green-light',
  now: '2027-03-10T12:05',
  timeZone: 'Europe/Paris',
  onboarded: true,
  sampleData: false,
  premium: false,
} satisfies ScenarioOptions;
