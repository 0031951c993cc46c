import type { ProgressCallback } from '../../backup/backupFormat';
import { toSingleLine } from '../../checklist/checklistText';
import { getOrCreate } from '../../getOrCreate';
import { buildEntry, toEntryTitle, type SourceEntry, type SourceTexts } from '../buildEntry';
import { fitAlerts } from '../fitAlerts';
import type { Adaptation, ImportContext, ImportEntry, ImportFileResult } from '../ImportEntry';
import { MAX_IMPORT_ENTRY_COUNT } from '../importLimits';
import { groupRows, type ProjectNote, type Task } from './groupRows';
import { parseTodoistRows, type TodoistRow } from './parseTodoistRows';
import { readDatePhrase, type DatePhrase, type DatePhraseResult } from './readDatePhrase';

const LABEL = /(?:^|\s)@([^\s@]+)/g;
/** Marks a task that Todoist shows without a check box. */
const HEADING_MARKER = /^\* /;
const MAX_KEY_PART_LENGTH = 120;

function getTitle({ content }: TodoistRow): string {
  return toSingleLine(content.replace(HEADING_MARKER, '').replace(LABEL, '')) || content;
}

function readTexts({ row, comments }: Task): SourceTexts {
  const labels = [...row.content.matchAll(LABEL)].map(([, label = '']) => label);
  return { title: getTitle(row), paragraphs: [row.description, ...comments], categoryNames: labels };
}

function joinKeyParts(parts: string[]): string {
  return ['todoist', ...parts.map((part) => toSingleLine(part).slice(0, MAX_KEY_PART_LENGTH))].join('|');
}

/** Todoist exports no IDs. A calendar date counts by its value, since a spreadsheet rewrites its text. */
function getImportKey({ row, sectionName, parent }: Task, date: DatePhraseResult | undefined): string {
  const isCalendarDate =
    date?.status === 'understood' &&
    date.series.recurrence === 'none' &&
    !date.adaptations.some(({ type }) => type === 'relativeDate');
  const dateKey = isCalendarDate ? `${date.series.startDate} ${date.series.times.join()}` : row.date || row.deadline;
  return joinKeyParts([sectionName, parent ? getTitle(parent.row) : '', row.content, dateKey, row.description]);
}

function hasOffset(reminderRow: TodoistRow): boolean {
  return reminderRow.reminder_type === 'relative' && /^\d+$/.test(reminderRow.reminder_offset);
}

function convertTask(
  task: Task,
  readDate: (phrase: DatePhrase) => DatePhraseResult,
  context: ImportContext,
): ImportEntry {
  const { row, reminderRows } = task;
  const { title, paragraphs, categoryNames } = readTexts(task);
  if (row.isMalformed || row.type !== 'task') {
    return { status: 'rejected', title: toEntryTitle(title || row.type), reason: 'malformed' };
  }

  const text = toSingleLine(row.date || row.deadline);
  const languageCode = row.date ? row.date_lang : row.deadline_lang;
  const date = text === '' ? undefined : readDate({ text, languageCode, zoneName: row.timezone });
  if (date?.status === 'ended') return { status: 'omitted', title: toEntryTitle(title), reason: 'past' };

  const alerts = fitAlerts([
    0,
    ...reminderRows.filter(hasOffset).map(({ reminder_offset }) => Number(reminder_offset)),
  ]);
  const adaptations: Adaptation[] = date?.status === 'understood' ? [...date.adaptations, ...alerts.adaptations] : [];
  if (date?.status === 'notUnderstood') {
    paragraphs.unshift(text);
    adaptations.push({ type: 'dateNotUnderstood', text: toEntryTitle(text) });
  }
  if (row.date !== '' && row.deadline !== '') {
    paragraphs.unshift(context.describeDeadline(row.deadline));
    adaptations.push({ type: 'deadline', text: toEntryTitle(row.deadline) });
  }
  const otherReminderTexts = reminderRows
    .filter((reminderRow) => !hasOffset(reminderRow))
    .map(({ reminder_date, reminder_type }) => reminder_date || reminder_type);
  for (const reminderText of new Set(otherReminderTexts)) {
    paragraphs.push(reminderText);
    adaptations.push({ type: 'alertInNotes', text: toEntryTitle(reminderText) });
  }

  const source: SourceEntry = {
    importKey: getImportKey(task, date),
    title,
    paragraphs,
    subtasks: task.subtasks.map(readTexts),
    categoryNames: [task.sectionName, ...categoryNames],
    alertOffsetsMin: alerts.alertOffsetsMin,
    seriesList: date?.status === 'understood' ? [date.series] : [],
    adaptations,
  };
  return buildEntry(source, context);
}

function convertProjectNote({ text, sectionName }: ProjectNote, context: ImportContext): ImportEntry {
  const source: SourceEntry = {
    importKey: joinKeyParts([sectionName, text]),
    title: text,
    paragraphs: [],
    subtasks: [],
    categoryNames: [sectionName],
    alertOffsetsMin: [],
    seriesList: [],
    adaptations: [{ type: 'projectNote' }],
  };
  return buildEntry(source, context);
}

/** Reads the tasks of a Todoist project from `text`, whose lines end in LF. */
export async function readTodoistCsv(
  text: string,
  context: ImportContext,
  onProgress: ProgressCallback,
): Promise<ImportFileResult> {
  const rows = parseTodoistRows(text, MAX_IMPORT_ENTRY_COUNT);
  if (rows === 'notTodoist') return { status: 'refused', cause: 'unknownFormat' };
  if (rows === 'tooManyTasks') return { status: 'refused', cause: 'tooManyEntries' };
  const { tasks, projectNotes } = groupRows(rows);
  if (tasks.length + projectNotes.length > MAX_IMPORT_ENTRY_COUNT)
    return { status: 'refused', cause: 'tooManyEntries' };

  const datesByPhrase = new Map<string, DatePhraseResult>();
  const readDate = (phrase: DatePhrase): DatePhraseResult =>
    getOrCreate(datesByPhrase, JSON.stringify(phrase), () => readDatePhrase(phrase, context));
  const entries = projectNotes.map((note) => convertProjectNote(note, context));
  for (const [index, task] of tasks.entries()) {
    entries.push(convertTask(task, readDate, context));
    await onProgress(index / tasks.length);
  }
  return { status: 'read', entries };
}
