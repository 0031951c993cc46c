import { MIN_DATE } from '../../constants/limits';
import {
  compareByLocalTime,
  findOccurrence,
  listFinishedInRange,
  toReminderRange,
} from '../occurrences/findOccurrences';
import { listPendingOccurrences } from '../occurrences/listPendingOccurrences';
import type { Occurrence, OccurrenceContext } from '../occurrences/Occurrence';
import type { RemindersById } from '../records/reminder';
import { addDays, HOUR_MS } from '../time/dates';
import { toLocalDate } from '../time/timeZones';

const UPCOMING_DAY_COUNT = 7;

/** For this long after its due time, an occurrence comes before the next upcoming one in the hero. */
const DUE_NOW_MS = 2 * HOUR_MS;

export interface Radar {
  /** What to do now. It also stays in its group. */
  hero: Occurrence | undefined;
  /** Holds the oldest unresolved missed occurrence of each reminder; `unresolvedMissedIds` gives their count. */
  overdue: Occurrence[];
  today: Occurrence[];
  upcoming: Occurrence[];
}

export type RadarGroups = Omit<Radar, 'hero'>;

function findSoonest(occurrences: Occurrence[]): Occurrence | undefined {
  const getNextAt = ({ dueAt, snoozedUntil }: Occurrence): number => Math.max(dueAt, snoozedUntil ?? dueAt);
  return occurrences.reduce<Occurrence | undefined>(
    (soonest, occurrence) => (!soonest || getNextAt(occurrence) < getNextAt(soonest) ? occurrence : soonest),
    undefined,
  );
}

export function findHero({ overdue, today, upcoming }: RadarGroups, now: number): Occurrence | undefined {
  const isAhead = ({ status }: Occurrence): boolean => status === 'upcoming' || status === 'snoozed';
  return (
    overdue.find(({ status, dueAt }) => status === 'overdue' && now - dueAt < DUE_NOW_MS) ??
    findSoonest(overdue.concat(today).filter(isAhead)) ??
    overdue[overdue.length - 1] ??
    findSoonest(upcoming.filter(isAhead))
  );
}

export function buildRadar(reminders: RemindersById, context: OccurrenceContext): Radar {
  const todayDate = toLocalDate(context.now, context.timeZone);
  const range = { fromDate: todayDate, toDate: addDays(todayDate, UPCOMING_DAY_COUNT) };
  const groups: RadarGroups = { overdue: [], today: [], upcoming: [] };
  const addToGroup = (occurrence: Occurrence): void => {
    const { status, localDate } = occurrence;
    if (status === 'overdue' || (status === 'snoozed' && localDate < todayDate)) groups.overdue.push(occurrence);
    else if (localDate === todayDate) groups.today.push(occurrence);
    else if (localDate > todayDate && localDate <= range.toDate) groups.upcoming.push(occurrence);
  };

  for (const reminder of Object.values(reminders)) {
    const oldestMissedId = reminder.unresolvedMissedIds[0];
    const oldestMissed = oldestMissedId && findOccurrence(reminder, oldestMissedId, context);
    if (oldestMissed) groups.overdue.push(oldestMissed);
    const { toDate } = toReminderRange(reminder, range, context);
    listPendingOccurrences(reminder, { fromDate: MIN_DATE, toDate }, context).forEach(addToGroup);
  }
  listFinishedInRange(reminders, range, context)
    .filter(({ id, reminderId }) => id !== reminders[reminderId]!.unresolvedMissedIds[0])
    .forEach(addToGroup);

  for (const group of Object.values(groups)) group.sort(compareByLocalTime);
  return { ...groups, hero: findHero(groups, context.now) };
}
