import type { AddedSlot } from '../../records/reminder';
import { listScheduleDates } from '../../recurrence/listScheduleDates';
import { searchForward } from '../../recurrence/searchForward';
import { isSameDateTime, type LocalDateTime } from '../../time/timeZones';
import type { Series } from '../ImportEntry';

function isRuleDate(series: Series, date: string): boolean {
  return (
    listScheduleDates(series, { fromDate: date, toDate: date }).length > 0 && !series.excludedDates?.includes(date)
  );
}

/** Tells whether the rule of `series`, as opposed to an added slot, yields `slot`. */
export function isRuleSlot(series: Series, slot: LocalDateTime): boolean {
  return series.times.includes(slot.time) && isRuleDate(series, slot.date);
}

export function hasSeriesSlot(series: Series, slot: LocalDateTime): boolean {
  return isRuleSlot(series, slot) || (series.addedSlots ?? []).some((added) => isSameDateTime(added, slot));
}

export function addSlot(series: Series, slot: AddedSlot): Series {
  return { ...series, addedSlots: [...(series.addedSlots ?? []), slot] };
}

/** Only whole dates can be excluded, so the other times of such a date come back as added slots. */
export function removeSlots(series: Series, slots: LocalDateTime[]): Series {
  if (slots.length === 0) return series;
  const removedKeys = new Set(slots.map(({ date, time }) => date + time));
  const dates = [...new Set(slots.filter((slot) => isRuleSlot(series, slot)).map(({ date }) => date))];
  const sameDaySlots = dates.flatMap((date) => series.times.map((time) => ({ date, time })));
  return {
    ...series,
    excludedDates: [...(series.excludedDates ?? []), ...dates],
    addedSlots: [...(series.addedSlots ?? []), ...sameDaySlots].filter(
      ({ date, time }) => !removedKeys.has(date + time),
    ),
  };
}

/** Drops the exceptions that lie wholly before `today`, and lists that this leaves empty. */
export function dropPastExceptions(series: Series, today: string): Series {
  const excludedDates = series.excludedDates?.filter((date) => date >= today).sort();
  const addedSlots = series.addedSlots?.filter(
    ({ date, movedFrom }) => date >= today || (movedFrom?.date ?? '') >= today,
  );
  return {
    ...series,
    excludedDates: excludedDates?.length ? excludedDates : undefined,
    addedSlots: addedSlots?.length ? addedSlots : undefined,
  };
}

/** Tells whether `series` has an occurrence on or after `today`. */
export function hasDateFrom(series: Series, today: string): boolean {
  if (series.recurrence !== 'none' && series.endDate === undefined) return true;
  if (series.addedSlots?.some(({ date }) => date >= today)) return true;
  const dates = searchForward(today, (series.excludedDates?.length ?? 0) + 1, (range) =>
    listScheduleDates(series, range),
  );
  return dates.some((date) => !series.excludedDates?.includes(date));
}
