import { MINUTE_MS } from '../../time/dates';
import { toInstant, toLocalDate, toLocalDateTime } from '../../time/timeZones';
import { buildEntry, toEntryTitle, type SourceEntry, type SourceTexts } from '../buildEntry';
import { EntryError, type Adaptation, type ImportEntry, type OmissionReason } from '../ImportEntry';
import { readTime, toAllDay, type CalendarTime } from './calendarTimes';
import { findProperty, getText, listProperties, listValues, parseDurationMin, type Component } from './components';
import { findAbsoluteTrigger, listTriggers, readAlerts } from './readAlerts';
import { readNotes } from './readNotes';
import {
  createSingleSeries,
  isRecurring,
  readRecurringSeries,
  type CalendarContext,
  type Override,
} from './readSeries';

/** A VEVENT, VTODO or VJOURNAL with the components that belong to it. */
export interface CalendarItem {
  component: Component;
  /** Components with the same UID and a RECURRENCE-ID. */
  overrides: Component[];
  subtasks: Component[];
  /** The recurring component that `component` overrides. */
  series?: Component;
}

type Timing = Pick<SourceEntry, 'seriesList' | 'adaptations'>;

export function findOmissionReason(component: Component): OmissionReason | undefined {
  const status = getText(component, 'status').toUpperCase();
  if (status === 'CANCELLED') return 'cancelled';
  const isFinished = status === 'COMPLETED' || (status === '' && getText(component, 'completed') !== '');
  return isFinished ? 'finished' : undefined;
}

/** Tells whether `override` has a text or an alarm that a moved occurrence of `series` could not keep. */
export function hasOwnContent(override: Component, series: Component): boolean {
  const listContent = (component: Component): unknown[] => [
    getText(component, 'summary'),
    ...readNotes(component),
    ...listTriggers(component).map(([, , , value]) => value),
  ];
  const seriesContent = listContent(series);
  return listContent(override).some((value) => value !== '' && !seriesContent.includes(value));
}

function readStart(component: Component, { resolveZone, timeZone }: CalendarContext): CalendarTime | undefined {
  const start = readTime(findProperty(component, 'dtstart'), resolveZone);
  const isMarkedAllDay = getText(component, 'x-microsoft-cdo-alldayevent') === 'TRUE';
  return start && isMarkedAllDay ? toAllDay(start, timeZone) : start;
}

/** An event is due at its start; a task at its DUE, at the end of its DURATION, at its start, or else at its alarm. */
function readDueTime(component: Component, context: CalendarContext): CalendarTime | undefined {
  const start = readStart(component, context);
  if (component[0] !== 'vtodo') return start;
  const due = readTime(findProperty(component, 'due'), context.resolveZone);
  const lengthMin = parseDurationMin(getText(component, 'duration'));
  if (due || !start || !lengthMin) return due ?? start ?? readTime(findAbsoluteTrigger(component), context.resolveZone);
  return { ...start, ...toLocalDateTime(toInstant(start, 'UTC') + lengthMin * MINUTE_MS, 'UTC') };
}

function readOverride(override: Component, series: Component, context: CalendarContext): Override {
  const original = readTime(findProperty(override, 'recurrence-id'), context.resolveZone);
  if (!original) throw new EntryError('malformed', 'An override has no RECURRENCE-ID');
  const leavesSeries = findOmissionReason(override) !== undefined || hasOwnContent(override, series);
  return { original, movedTo: leavesSeries ? undefined : (readDueTime(override, context) ?? original) };
}

function isPast(due: CalendarTime, { now, timeZone }: CalendarContext): boolean {
  return due.isAllDay ? due.date < toLocalDate(now, timeZone) : toInstant(due, due.timeZone ?? timeZone) < now;
}

/** `seriesList` is empty when nothing is left to remind of. An overdue task is never dropped. */
function readTiming({ component, overrides }: CalendarItem, due: CalendarTime, context: CalendarContext): Timing {
  const isTask = component[0] === 'vtodo';
  if (!isRecurring(component)) {
    return { seriesList: isTask || !isPast(due, context) ? [createSingleSeries(due, context)] : [], adaptations: [] };
  }

  const changes = overrides.map((override) => readOverride(override, component, context));
  const { seriesList, adaptations } = readRecurringSeries(component, due, changes, context);
  if (overrides.some((override) => findProperty(override, 'recurrence-id')?.[1].range)) {
    adaptations.push({ type: 'laterChangesIgnored' });
  }
  if (!isTask) return { seriesList, adaptations };

  if (seriesList.length === 0) return { seriesList: [createSingleSeries(due, context)], adaptations: [] };
  const start = readStart(component, context);
  if (start && start.date !== due.date) adaptations.push({ type: 'repeatsFromDueDate' });
  if (due.date < toLocalDate(context.now, context.timeZone)) adaptations.push({ type: 'resumesAtNextDate' });
  return { seriesList, adaptations };
}

function getImportKey(component: Component): string {
  const uid = getText(component, 'uid');
  const names = uid === '' ? ['summary', 'dtstart', 'due', 'location'] : ['uid', 'recurrence-id'];
  return ['ics', ...names.map((name) => getText(component, name))].join('|');
}

/** Outlook omits from an override the title that it shares with its `series`. */
function readTexts(component: Component, series?: Component): SourceTexts {
  const paragraphs = readNotes(component);
  return {
    title: getText(component, 'summary') || (series && getText(series, 'summary')) || (paragraphs[0] ?? ''),
    paragraphs,
    categoryNames: listProperties(component, 'categories').flatMap(listValues).map(String),
  };
}

function convertItem(item: CalendarItem, context: CalendarContext): ImportEntry {
  const { component } = item;
  const texts = readTexts(component, item.series);
  const title = toEntryTitle(texts.title);
  const omissionReason = findOmissionReason(component);
  if (omissionReason) return { status: 'omitted', title, reason: omissionReason };

  const due = readDueTime(component, context);
  if (!due && component[0] === 'vevent') throw new EntryError('invalidDate', 'The event has no DTSTART');
  if (!due && isRecurring(component)) throw new EntryError('invalidDate', 'The recurring task has no DUE or DTSTART');
  const timing: Timing = due ? readTiming(item, due, context) : { seriesList: [], adaptations: [] };
  if (due && timing.seriesList.length === 0) return { status: 'omitted', title, reason: 'past' };

  const alerts = due ? readAlerts(component, due, context) : { alertOffsetsMin: [], adaptations: [] };
  const zoneAdaptations: Adaptation[] = due?.unknownZoneId
    ? [{ type: 'unknownTimeZone', text: due.unknownZoneId }]
    : [];
  const source: SourceEntry = {
    ...texts,
    importKey: getImportKey(component),
    subtasks: item.subtasks.map((subtask) => readTexts(subtask)),
    alertOffsetsMin: alerts.alertOffsetsMin,
    seriesList: timing.seriesList,
    adaptations: [...timing.adaptations, ...zoneAdaptations, ...alerts.adaptations],
  };
  return buildEntry(source, context);
}

export function readCalendarEntry(item: CalendarItem, context: CalendarContext): ImportEntry {
  try {
    return convertItem(item, context);
  } catch (error) {
    // Whatever one entry holds, the others are still imported.
    const reason = error instanceof EntryError ? error.reason : 'malformed';
    return { status: 'rejected', title: toEntryTitle(getText(item.component, 'summary')), reason };
  }
}
