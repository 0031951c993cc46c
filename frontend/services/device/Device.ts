export interface DeviceLocale {
  /** The user's preferred ISO 639-1 codes, most preferred first. */
  languageCodes: string[];
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  /** ISO 4217. */
  currencyCode: string | null;
  uses24HourClock: boolean;
  /** ISO weekday: 1 is Monday, 7 is Sunday. */
  firstWeekday: number;
}

/** Clock, time zone, locale and life cycle of the phone. Every getter reads the current value. */
export interface Device {
  /** Epoch milliseconds. */
  getNow(): number;
  /** IANA identifier. */
  getTimeZone(): string;
  getLocale(): DeviceLocale;
  createUuid(): string;
  isScreenReaderEnabled(): Promise<boolean>;
  /** Calls `listener` each time the app returns to the foreground. Returns the function that unsubscribes. */
  subscribeToForeground(listener: () => void): () => void;
}
