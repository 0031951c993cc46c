import { getOrCreate } from '../getOrCreate';
import { listOccurrencesInRange } from '../occurrences/findOccurrences';
import type { Occurrence, OccurrenceContext } from '../occurrences/Occurrence';
import type { AppData } from '../records/appData';
import type { CategoryColor } from '../records/category';
import { indexById } from '../records/recordLists';
import { getMonthRange } from '../time/dates';

const MAX_DOT_COUNT = 2;

/** Null stands for uncategorised reminders. */
export type DotColor = CategoryColor | null;

export interface CalendarDay {
  /** Unsorted. */
  occurrences: Occurrence[];
  /** The day's colours that are rarest in the month, so that a daily routine does not hide an appointment. */
  dotColors: DotColor[];
}

/** Holds only the dates that have occurrences. */
export type CalendarMonth = ReadonlyMap<string, CalendarDay>;

/** Groups the pending and finished occurrences of the month that contains `date` by their date in the device's zone. */
export function buildCalendarMonth(
  { reminders, categories }: Pick<AppData, 'reminders' | 'categories'>,
  date: string,
  context: OccurrenceContext,
): CalendarMonth {
  const categoriesById = indexById(categories);
  const days = new Map<string, CalendarDay>();
  const dayCountsByColor = new Map<DotColor, number>();
  const createDay = (): CalendarDay => ({ occurrences: [], dotColors: [] });

  for (const occurrence of listOccurrencesInRange(reminders, getMonthRange(date), context)) {
    const { occurrences, dotColors } = getOrCreate(days, occurrence.localDate, createDay);
    const color = categoriesById[reminders[occurrence.reminderId]!.categoryId ?? '']?.color ?? null;
    occurrences.push(occurrence);
    if (dotColors.includes(color)) continue;
    dotColors.push(color);
    dayCountsByColor.set(color, (dayCountsByColor.get(color) ?? 0) + 1);
  }

  // One ranking for the whole month keeps a day's dots in order when an occurrence changes state.
  const rankedColors = [...categories.map(({ color }) => color), null]
    .filter((color, index, colors) => dayCountsByColor.has(color) && colors.indexOf(color) === index)
    .sort((first, second) => dayCountsByColor.get(first)! - dayCountsByColor.get(second)!);
  for (const day of days.values()) {
    day.dotColors = rankedColors.filter((color) => day.dotColors.includes(color)).slice(0, MAX_DOT_COUNT);
  }
  return days;
}
