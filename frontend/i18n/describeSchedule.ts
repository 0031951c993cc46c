import type { TFunction } from 'i18next';

import type { DateRule, MonthlyRule, Schedule } from '../domain/records/schedule';
import { getWeekday, joinDate, splitDate } from '../domain/time/dates';
import type { Formatters } from './createFormatters';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

type NameWidth = 'long' | 'short';

/** "day 1", "the last day", "the second Wednesday" */
export function describeMonthlyRule(rule: MonthlyRule, t: TFunction, format: Formatters): string {
  if (rule === 'lastDay') return t('schedule.day.last');
  if ('monthDay' in rule) return t('schedule.day.ofMonth', { count: rule.monthDay });
  return t('schedule.day.ordinal', {
    ordinal: t(`schedule.ordinals.${rule.ordinal}`),
    weekday: format.getWeekdayName(rule.weekday),
  });
}

function describeDayOfYear(date: string, t: TFunction, format: Formatters): string {
  const { month, day } = splitDate(date);
  if (month === 2 && day === 29) return t('schedule.day.leap');
  // A date in the current year is formatted without its year.
  const name = format.formatMediumDate(joinDate(splitDate(format.today).year, month, day));
  return t('schedule.day.named', { name });
}

function describeWeeklyRule(rule: DateRule, width: NameWidth, t: TFunction, format: Formatters): string {
  const selectedWeekdays = rule.weekdays ?? [getWeekday(rule.startDate)];
  const weekdays = format.orderedWeekdays.filter((weekday) => selectedWeekdays.includes(weekday));
  if (rule.interval === 1 && weekdays.length === 7) return t('schedule.every.daily', { count: 1 });
  if (rule.interval === 1 && weekdays.join() === MONDAY_TO_FRIDAY.join()) return t('schedule.mondayToFriday');

  const period = t('schedule.every.weekly', { count: rule.interval });
  if (width === 'short' && weekdays.length > 1) {
    const days = weekdays.map((weekday) => format.getWeekdayName(weekday, 'short')).join(', ');
    return t('schedule.periodOnShortDays', { period, days });
  }
  const names = weekdays.map((weekday) => t('schedule.day.named', { name: format.getWeekdayName(weekday) }));
  return t('schedule.periodOn', { period, day: format.formatList(names) });
}

function describeDates(rule: DateRule, width: NameWidth, t: TFunction, format: Formatters): string {
  const { recurrence, startDate } = rule;
  if (recurrence === 'none') return format.capitalize(format.formatLongDate(startDate));
  if (recurrence === 'weekly') return describeWeeklyRule(rule, width, t, format);

  const period = t(`schedule.every.${recurrence}`, { count: rule.interval });
  if (recurrence === 'daily') return period;
  const day =
    recurrence === 'monthly'
      ? describeMonthlyRule(rule.monthlyRule ?? { monthDay: splitDate(startDate).day }, t, format)
      : describeDayOfYear(startDate, t, format);
  return t('schedule.periodOn', { period, day });
}

/** "Once", "Every day", "Every 2 weeks on Mon, Thu". The end date is left out. */
export function describeRecurrence(rule: DateRule, t: TFunction, format: Formatters): string {
  return rule.recurrence === 'none' ? t('schedule.once') : describeDates(rule, 'short', t, format);
}

/** "Friday 14 May at 09:30", "Every day at 08:00 and 20:00, until 30 June". There is no final full stop. */
export function describeSchedule(schedule: Schedule, t: TFunction, format: Formatters): string {
  const times = format.formatList([...schedule.times].sort().map(format.formatTime));
  const sentence = t('schedule.atTimes', {
    dates: describeDates(schedule, 'long', t, format),
    times,
    // The Spanish article agrees with the first displayed hour: "a la 1:00", "a las 2:00".
    count: Number.parseInt(times, 10),
  });
  if (schedule.recurrence === 'none' || schedule.endDate === undefined) return sentence;
  return t('schedule.until', { schedule: sentence, date: format.formatMediumDate(schedule.endDate) });
}

/** "New York" for `America/New_York`. Hermes has no localized names of time zones. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
