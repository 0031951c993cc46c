import { listNextOccurrences } from '../occurrences/listPendingOccurrences';
import type { OccurrenceContext } from '../occurrences/Occurrence';
import type { RemindersById } from '../records/reminder';
import { listRemindersAwaitingZoneAnswer } from '../reminders/timeZoneChange';
import { toInstant, toLocalDateTime, type LocalDateTime } from '../time/timeZones';

export const ZONE_ANSWERS = ['followDevice', 'keepInstants'] as const;
export type ZoneAnswer = (typeof ZONE_ANSWERS)[number];

/** For each answer to the time zone prompt, the times of a reminder's next day with occurrences, in the device's zone. */
export interface ZoneSchedule extends Record<ZoneAnswer, LocalDateTime[]> {
  reminderId: string;
  title: string;
  isDaily: boolean;
}

export function listZoneSchedules(reminders: RemindersById, context: OccurrenceContext): ZoneSchedule[] {
  return listRemindersAwaitingZoneAnswer(reminders, context).map((reminder) => {
    const { date } = listNextOccurrences(reminder, 1, context)[0]!;
    const clockTimes = reminder.times.map((time) => ({ date, time }));
    return {
      reminderId: reminder.id,
      title: reminder.title,
      isDaily: reminder.recurrence === 'daily',
      followDevice: clockTimes,
      keepInstants: clockTimes.map((slot) => toLocalDateTime(toInstant(slot, reminder.timezone), context.timeZone)),
    };
  });
}
