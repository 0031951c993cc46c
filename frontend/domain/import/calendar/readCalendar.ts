import type { ProgressCallback } from '../../backup/backupFormat';
import { toEntryTitle } from '../buildEntry';
import type { ImportContext, ImportEntry, ImportFileResult } from '../ImportEntry';
import { MAX_IMPORT_ENTRY_COUNT } from '../importLimits';
import {
  findProperty,
  findRawSummary,
  getText,
  listProperties,
  parseComponent,
  splitComponents,
  type Component,
} from './components';
import { createZoneResolver } from './createZoneResolver';
import { findAbsoluteTrigger } from './readAlerts';
import { findOmissionReason, hasOwnContent, readCalendarEntry, type CalendarItem } from './readCalendarEntry';
import { isRecurring } from './readSeries';

export function isCalendar(text: string): boolean {
  return /^\s?BEGIN:VCALENDAR[ \t]*$/im.test(text);
}

function isOverride(component: Component): boolean {
  return findProperty(component, 'recurrence-id') !== undefined;
}

/** Returns the parent's UID for an open sub-task without a date of its own, and an empty string otherwise. */
function getChecklistParentUid(component: Component): string {
  const isDated =
    findProperty(component, 'due') ?? findProperty(component, 'dtstart') ?? findAbsoluteTrigger(component);
  if (component[0] !== 'vtodo' || isDated || findOmissionReason(component)) return '';
  const relations = listProperties(component, 'related-to');
  return String(relations.find(([, { reltype = 'PARENT' }]) => reltype.toUpperCase() === 'PARENT')?.[3] ?? '');
}

/** Overrides join their series, and undated sub-tasks their parent. Returns the items that become entries. */
function groupComponents(components: Component[]): CalendarItem[] {
  const items = components.map((component): CalendarItem => ({ component, overrides: [], subtasks: [] }));
  // Reversed so that the first of several components with one UID wins, as it does among duplicates.
  const mainItems = items.filter(({ component }) => !isOverride(component)).reverse();
  const itemsByUid = new Map(mainItems.map((item) => [getText(item.component, 'uid'), item]));
  itemsByUid.delete('');

  return items.filter((item) => {
    const { component } = item;
    if (isOverride(component)) {
      const series = itemsByUid.get(getText(component, 'uid'));
      if (!series || !isRecurring(series.component)) return true;
      series.overrides.push(component);
      item.series = series.component;
      return hasOwnContent(component, series.component);
    }
    const parent = itemsByUid.get(getChecklistParentUid(component));
    if (!parent || findOmissionReason(parent.component) || getChecklistParentUid(parent.component) !== '') return true;
    parent.subtasks.push(component);
    return false;
  });
}

/** Reads the events, tasks and journal entries of an iCalendar `text` whose lines end in LF. */
export async function readCalendar(
  text: string,
  context: ImportContext,
  onProgress: ProgressCallback,
): Promise<ImportFileResult> {
  const componentTexts = splitComponents(text);
  if (componentTexts.filter(({ isTimeZone }) => !isTimeZone).length > MAX_IMPORT_ENTRY_COUNT) {
    return { status: 'refused', cause: 'tooManyEntries' };
  }

  const entries: ImportEntry[] = [];
  const components: Component[] = [];
  const zoneDefinitions: Component[] = [];
  for (const [index, componentText] of componentTexts.entries()) {
    const component = parseComponent(componentText);
    if (component) (componentText.isTimeZone ? zoneDefinitions : components).push(component);
    else if (!componentText.isTimeZone) {
      entries.push({ status: 'rejected', title: toEntryTitle(findRawSummary(componentText)), reason: 'malformed' });
    }
    await onProgress(index / componentTexts.length / 2);
  }

  const calendarContext = { ...context, resolveZone: createZoneResolver(zoneDefinitions, context) };
  const items = groupComponents(components);
  for (const [index, item] of items.entries()) {
    entries.push(readCalendarEntry(item, calendarContext));
    await onProgress((1 + index / items.length) / 2);
  }
  return { status: 'read', entries };
}
