import { MAX_DATE } from '../../../constants/limits';
import { addDays, maxDate } from '../../time/dates';
import { isSameDateTime, toLocalDate, type LocalDateTime } from '../../time/timeZones';
import { createOneOff } from '../buildEntry';
import { EntryError, type Adaptation, type ImportContext, type Series, type SeriesZone } from '../ImportEntry';
import { readTimes, toAllDay, toZone, type CalendarTime } from './calendarTimes';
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

function findSlot(series: Series, value: CalendarTime): LocalDateTime | undefined {
  return listMatchingSlots(value, series).find((slot) => hasSeriesSlot(series, slot));
}

/** Adds `slot` to the first of `seriesList`, or as a one-off in `zone`, unless a series already has it. */
function includeSlot(seriesList: Series[], slot: LocalDateTime, zone: SeriesZone): Series[] {
  if (seriesList.some((series) => hasSeriesSlot(series, slot))) return seriesList;
  const [first, ...others] = seriesList;
  // A one-off reminder would lose its added slots when its date is edited.
  const takesAddedSlots = first !== undefined && first.recurrence !== 'none';
  return takesAddedSlots ? [addSlot(first, slot), ...others] : [...seriesList, createOneOff(slot, zone)];
}

function moveSlot(series: Series, original: CalendarTime, target: LocalDateTime): Series {
  const movedFrom = findSlot(series, original);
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
  const zone: SeriesZone = { timezone, timezoneMode: start.timeZone ? 'fixed' : 'device' };
  const today = toLocalDate(context.now, timezone);
  const readAllTimes = (name: string): CalendarTime[] =>
    listProperties(component, name).flatMap((property) => readTimes(property, context.resolveZone));
  const matchStartType = (value: CalendarTime): CalendarTime => (start.isAllDay ? toAllDay(value, timezone) : value);
  const changes = overrides.map(({ original, movedTo }) => ({ original: matchStartType(original), movedTo }));

  const rule = ruleProperty && readRecurrenceRule(ruleProperty);
  const converted: ConvertedRule = rule
    ? convertRule({ ...rule, until: rule.until && matchStartType(rule.until) }, { ...zone, start, today })
    : { seriesList: [], adaptations: [], includesStart: false };
  let { seriesList } = converted;

  for (const value of [...(converted.includesStart ? [] : [start]), ...readAllTimes('rdate')]) {
    const slot = toStorableSlot(value.isAllDay ? { ...value, time: start.time } : value, timezone);
    if (slot.date >= today) seriesList = includeSlot(seriesList, slot, zone);
  }

  const removedTimes = [
    ...readAllTimes('exdate').map(matchStartType),
    ...changes.filter(({ movedTo }) => !movedTo).map(({ original }) => original),
  ];
  seriesList = seriesList.map((series) =>
    removeSlots(
      series,
      removedTimes.flatMap((value) => listMatchingSlots(value, series)),
    ),
  );

  // An old series can have thousands of past overrides. A date in another zone is up to two days apart.
  const oldestDate = addDays(today, -2);
  for (const { original, movedTo } of changes) {
    if (!movedTo || maxDate(original.date, movedTo.date) < oldestDate) continue;
    const target = toStorableSlot(movedTo, timezone);
    seriesList = seriesList.some((series) => findSlot(series, original))
      ? seriesList.map((series) => moveSlot(series, original, target))
      : includeSlot(seriesList, target, zone);
  }

  return {
    seriesList: seriesList
      .map((series) => dropPastExceptions(series, today))
      .filter((series) => hasDateFrom(series, today)),
    adaptations: converted.adaptations,
  };
}
