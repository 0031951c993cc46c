import { MAX_DATE } from '../../constants/limits';
import { addDays, countDaysBetween, type DateRange } from '../time/dates';

const GROWTH_FACTOR = 2;

/**
 * Calls `listInRange` on ever longer ranges that start at `fromDate`, until it returns `minCount` results or the range
 * reaches the last supported date. Returns the last call's results, which may be more than `minCount`.
 */
export function searchForward<T>(
  fromDate: string,
  minCount: number,
  listInRange: (range: DateRange) => T[],
  initialDayCount = 2,
): T[] {
  const maxDayCount = countDaysBetween(fromDate, MAX_DATE);
  for (let dayCount = initialDayCount; ; dayCount *= GROWTH_FACTOR) {
    const results = listInRange({ fromDate, toDate: addDays(fromDate, Math.min(dayCount, maxDayCount)) });
    if (results.length >= minCount || dayCount >= maxDayCount) return results;
  }
}
