import { z } from 'zod';

import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_CHECKLIST_ITEM_COUNT,
  MAX_CHECKLIST_TEXT_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../constants/limits';
import { toSingleLine } from '../checklist/checklistText';
import { checkSchedule, scheduleShape } from '../records/schedule';
import { DEFAULT_TIME } from '../reminders/reminderDrafts';
import { addDays } from '../time/dates';
import { toLocalDate, type LocalDateTime } from '../time/timeZones';
import type { Adaptation, ImportContext, ImportEntry, Series, SeriesZone } from './ImportEntry';
import { MAX_REMINDERS_PER_ENTRY } from './importLimits';

/** What a decoder writes for bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = '\uFFFD';

const scheduleSchema = z.object(scheduleShape).superRefine(checkSchedule);

export interface SourceTexts {
  title: string;
  paragraphs: string[];
  categoryNames: string[];
}

/** An entry in Aviso's terms, before the limits of a reminder apply. */
export interface SourceEntry extends SourceTexts {
  importKey: string;
  /** Each becomes a checklist item. */
  subtasks: SourceTexts[];
  alertOffsetsMin: number[];
  /** Empty for a task without a date. */
  seriesList: Series[];
  adaptations: Adaptation[];
}

export function createOneOff({ date, time }: LocalDateTime, { timezone, timezoneMode }: SeriesZone): Series {
  return { startDate: date, times: [time], recurrence: 'none', interval: 1, timezone, timezoneMode };
}

/** Cuts `text` to `maxLength` with an ellipsis, never inside a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

export function toEntryTitle(text: string): string {
  return truncateText(toSingleLine(text), MAX_TITLE_LENGTH);
}

function createProposedSeries({ now, timeZone }: ImportContext): Series {
  const date = addDays(toLocalDate(now, timeZone), 1);
  return createOneOff({ date, time: DEFAULT_TIME }, { timezone: timeZone, timezoneMode: 'device' });
}

function formatTags(categoryNames: string[]): string {
  return categoryNames.map((name) => `#${name}`).join(' ');
}

/** A checklist item has only a title, so the other texts of a sub-task go in the notes. */
function listSubtaskParagraphs({ title, paragraphs, categoryNames }: SourceTexts): string[] {
  return [...paragraphs, formatTags(categoryNames)].filter(Boolean).map((paragraph) => `${title}: ${paragraph}`);
}

/** Fits `source` to the limits of a reminder. Text that does not fit its field moves to the notes. */
export function buildEntry(source: SourceEntry, context: ImportContext): ImportEntry {
  const { importKey, seriesList } = source;
  const fullTitle = toSingleLine(source.title);
  const title = toEntryTitle(fullTitle);
  if (title === '') return { status: 'rejected', title, reason: 'noTitle' };
  const scheduleIssue = seriesList.flatMap((series) => scheduleSchema.safeParse(series).error?.issues ?? [])[0];
  if (scheduleIssue?.path[0] === 'startDate') return { status: 'rejected', title, reason: 'invalidDate' };
  if (scheduleIssue || seriesList.length > MAX_REMINDERS_PER_ENTRY) {
    return { status: 'rejected', title, reason: 'unsupportedRule' };
  }

  const itemTexts = source.subtasks.map((subtask) => toSingleLine(subtask.title)).filter(Boolean);
  const overflowingItems = itemTexts.filter(
    (text, index) => index >= MAX_CHECKLIST_ITEM_COUNT || text.length > MAX_CHECKLIST_TEXT_LENGTH,
  );
  const [categoryName, ...extraCategoryNames] = new Set(source.categoryNames.map(toSingleLine).filter(Boolean));
  const notes = [
    title === fullTitle ? '' : fullTitle,
    ...source.paragraphs,
    ...source.subtasks.flatMap(listSubtaskParagraphs),
    overflowingItems.join('\n'),
    formatTags(extraCategoryNames),
  ]
    .map((paragraph) => paragraph.trim())
    .filter(Boolean)
    .join('\n\n');

  const adaptations = [...source.adaptations];
  if (seriesList.length > 1) adaptations.unshift({ type: 'split', count: seriesList.length });
  if (title !== fullTitle) adaptations.push({ type: 'longTitle' });
  if (notes.length > MAX_NOTES_LENGTH) adaptations.push({ type: 'longNotes' });
  if (overflowingItems.length > 0) adaptations.push({ type: 'longChecklist' });
  if (extraCategoryNames.length > 0) adaptations.push({ type: 'extraCategories' });
  if ([title, notes, categoryName, ...itemTexts].some((text) => text?.includes(REPLACEMENT_CHARACTER))) {
    adaptations.push({ type: 'damagedText' });
  }

  const isUndated = seriesList.length === 0;
  return {
    status: 'importable',
    importKey,
    title,
    notes: truncateText(notes, MAX_NOTES_LENGTH) || undefined,
    checklistTexts: itemTexts
      .slice(0, MAX_CHECKLIST_ITEM_COUNT)
      .map((text) => truncateText(text, MAX_CHECKLIST_TEXT_LENGTH)),
    categoryName: categoryName && truncateText(categoryName, MAX_CATEGORY_NAME_LENGTH),
    alertOffsetsMin: isUndated ? [] : source.alertOffsetsMin,
    seriesList: isUndated ? [createProposedSeries(context)] : seriesList,
    isUndated,
    adaptations,
  };
}
