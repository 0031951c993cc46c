import type { HistoryRow } from '../records/historyRow';
import type { LocalDateTime } from '../time/timeZones';

export interface OccurrenceKey extends LocalDateTime {
  reminderId: string;
}

/** The ID holds the wall-clock time, so a time zone change neither duplicates nor revives an occurrence. */
export function createOccurrenceId(reminderId: string, { date, time }: LocalDateTime): string {
  return `${reminderId}@${date}T${time}`;
}

export function getRowId(row: HistoryRow): string {
  return createOccurrenceId(row.reminderId, row);
}

export function getOccurrenceDate(occurrenceId: string): string {
  return occurrenceId.slice(-'YYYY-MM-DDTHH:mm'.length, -'THH:mm'.length);
}

export function parseOccurrenceId(occurrenceId: string): OccurrenceKey {
  return {
    reminderId: occurrenceId.slice(0, -'@YYYY-MM-DDTHH:mm'.length),
    date: getOccurrenceDate(occurrenceId),
    time: occurrenceId.slice(-'HH:mm'.length),
  };
}
