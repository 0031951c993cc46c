import { compareByLocalTime } from '../occurrences/findOccurrences';
import { listNextOccurrences } from '../occurrences/listPendingOccurrences';
import type { Occurrence, OccurrenceContext } from '../occurrences/Occurrence';
import type { RemindersById } from '../records/reminder';
import type { Radar } from './buildRadar';
import { canSnooze } from './canSnooze';

export type HeroView =
  | { type: 'occurrence'; occurrence: Occurrence }
  /** `allDone`: today's occurrences are all resolved. `clear`: Radar has nothing to act on. */
  | { type: 'allDone' | 'clear'; next: Occurrence | undefined };

function findNextOccurrence(reminders: RemindersById, context: OccurrenceContext): Occurrence | undefined {
  return Object.values(reminders)
    .flatMap((reminder) => listNextOccurrences(reminder, 1, context))
    .sort(compareByLocalTime)[0];
}

export function getHeroView(radar: Radar, reminders: RemindersById, context: OccurrenceContext): HeroView {
  const { hero, overdue, today } = radar;
  const isTodayResolved =
    overdue.length === 0 && today.length > 0 && today.every(({ status }) => status === 'done' || status === 'skipped');

  if (hero) {
    // An occurrence just after midnight is not hidden behind "all done".
    const isImminent = canSnooze(reminders[hero.reminderId]!, hero, context.now);
    return isTodayResolved && !isImminent ? { type: 'allDone', next: hero } : { type: 'occurrence', occurrence: hero };
  }
  const earlier = today.find(({ status }) => status === 'earlier');
  if (earlier) return { type: 'occurrence', occurrence: earlier };
  return { type: isTodayResolved ? 'allDone' : 'clear', next: findNextOccurrence(reminders, context) };
}
