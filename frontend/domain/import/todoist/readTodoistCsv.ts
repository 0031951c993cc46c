import type { ProgressCallback } from '../../backup/backupFormat';
import { toSingleLine } from '../../checklist/checklistText';
import { getOrCreate } from '../../getOrCreate';
import { buildEntry, toEntryTitle } from '../buildEntry';
import type { Adaptation, ImportContext, ImportEntry, ImportFileResult } from '../ImportEntry';
import { MAX_IMPORT_ENTRY_COUNT } from '../importLimits';
import { parseTodoistRows, type TodoistRow } from './parseTodoistRows';
import { readDatePhrase, type DatePhrase, type DatePhraseResult } from './readDatePhrase';

const LABEL = /(?:^|\s)@([^\s@]+)/g;
/** Marks a task that Todoist shows without a check box. */
const HEADING_MARKER = /^\* /;
const MAX_KEY_PART_LENGTH = 120;

interface Task {
  row: TodoistRow;
  sectionName: string;
  /** The title of the top-level task, for a sub-task. */
  parentTitle: string;
  comments: string[];
  subtasks: Task[];
}

function getTitle({ content }: TodoistRow): string {
  return toSingleLine(content.replace(HEADING_MARKER, '').replace(LABEL, '')) || content;
}

/** Returns the rows that become entries. A sub-task with a date is one as well, so that it keeps its alert. */
function groupRows(rows: TodoistRow[]): Task[] {
  const tasks: Task[] = [];
  let sectionName = '';
  let parent: Task | undefined;
  let lastTask: Task | undefined;
  for (const row of rows) {
    const type = row.isMalformed ? 'malformed' : row.type;
    if (type === 'section') {
      sectionName = row.content;
      parent = undefined;
      lastTask = undefined;
    } else if (type === 'note') {
      lastTask?.comments.push(row.content);
    } else if (type !== 'meta') {
      const owner = type === 'task' && Number.parseInt(row.indent, 10) > 1 ? parent : undefined;
      lastTask = { row, sectionName, parentTitle: owner ? getTitle(owner.row) : '', comments: [], subtasks: [] };
      owner?.subtasks.push(lastTask);
      if (!owner) parent = type === 'task' && row.content !== '' ? lastTask : undefined;
      if (!owner || row.date !== '' || row.deadline !== '') tasks.push(lastTask);
    }
  }
  return tasks;
}

function listParagraphs({ row, comments }: Task): string[] {
  return [row.description, ...comments].filter(Boolean);
}

/** Todoist exports no IDs. A calendar date counts by its value, since a spreadsheet rewrites its text. */
function getImportKey({ row, sectionName, parentTitle }: Task, date: DatePhraseResult | undefined): string {
  const isCalendarDate =
    date?.status === 'understood' &&
    date.series.recurrence === 'none' &&
    !date.adaptations.some(({ type }) => type === 'relativeDate');
  const dateKey = isCalendarDate ? `${date.series.startDate} ${date.series.times.join()}` : row.date || row.deadline;
  const parts = [sectionName, parentTitle, row.content, dateKey, row.description];
  return ['todoist', ...parts.map((part) => toSingleLine(part).slice(0, MAX_KEY_PART_LENGTH))].join('|');
}

function convertTask(
  task: Task,
  readDate: (phrase: DatePhrase) => DatePhraseResult,
  context: ImportContext,
): ImportEntry {
  const { row, subtasks } = task;
  const title = getTitle(row);
  if (row.isMalformed || row.type !== 'task') {
    return { status: 'rejected', title: toEntryTitle(title || row.type), reason: 'malformed' };
  }

  const text = toSingleLine(row.date || row.deadline);
  const languageCode = row.date ? row.date_lang : row.deadline_lang;
  const date = text === '' ? undefined : readDate({ text, languageCode, zoneName: row.timezone });
  if (date?.status === 'ended') return { status: 'omitted', title: toEntryTitle(title), reason: 'past' };

  const paragraphs = [
    ...listParagraphs(task),
    ...subtasks.flatMap((subtask) =>
      listParagraphs(subtask).map((paragraph) => `${getTitle(subtask.row)}: ${paragraph}`),
    ),
  ];
  const adaptations: Adaptation[] = date?.status === 'understood' ? [...date.adaptations] : [];
  if (date?.status === 'notUnderstood') {
    paragraphs.unshift(text);
    adaptations.push({ type: 'dateNotUnderstood', text: toEntryTitle(text) });
  }
  if (row.date !== '' && row.deadline !== '') {
    paragraphs.unshift(context.describeDeadline(row.deadline));
    adaptations.push({ type: 'deadline', text: toEntryTitle(row.deadline) });
  }

  const source = {
    importKey: getImportKey(task, date),
    title,
    paragraphs,
    checklistTexts: subtasks.map((subtask) => getTitle(subtask.row)),
    categoryNames: [task.sectionName, ...[...row.content.matchAll(LABEL)].map(([, label = '']) => label)],
    alertOffsetsMin: [0],
    seriesList: date?.status === 'understood' ? [date.series] : [],
    adaptations,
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

  const datesByPhrase = new Map<string, DatePhraseResult>();
  const readDate = (phrase: DatePhrase): DatePhraseResult =>
    getOrCreate(datesByPhrase, JSON.stringify(phrase), () => readDatePhrase(phrase, context));
  const tasks = groupRows(rows);
  const entries: ImportEntry[] = [];
  for (const [index, task] of tasks.entries()) {
    entries.push(convertTask(task, readDate, context));
    await onProgress(index / tasks.length);
  }
  return { status: 'read', entries };
}
