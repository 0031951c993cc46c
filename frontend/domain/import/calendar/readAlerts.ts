import { MAX_ALERT_COUNT, MAX_ALERT_OFFSET_MIN } from '../../../constants/limits';
import { MINUTE_MS } from '../../time/dates';
import { toInstant } from '../../time/timeZones';
import type { Adaptation } from '../ImportEntry';
import { readTime, type CalendarTime } from './calendarTimes';
import { findProperty, getText, parseDurationMin, type Component } from './components';
import type { CalendarContext } from './readSeries';

/** Alarms of an all-day entry count from midnight. */
function toAnchorInstant(value: CalendarTime, timeZone: string): number {
  return toInstant(value.isAllDay ? { date: value.date, time: '00:00' } : value, value.timeZone ?? timeZone);
}

/** Returns when `alarm` first rings, or null when its trigger is unreadable. */
function findTriggerInstant(
  alarm: Component,
  parent: Component,
  due: CalendarTime,
  context: CalendarContext,
): number | null {
  const { resolveZone, timeZone } = context;
  const trigger = findProperty(alarm, 'trigger');
  if (!trigger) return null;
  const readInstant = (component: Component, name: string): number | undefined => {
    const value = readTime(findProperty(component, name), resolveZone);
    return value && toAnchorInstant(value, timeZone);
  };
  if (trigger[2] === 'date-time') return readInstant(alarm, 'trigger') ?? null;

  const delayMin = parseDurationMin(trigger[3]);
  if (delayMin === null) return null;
  const start = readInstant(parent, 'dtstart') ?? toAnchorInstant(due, timeZone);
  if (trigger[1].related?.toUpperCase() !== 'END') return start + delayMin * MINUTE_MS;
  const lengthMin = parseDurationMin(getText(parent, 'duration')) ?? 0;
  const end = readInstant(parent, 'due') ?? readInstant(parent, 'dtend') ?? start + lengthMin * MINUTE_MS;
  return end + delayMin * MINUTE_MS;
}

/** Lists the minutes from the first ring of `alarm` to each ring, up to one more than a reminder can hold. */
function listRepeatDelaysMin(alarm: Component): number[] {
  const intervalMin = parseDurationMin(getText(alarm, 'duration')) ?? 0;
  const repeatCount = Math.max(0, Math.min(Number(getText(alarm, 'repeat')) || 0, MAX_ALERT_COUNT));
  return Array.from({ length: repeatCount + 1 }, (_, index) => index * intervalMin);
}

/** Converts the alarms of `component` to offsets before `due`. Without any, the reminder alerts on time. */
export function readAlerts(
  component: Component,
  due: CalendarTime,
  context: CalendarContext,
): { alertOffsetsMin: number[]; adaptations: Adaptation[] } {
  // Apple writes ACTION:NONE for a default alarm that the user removed.
  const alarms = component[2].filter(
    (alarm) => alarm[0] === 'valarm' && getText(alarm, 'action').toUpperCase() !== 'NONE',
  );
  if (alarms.length === 0) return { alertOffsetsMin: [0], adaptations: [] };

  const dueAt = toInstant(due, due.timeZone ?? context.timeZone);
  const triggers = alarms.map((alarm) => findTriggerInstant(alarm, component, due, context));
  const offsetsMin = alarms.flatMap((alarm, index) => {
    const offsetMin = Math.round((dueAt - (triggers[index] ?? dueAt)) / MINUTE_MS);
    return listRepeatDelaysMin(alarm).map((delayMin) => offsetMin - delayMin);
  });
  const allowedOffsetsMin = [
    ...new Set(offsetsMin.map((offsetMin) => Math.max(0, Math.min(offsetMin, MAX_ALERT_OFFSET_MIN)))),
  ].sort((first, second) => first - second);

  const adaptations: Adaptation[] = [];
  if (triggers.includes(null)) adaptations.push({ type: 'alertUnreadable' });
  if (offsetsMin.some((offsetMin) => offsetMin > MAX_ALERT_OFFSET_MIN)) adaptations.push({ type: 'alertTooEarly' });
  if (offsetsMin.some((offsetMin) => offsetMin < 0)) adaptations.push({ type: 'alertAfterDueTime' });
  if (allowedOffsetsMin.length > MAX_ALERT_COUNT) adaptations.push({ type: 'tooManyAlerts' });
  return { alertOffsetsMin: allowedOffsetsMin.slice(0, MAX_ALERT_COUNT), adaptations };
}
