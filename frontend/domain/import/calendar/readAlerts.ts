import { MAX_ALERT_COUNT } from '../../../constants/limits';
import { MINUTE_MS } from '../../time/dates';
import { toInstant } from '../../time/timeZones';
import { fitAlerts, type EntryAlerts } from '../fitAlerts';
import { readTime, type CalendarTime } from './calendarTimes';
import { findProperty, getText, parseDurationMin, type Component, type Property } from './components';
import type { CalendarContext } from './readSeries';

/** Apple writes ACTION:NONE for a default alarm that the user removed. An alarm with RELATED-TO is a past snooze. */
function listAlarms(component: Component): Component[] {
  return component[2].filter(
    (alarm) =>
      alarm[0] === 'valarm' && getText(alarm, 'action').toUpperCase() !== 'NONE' && !findProperty(alarm, 'related-to'),
  );
}

/** An alarm that rings on arrival at a location has a placeholder trigger in 1976. */
function findTrigger(alarm: Component): Property | undefined {
  return findProperty(alarm, 'x-apple-proximity') ? undefined : findProperty(alarm, 'trigger');
}

export function listTriggers(component: Component): Property[] {
  return listAlarms(component)
    .map(findTrigger)
    .filter((trigger) => trigger !== undefined);
}

/** Returns the first trigger of `component` that is a date and time of its own. */
export function findAbsoluteTrigger(component: Component): Property | undefined {
  return listTriggers(component).find(([, , type]) => type === 'date-time');
}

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
  const trigger = findTrigger(alarm);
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
export function readAlerts(component: Component, due: CalendarTime, context: CalendarContext): EntryAlerts {
  const alarms = listAlarms(component);
  if (alarms.length === 0) return { alertOffsetsMin: [0], adaptations: [] };

  const dueAt = toInstant(due, due.timeZone ?? context.timeZone);
  const triggers = alarms.map((alarm) => findTriggerInstant(alarm, component, due, context));
  const offsetsMin = alarms.flatMap((alarm, index) => {
    const offsetMin = Math.round((dueAt - (triggers[index] ?? dueAt)) / MINUTE_MS);
    return listRepeatDelaysMin(alarm).map((delayMin) => offsetMin - delayMin);
  });
  const alerts = fitAlerts(offsetsMin);
  if (triggers.includes(null)) alerts.adaptations.unshift({ type: 'alertUnreadable' });
  return alerts;
}
