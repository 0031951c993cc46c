import { MAX_DATE, MIN_DATE } from '../../constants/limits';
import { addDays, getDateInMonth, getMonthRange, listDates, toMonthNumber } from '../time/dates';

export function isSupportedMonth(monthNumber: number): boolean {
  return monthNumber >= toMonthNumber(MIN_DATE) && monthNumber <= toMonthNumber(MAX_DATE);
}

/** Returns the date to select when the month `monthNumber` opens: `today` in its own month, otherwise the 1st. */
export function getInitialDate(monthNumber: number, today: string): string {
  return monthNumber === toMonthNumber(today) ? today : getDateInMonth(monthNumber, 1);
}

/** Lists the dates that the grid of the month containing `date` can show, whichever day starts the week. */
export function listGridDates(date: string): string[] {
  const { fromDate, toDate } = getMonthRange(date);
  return listDates({ fromDate: addDays(fromDate, -6), toDate: addDays(toDate, 6) });
}
