import type { Trip } from '../records/lists';
import { countDaysBetween } from '../time/dates';

export type TripTiming =
  | { phase: 'upcoming'; daysUntilStart: number }
  | { phase: 'ongoing'; dayNumber: number; dayCount: number }
  | { phase: 'past' };

type TripDates = Pick<Trip, 'startDate' | 'endDate'>;

/** Counts both the first and the last day. */
export function countTripDays({ startDate, endDate }: TripDates): number {
  return countDaysBetween(startDate, endDate) + 1;
}

/** The day of departure is `upcoming`, with 0 days left: packing is still to finish. */
export function getTripTiming(trip: TripDates, today: string): TripTiming {
  if (today > trip.endDate) return { phase: 'past' };
  const daysUntilStart = countDaysBetween(today, trip.startDate);
  if (daysUntilStart >= 0) return { phase: 'upcoming', daysUntilStart };
  return { phase: 'ongoing', dayNumber: 1 - daysUntilStart, dayCount: countTripDays(trip) };
}

/** `past` is sorted latest first, and the other groups soonest first. */
export function groupTrips(trips: readonly Trip[], today: string): Record<TripTiming['phase'], Trip[]> {
  const groups: Record<TripTiming['phase'], Trip[]> = { ongoing: [], upcoming: [], past: [] };
  const sortedTrips = [...trips].sort((first, second) => countDaysBetween(second.startDate, first.startDate));
  for (const trip of sortedTrips) groups[getTripTiming(trip, today).phase].push(trip);
  groups.past.reverse();
  return groups;
}
