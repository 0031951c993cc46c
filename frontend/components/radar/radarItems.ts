import type { Occurrence } from '../../domain/occurrences/Occurrence';
import type { Radar } from '../../domain/radar/buildRadar';
import { condenseUpcoming } from '../../domain/radar/condenseUpcoming';
import type { RemindersById } from '../../domain/records/reminder';
import { getRowPosition, type RowPosition } from '../GroupedRow';

const RADAR_GROUPS = ['overdue', 'today', 'upcoming'] as const;
type RadarGroup = (typeof RADAR_GROUPS)[number];

export type RadarItem =
  /** `occurrences` are those that the header counts: for Today, they include today's overdue ones. */
  | { type: 'header'; key: string; group: RadarGroup; occurrences: Occurrence[] }
  | { type: 'occurrence'; key: string; occurrence: Occurrence; position: RowPosition; showsDate: boolean }
  /** Represents several missed occurrences of a reminder, of which `occurrence` is the oldest. */
  | { type: 'missed'; key: string; occurrence: Occurrence; position: RowPosition; missedCount: number }
  /** Represents the daily occurrences that `condenseUpcoming` omits. */
  | { type: 'showMore'; key: string; hiddenCount: number };

export function listRadarItems(
  radar: Radar,
  reminders: RemindersById,
  today: string,
  showsWholeWeek: boolean,
): RadarItem[] {
  const upcoming = showsWholeWeek ? radar.upcoming : condenseUpcoming(radar.upcoming, reminders);
  const items: RadarItem[] = [];
  for (const group of RADAR_GROUPS) {
    const occurrences = group === 'upcoming' ? upcoming : radar[group];
    const overdueToday = group === 'today' ? radar.overdue.filter(({ localDate }) => localDate === today) : [];
    if (occurrences.length > 0) {
      items.push({ type: 'header', key: group, group, occurrences: [...overdueToday, ...radar[group]] });
    }
    occurrences.forEach((occurrence, index) => {
      const key = occurrence.id;
      const position = getRowPosition(index, occurrences.length);
      const isOldestMissed = group === 'overdue' && occurrence.status === 'missed';
      const missedCount = isOldestMissed ? reminders[occurrence.reminderId]!.unresolvedMissedIds.length : 0;
      items.push(
        missedCount > 1
          ? { type: 'missed', key, occurrence, position, missedCount }
          : { type: 'occurrence', key, occurrence, position, showsDate: occurrence.localDate !== today },
      );
    });
  }
  const hiddenCount = radar.upcoming.length - upcoming.length;
  if (hiddenCount > 0) items.push({ type: 'showMore', key: 'showMore', hiddenCount });
  return items;
}
