import { z } from 'zod';

import { MAX_DATE } from '../../constants/limits';
import { copyItems } from '../checklist/checklistRules';
import { tripSchema, type Trip } from '../records/lists';
import { addDays, countDaysBetween, minDate } from '../time/dates';

const { destination, startDate, endDate } = tripSchema.shape;

/** A date is an empty string until it is chosen. `sourceTripId` is the trip whose checklist is copied. */
export const tripFormSchema = z
  .object({ destination, startDate, endDate, sourceTripId: z.string().nullable() })
  .refine((values) => values.endDate >= values.startDate, { path: ['endDate'], error: 'endBeforeStart' });

export type TripFormValues = z.infer<typeof tripFormSchema>;

/** Returns the end date that goes with `nextStartDate`: unchanged while it fits, else moved to keep the trip's length. */
export function adjustEndDate(dates: Pick<Trip, 'startDate' | 'endDate'>, nextStartDate: string): string {
  if (dates.endDate >= nextStartDate) return dates.endDate;
  const nightCount = dates.startDate && dates.endDate ? countDaysBetween(dates.startDate, dates.endDate) : 0;
  return minDate(addDays(nextStartDate, Math.max(0, nightCount)), MAX_DATE);
}

/** A checklist is copied only into a trip that has no item, so that none is ever replaced. */
export function buildTrip(
  { sourceTripId, ...fields }: TripFormValues,
  editedTrip: Trip | undefined,
  trips: readonly Trip[],
  createId: () => string,
): Trip {
  const sourceItems = trips.find(({ id }) => id === sourceTripId)?.items ?? [];
  const items = editedTrip?.items.length ? editedTrip.items : copyItems(sourceItems, createId);
  return { id: editedTrip?.id ?? createId(), ...fields, items };
}

/** Returns the trips whose checklist the form offers to copy, latest first. */
export function listSourceTrips(trips: readonly Trip[], editedTrip: Trip | undefined): Trip[] {
  if (editedTrip?.items.length) return [];
  return trips
    .filter(({ items }) => items.length > 0)
    .sort((first, second) => countDaysBetween(first.startDate, second.startDate));
}
