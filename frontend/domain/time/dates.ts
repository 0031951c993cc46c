/** Calendar arithmetic on `YYYY-MM-DD` strings. Nothing here depends on the host's time zone. */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export interface DateRange {
  fromDate: string;
  /** Inclusive. */
  toDate: string;
}

function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8, 10));
}

export function splitDate(date: string): DateParts {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: getDayOfMonth(date) };
}

export function joinDate(year: number, month: number, day: number): string {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

// Conversions dominate occurrence generation under an interpreter, and the app touches few distinct dates.
const dayNumbersByDate = new Map<string, number>();
const datesByDayNumber = new Map<number, string>();

/** Returns the number of days since 1970-01-01. */
export function toDayNumber(date: string): number {
  let dayNumber = dayNumbersByDate.get(date);
  if (dayNumber === undefined) {
    const { year, month, day } = splitDate(date);
    dayNumber = Date.UTC(year, month - 1, day) / DAY_MS;
    dayNumbersByDate.set(date, dayNumber);
  }
  return dayNumber;
}

export function fromDayNumber(dayNumber: number): string {
  let date = datesByDayNumber.get(dayNumber);
  if (date === undefined) {
    date = new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
    datesByDayNumber.set(dayNumber, date);
  }
  return date;
}

export function addDays(date: string, dayCount: number): string {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns `toDate` minus `fromDate`, in days. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return toDayNumber(toDate) - toDayNumber(fromDate);
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getWeekday(date: string): number {
  // 1970-01-01 was a Thursday.
  return ((((toDayNumber(date) + 3) % 7) + 7) % 7) + 1;
}

export function countDaysInMonth(year: number, month: number): number {
  return (Date.UTC(year, month, 1) - Date.UTC(year, month - 1, 1)) / DAY_MS;
}

/** Returns the number of months since January of year 0. */
export function toMonthNumber(date: string): number {
  const { year, month } = splitDate(date);
  return year * 12 + month - 1;
}

/** Returns `day` of the month `monthNumber`, or the month's last day when the month is shorter. */
export function getDateInMonth(monthNumber: number, day: number): string {
  const year = Math.floor(monthNumber / 12);
  const month = (monthNumber % 12) + 1;
  return joinDate(year, month, Math.min(day, countDaysInMonth(year, month)));
}

/** Clamps to the last day of a shorter month. */
export function addMonths(date: string, monthCount: number): string {
  return getDateInMonth(toMonthNumber(date) + monthCount, getDayOfMonth(date));
}

export function getMonthRange(date: string): DateRange {
  const monthNumber = toMonthNumber(date);
  return { fromDate: getDateInMonth(monthNumber, 1), toDate: getDateInMonth(monthNumber, 31) };
}

export function listDates({ fromDate, toDate }: DateRange): string[] {
  return Array.from({ length: countDaysBetween(fromDate, toDate) + 1 }, (_, index) => addDays(fromDate, index));
}

export function minDate(first: string, second: string): string {
  return first < second ? first : second;
}

export function maxDate(first: string, second: string): string {
  return first > second ? first : second;
}

/** Converts `HH:mm` to minutes since midnight. */
export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function fromMinuteOfDay(minuteOfDay: number): string {
  return `${padTwoDigits(Math.floor(minuteOfDay / 60))}:${padTwoDigits(minuteOfDay % 60)}`;
}
