import { compareByLocalTime } from '../occurrences/findOccurrences';
import type { Occurrence, OccurrenceContext } from '../occurrences/Occurrence';
import { indexById } from '../records/recordLists';
import type { RemindersById } from '../records/reminder';
import { toLocalDate } from '../time/timeZones';
import { buildRadar, findHero, type Radar, type RadarGroups } from './buildRadar';

/** A result of `buildRadar` with its arguments. */
interface RadarBuild {
  radar: Radar;
  reminders: RemindersById;
  context: OccurrenceContext;
}

function isLaterOnSameDay(context: OccurrenceContext, previous: OccurrenceContext): boolean {
  const { now, timeZone } = context;
  return (
    timeZone === previous.timeZone &&
    now >= previous.now &&
    toLocalDate(now, timeZone) === toLocalDate(previous.now, timeZone)
  );
}

/** Returns the IDs of the reminders whose occurrences may differ from those in `previous`, later on the same day. */
function findStaleIds(previous: RadarBuild, reminders: RemindersById, context: OccurrenceContext): Set<string> {
  const staleIds = new Set(context.history.listChangedReminderIds(previous.context.history.revision));
  if (reminders !== previous.reminders) {
    for (const id of Object.keys(previous.reminders)) if (!reminders[id]) staleIds.add(id);
  }
  for (const reminder of Object.values(reminders)) {
    // A snooze ends, and the date changes in another zone, at any time of the device's day.
    const dependsOnClock = reminder.openOccurrences.length > 0 || reminder.timezone !== context.timeZone;
    if (dependsOnClock || reminder !== previous.reminders[reminder.id]) staleIds.add(reminder.id);
  }
  for (const { reminderId, status, dueAt } of previous.radar.today) {
    if (status === 'upcoming' && dueAt <= context.now) staleIds.add(reminderId);
  }
  return staleIds;
}

/** Inserts `occurrence` into `sorted` by binary search. */
function insertSorted(sorted: Occurrence[], occurrence: Occurrence): void {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareByLocalTime(sorted[middle]!, occurrence) < 0) low = middle + 1;
    else high = middle;
  }
  sorted.splice(low, 0, occurrence);
}

function updateRadar(previous: RadarBuild, reminders: RemindersById, context: OccurrenceContext): Radar {
  const staleIds = findStaleIds(previous, reminders, context);
  const rebuilt = buildRadar(indexById([...staleIds].flatMap((id) => reminders[id] ?? [])), context);
  const updateGroup = (name: keyof RadarGroups): Occurrence[] => {
    const group = previous.radar[name].filter(({ reminderId }) => !staleIds.has(reminderId));
    if (group.length === 0) return rebuilt[name];
    for (const occurrence of rebuilt[name]) insertSorted(group, occurrence);
    return group;
  };
  const groups = { overdue: updateGroup('overdue'), today: updateGroup('today'), upcoming: updateGroup('upcoming') };
  return { ...groups, hero: findHero(groups, context.now) };
}

/** Returns a `buildRadar` that computes only the occurrences of the reminders that changed since its last call. */
export function createRadarBuilder(): typeof buildRadar {
  let previous: RadarBuild | undefined;
  return (reminders, context) => {
    const radar =
      previous && isLaterOnSameDay(context, previous.context)
        ? updateRadar(previous, reminders, context)
        : buildRadar(reminders, context);
    previous = { radar, reminders, context };
    return radar;
  };
}
