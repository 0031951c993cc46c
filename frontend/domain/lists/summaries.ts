import { findNextIndex, getProgress } from '../checklist/checklistRules';
import type { Procedure, ShoppingList, Trip } from '../records/lists';
import { countDaysBetween } from '../time/dates';
import { groupTrips } from './tripTiming';

export interface NextTrip {
  trip: Trip;
  /** 0 on the day of departure, and negative during the rest of the trip. */
  daysUntilStart: number;
}

export interface ProcedureInProgress {
  procedure: Procedure;
  /** The first unchecked step, counted from 1. */
  stepNumber: number;
  stepCount: number;
}

export function countItemsToBuy(lists: readonly ShoppingList[]): number {
  return lists.reduce((count, { items }) => count + items.length - getProgress(items).doneCount, 0);
}

/** Returns the ongoing trip, or else the one that starts soonest. */
export function findNextTrip(trips: readonly Trip[], today: string): NextTrip | undefined {
  const { ongoing, upcoming } = groupTrips(trips, today);
  const trip = ongoing[0] ?? upcoming[0];
  return trip && { trip, daysUntilStart: countDaysBetween(today, trip.startDate) };
}

/** Among the procedures with an unchecked step, returns the first that is started, or else the first. */
export function findProcedureInProgress(procedures: readonly Procedure[]): ProcedureInProgress | undefined {
  const unfinished = procedures.filter(({ items }) => findNextIndex(items) >= 0);
  const procedure = unfinished.find(({ items }) => items.some(({ done }) => done)) ?? unfinished[0];
  return procedure && { procedure, stepNumber: findNextIndex(procedure.items) + 1, stepCount: procedure.items.length };
}
