import type { TFunction } from 'i18next';

import { getOrCreate } from '../domain/getOrCreate';
import { addDays, countDaysBetween, DAY_MS, joinDate, splitDate, toDayNumber } from '../domain/time/dates';

type NameWidth = 'long' | 'short' | 'narrow';

/** Dates are `YYYY-MM-DD`. A result includes the year only when it differs from today's, unless stated otherwise. */
export interface DateFormatters {
  /** "Wednesday 10 March" */
  formatLongDate(date: string): string;
  /** "Wed 10 March" */
  formatWeekdayDate(date: string): string;
  /** "10 March" */
  formatMediumDate(date: string): string;
  /** "10 Mar" */
  formatShortDate(date: string): string;
  /** "10 March 2027", always with the year. */
  formatDateWithYear(date: string): string;
  /** "March 2027", always with the year. */
  formatMonthYear(date: string): string;
  /** "Today", "Tomorrow", "Yesterday", the weekday for the five days after tomorrow, or the medium date. Capitalised. */
  formatRelativeDay(date: string): string;
  /** `weekday` is 1 for Monday through 7 for Sunday. French and Spanish names are lower case. */
  getWeekdayName(weekday: number, width?: NameWidth): string;
  /** `month` is 1 to 12. French and Spanish names are lower case. */
  getMonthName(month: number, width?: NameWidth): string;
}

const REFERENCE_MONDAY = '2024-01-01';

// Creating an Intl formatter and calling it are both slow on Hermes, so formatters and results outlive their callers.
const intlFormats = new Map<string, Intl.DateTimeFormat>();
const formattedDates = new Map<string, string>();

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function formatDate(localeTag: string, date: string, options: Intl.DateTimeFormatOptions): string {
  const formatKey = `${localeTag}|${options.weekday}|${options.day}|${options.month}|${options.year}`;
  return getOrCreate(formattedDates, `${formatKey}|${date}`, () => {
    const intlFormat = getOrCreate(
      intlFormats,
      formatKey,
      () => new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' }),
    );
    const text = intlFormat.format(toDayNumber(date) * DAY_MS);
    // French writes the first of a month as an ordinal, which Intl omits.
    return localeTag.startsWith('fr') ? text.replace(/(^|\s)1(?=\s)/, (dayText) => `${dayText}er`) : text;
  });
}

export function createDateFormatters(localeTag: string, today: string, t: TFunction): DateFormatters {
  const currentYear = splitDate(today).year;

  function formatDay(date: string, month: NameWidth, weekday?: NameWidth): string {
    const year = splitDate(date).year === currentYear ? undefined : 'numeric';
    return formatDate(localeTag, date, { weekday, day: 'numeric', month, year });
  }

  function formatRelativeDay(date: string): string {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === 0) return t('common.days.today');
    if (dayOffset === 1) return t('common.days.tomorrow');
    if (dayOffset === -1) return t('common.days.yesterday');
    if (dayOffset > 1 && dayOffset < 7) return capitalizeFirst(formatDate(localeTag, date, { weekday: 'long' }));
    return formatDay(date, 'long');
  }

  return {
    formatLongDate: (date) => formatDay(date, 'long', 'long'),
    formatWeekdayDate: (date) => formatDay(date, 'long', 'short'),
    formatMediumDate: (date) => formatDay(date, 'long'),
    formatShortDate: (date) => formatDay(date, 'short'),
    formatDateWithYear: (date) => formatDate(localeTag, date, { day: 'numeric', month: 'long', year: 'numeric' }),
    formatMonthYear: (date) => formatDate(localeTag, date, { month: 'long', year: 'numeric' }),
    formatRelativeDay,
    getWeekdayName: (weekday, width = 'long') =>
      formatDate(localeTag, addDays(REFERENCE_MONDAY, weekday - 1), { weekday: width }),
    getMonthName: (month, width = 'long') => formatDate(localeTag, joinDate(currentYear, month, 1), { month: width }),
  };
}
