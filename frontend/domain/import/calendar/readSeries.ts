import { MAX_DATE } from '../../../constants/limits';
import { addDays, maxDate } from '../../time/dates';
import { isSameDateTime, toLocalDate, type LocalDateTime } from '../../time/timeZones';
import { createOneOff } from '../buildEntry';
import { EntryError, type Adaptation, type ImportContext, type Series } from '../ImportEntry';
import { readTimes, toZone, type CalendarTime } from './calendarTimes';
import { findProperty, listProperties, type Component } from './components';
import { convertRule, type ConvertedRule } from './convertRule';
import type { ZoneResolver } from './createZoneResolver';
import { createUnsupportedRuleError, readRecurrenceRule } from './RecurrenceRule';
import { addSlot, dropPastExceptions, hasDateFrom, hasSeriesSlot, isRuleSlot, removeSlots } from './seriesExceptions';

export interface CalendarContext extends ImportContext {
  resolveZone: ZoneResolver;
}

/** One occurrence that the file changes. Without `movedTo` it leaves the series. */
export interface Override {
  original: CalendarTime;
  movedTo?: CalendarTime;
}

/** A date without a time stands for every occurrence of that day. */
function listMatchingSlots(value: CalendarTime, { times, timezone }: Series): LocalDateTime[] {
  return value.isAllDay ? times.map((time) => ({ date: value.date, time })) : [toZone(value, timezone)];
}

function toStorableSlot(value: CalendarTime, timeZone: string): LocalDateTime {
  if (value.date >= MAX_DATE) throw new EntryError('invalidDate', `The date ${value.date} is not before ${MAX_DATE}`);
  return toZone(value, timeZone);
}

function moveSlot(series: Series, original: CalendarTime, target: LocalDateTime): Series {
  const movedFrom = listMatchingSlots(original, series).find((slot) => hasSeriesSlot(series, slot));
  if (!movedFrom || isSameDateTime(movedFrom, target)) return series;
  if (isRuleSlot(series, movedFrom)) return addSlot(series, { ...target, movedFrom });
  return addSlot(removeSlots(series, [movedFrom]), target);
}

/** Returns the one-off series at `start`. An instant in another zone is restated in the device's. */
export function createSingleSeries(start: CalendarTime, { timeZone }: ImportContext): Series {
  return createOneOff(toZone(start, timeZone), {
    timezone: timeZone,
    timezoneMode: start.timeZone ? 'fixed' : 'device',
  });
}

export function isRecurring(component: Component): boolean {
  return findProperty(component, 'rrule') !== undefined || findProperty(component, 'rdate') !== undefined;
}

/** Returns the schedules of a recurring `component` that still have a date, with their exceptions. */
export function readRecurringSeries(
  component: Component,
  start: CalendarTime,
  overrides: Override[],
  context: CalendarContext,
): { seriesList: Series[]; adaptations: Adaptation[] } {
  const [ruleProperty, ...otherRules] = listProperties(component, 'rrule');
  if (otherRules.length > 0 || findProperty(component, 'exrule')) throw createUnsupportedRuleError('several rules');
  const timezone = start.timeZone ?? context.timeZone;
  const zone = { timezone, timezoneMode: start.timeZone ? 'fixed' : 'device' } as const;
  const today = toLocalDate(context.now, timezone);
  const readAllTimes = (name: string): CalendarTime[] =>
    listProperties(component, name).flatMap((property) => readTimes(property, context.resolveZone));

  const converted: ConvertedRule = ruleProperty
    ? convertRule(readRecurrenceRule(ruleProperty), { ...zone, start, today })
    : { seriesList: [], adaptations: [], includesStart: false };
  let { seriesList } = converted;

  for (const value of [...(converted.includesStart ? [] : [start]), ...readAllTimes('rdate')]) {
    const slot = toStorableSlot(value.isAllDay ? { ...value, time: start.time } : value, timezone);
    const [first, ...others] = seriesList;
    const isOverridden = overrides.some(({ original }) => original.date === value.date);
    if ((slot.date < today && !isOverridden) || seriesList.some((series) => hasSeriesSlot(series, slot))) continue;
    // A one-off reminder would lose its added slots when its date is edited.
    const takesAddedSlots = first !== undefined && first.recurrence !== 'none';
    seriesList = takesAddedSlots ? [addSlot(first, slot), ...others] : [...seriesList, createOneOff(slot, zone)];
  }

  // An old series can have thousands of past overrides. A date in another zone is up to two days apart.
  const oldestDate = addDays(today, -2);
  const moves = overrides.filter(
    ({ original, movedTo }) => movedTo && maxDate(original.date, movedTo.date) >= oldestDate,
  );
  const removedTimes = [
    ...readAllTimes('exdate'),
    ...overrides.filter(({ movedTo }) => !movedTo).map(({ original }) => original),
  ];
  seriesList = seriesList.map((series) => {
    let result = removeSlots(
      series,
      removedTimes.flatMap((value) => listMatchingSlots(value, series)),
    );
    for (const { original, movedTo } of moves) {
      if (movedTo) result = moveSlot(result, original, toStorableSlot(movedTo, timezone));
    }
    return dropPastExceptions(result, today);
  });
  return { seriesList: seriesList.filter((series) => hasDateFrom(series, today)), adaptations: converted.adaptations };
}
