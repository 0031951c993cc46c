import { getOrCreate } from '../domain/getOrCreate';
import { getCurrencyDigits } from '../domain/money/currencies';
import type { Language } from '../domain/records/settings';
import type { DeviceLocale } from '../services/device/Device';
import { capitalizeFirst, createDateFormatters, type DateFormatters } from './createDateFormatters';
import { getTranslator } from './getTranslator';

export type DurationUnit = 'minute' | 'hour' | 'day' | 'week' | 'month' | 'year';

export interface FormatOptions {
  language: Language;
  deviceLocale: DeviceLocale;
  /** `YYYY-MM-DD`. Decides the relative days and whether a date shows its year. */
  today: string;
}

export interface Formatters extends DateFormatters {
  language: Language;
  /** The interface language with the device's region, such as `fr-CA`. */
  localeTag: string;
  today: string;
  /** ISO weekday: 1 is Monday, 7 is Sunday. */
  firstWeekday: number;
  /** The seven ISO weekdays, starting at `firstWeekday`. */
  orderedWeekdays: number[];
  uses24HourClock: boolean;
  /** Converts `HH:mm` to "20:00" or "8:00 PM". */
  formatTime(time: string): string;
  /** "25 min", "3 days", "2 weeks" */
  formatDuration(count: number, unit: DurationUnit): string;
  /** Splits `minuteCount` into days, hours and minutes: "25 min", "1 h 30 min", "3 days". */
  formatMinutes(minuteCount: number): string;
  /** "a, b and c" */
  formatList(items: readonly string[]): string;
  formatNumber(value: number): string;
  /** `minorUnits` is an integer in the minor unit of the ISO 4217 `currency`. */
  formatMoney(minorUnits: number, currency: string): string;
  /** Sort comparator that ignores case and accents and orders digits by value. */
  compareText(first: string, second: string): number;
  capitalize(text: string): string;
}

const MINUTES_PER_DAY = 1440;
/** Spanish "y" becomes "e" before the sound /i/, but not before a diphthong such as "hielo". */
const SPANISH_I_SOUND = /^h?[ií](?![aeoáéó])/i;

const numberFormats = new Map<string, Intl.NumberFormat>();
const collators = new Map<string, Intl.Collator>();

export function createFormatters({ language, deviceLocale, today }: FormatOptions): Formatters {
  const { regionCode, firstWeekday, uses24HourClock } = deviceLocale;
  const localeTag = regionCode ? `${language}-${regionCode}` : language;
  const t = getTranslator(language);

  // Intl is not used here: engines disagree on whether `hour12` shows noon as 0 or 12.
  function formatTime(time: string): string {
    if (uses24HourClock) return time;
    const hour = Number(time.slice(0, 2));
    return `${hour % 12 || 12}${time.slice(2)}\u00a0${t(hour < 12 ? 'common.time.am' : 'common.time.pm')}`;
  }

  function formatDuration(count: number, unit: DurationUnit): string {
    return t(`common.duration.${unit}`, { count });
  }

  function formatMinutes(minuteCount: number): string {
    const parts: [number, DurationUnit][] = [
      [Math.floor(minuteCount / MINUTES_PER_DAY), 'day'],
      [Math.floor((minuteCount % MINUTES_PER_DAY) / 60), 'hour'],
      [minuteCount % 60, 'minute'],
    ];
    const texts = parts.filter(([count]) => count > 0).map(([count, unit]) => formatDuration(count, unit));
    return texts.length > 0 ? texts.join(' ') : formatDuration(0, 'minute');
  }

  // Hermes has no Intl.ListFormat.
  function formatList(items: readonly string[]): string {
    const lastItem = items[items.length - 1] ?? '';
    if (items.length < 2) return lastItem;
    const conjunction = language === 'es' && SPANISH_I_SOUND.test(lastItem) ? 'e' : t('common.list.conjunction');
    return `${items.slice(0, -1).join(', ')} ${conjunction} ${lastItem}`;
  }

  function formatMoney(minorUnits: number, currency: string): string {
    const digits = getCurrencyDigits(currency);
    const createFormat = (): Intl.NumberFormat =>
      new Intl.NumberFormat(localeTag, {
        style: 'currency',
        currency,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      });
    return getOrCreate(numberFormats, `${localeTag}|${currency}`, createFormat).format(minorUnits / 10 ** digits);
  }

  function formatNumber(value: number): string {
    return getOrCreate(numberFormats, localeTag, () => new Intl.NumberFormat(localeTag)).format(value);
  }

  function compareText(first: string, second: string): number {
    const createCollator = (): Intl.Collator => new Intl.Collator(localeTag, { sensitivity: 'base', numeric: true });
    return getOrCreate(collators, localeTag, createCollator).compare(first, second);
  }

  return {
    ...createDateFormatters(localeTag, today, t),
    language,
    localeTag,
    today,
    firstWeekday,
    orderedWeekdays: Array.from({ length: 7 }, (_, index) => ((firstWeekday - 1 + index) % 7) + 1),
    uses24HourClock,
    formatTime,
    formatDuration,
    formatMinutes,
    formatList,
    formatNumber,
    formatMoney,
    compareText,
    capitalize: capitalizeFirst,
  };
}
