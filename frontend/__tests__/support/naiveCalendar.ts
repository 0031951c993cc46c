// A slow reference implementation of the recurrence and time zone rules. It shares no code with domain/: it tests each
// day against the rule, and finds an instant by asking Intl what clock time candidate instants show.
import type { Schedule } from '../../domain/records/schedule';

const DAY_MS = 86_400_000;
const QUARTER_HOUR_MS = 900_000;

const formattersByZone = new Map<string, Intl.DateTimeFormat>();
const datesByKey = new Map<string, string>();
const instantsByKey = new Map<string, number>();

/** Returns `YYYY-MM-DD HH:mm`. */
export function readWallClock(instant: number, timeZone: string): string {
  if (!formattersByZone.has(timeZone)) {
    formattersByZone.set(
      timeZone,
      new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
    );
  }
  return formattersByZone.get(timeZone)!.format(instant);
}

function searchInstant(date: string, time: string, timeZone: string): number {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  const readOffsetMs = (instant: number) =>
    Date.parse(`${readWallClock(instant, timeZone).replace(' ', 'T')}Z`) - instant;
  const candidates = [-96, -48, 0, 48, 96].map(
    (step) => wallClockMs - readOffsetMs(wallClockMs + step * QUARTER_HOUR_MS),
  );
  const matches = candidates.filter((instant) => readWallClock(instant, timeZone) === `${date} ${time}`);
  // No instant shows a time in a gap; the offset from before the gap moves it forward.
  return matches.length > 0 ? Math.min(...matches) : candidates[0]!;
}

export function findInstant(date: string, time: string, timeZone: string): number {
  const key = date + time + timeZone;
  if (!instantsByKey.has(key)) instantsByKey.set(key, searchInstant(date, time, timeZone));
  return instantsByKey.get(key)!;
}

export function shiftDate(date: string, dayCount: number): string {
  const key = `${date}/${dayCount}`;
  if (!datesByKey.has(key))
    datesByKey.set(key, new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10));
  return datesByKey.get(key)!;
}

export function listDays(fromDate: string, toDate: string): string[] {
  const dates = [];
  for (let date = fromDate; date <= toDate; date = shiftDate(date, 1)) dates.push(date);
  return dates;
}

function getIsoWeekday(day: Date): number {
  return day.getUTCDay() || 7;
}

function matchesMonthlyRule(day: Date, rule: NonNullable<Schedule['monthlyRule']>): boolean {
  const lastDay = new Date(Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + 1, 0)).getUTCDate();
  if (rule === 'lastDay') return day.getUTCDate() === lastDay;
  if ('monthDay' in rule) return day.getUTCDate() === Math.min(rule.monthDay, lastDay);
  if (getIsoWeekday(day) !== rule.weekday) return false;
  return rule.ordinal === -1 ? day.getUTCDate() + 7 > lastDay : Math.ceil(day.getUTCDate() / 7) === rule.ordinal;
}

export function matchesSchedule(schedule: Schedule, date: string): boolean {
  if (date < schedule.startDate || date > (schedule.endDate ?? date)) return false;
  const start = new Date(schedule.startDate);
  const day = new Date(date);
  const dayCount = (day.getTime() - start.getTime()) / DAY_MS;
  const monthCount = (day.getUTCFullYear() - start.getUTCFullYear()) * 12 + day.getUTCMonth() - start.getUTCMonth();
  const startDayRule = { monthDay: start.getUTCDate() };

  switch (schedule.recurrence) {
    case 'none':
      return dayCount === 0;
    case 'daily':
      return dayCount % schedule.interval === 0;
    case 'weekly': {
      const weekCount = Math.floor((dayCount + getIsoWeekday(start) - 1) / 7);
      const weekdays = schedule.weekdays ?? [getIsoWeekday(start)];
      return weekCount % schedule.interval === 0 && weekdays.includes(getIsoWeekday(day));
    }
    case 'monthly':
      return monthCount % schedule.interval === 0 && matchesMonthlyRule(day, schedule.monthlyRule ?? startDayRule);
    case 'yearly':
      return monthCount % (12 * schedule.interval) === 0 && matchesMonthlyRule(day, startDayRule);
  }
}
