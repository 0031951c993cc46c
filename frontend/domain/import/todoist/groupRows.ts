import type { TodoistRow } from './parseTodoistRows';

/** A row with the rows that belong to it. */
export interface Task {
  row: TodoistRow;
  sectionName: string;
  /** The top-level task, for a sub-task. */
  parent?: Task;
  comments: string[];
  reminderRows: TodoistRow[];
  subtasks: Task[];
}

/** A comment on, or the description of, the project or a section. */
export interface ProjectNote {
  text: string;
  sectionName: string;
}

/** Todoist writes an attachment as JSON inside its comment. */
const ATTACHMENT = /\[\[file \{[^{}]*"file_url": ?"([^"]+)"[^{}]*\}\]\]/g;

/** A sub-task with a date or a reminder is an entry as well as a checklist item, so that it keeps its alert. */
function isEntry({ row, parent, reminderRows }: Task): boolean {
  return !parent || row.date !== '' || row.deadline !== '' || reminderRows.length > 0;
}

/** Attaches each row to the task above it. Returns what becomes an entry. */
export function groupRows(rows: TodoistRow[]): { tasks: Task[]; projectNotes: ProjectNote[] } {
  const tasks: Task[] = [];
  const projectNotes: ProjectNote[] = [];
  let sectionName = '';
  let topLevelTask: Task | undefined;
  let lastTask: Task | undefined;
  for (const row of rows) {
    const type = row.isMalformed ? 'malformed' : row.type;
    if (type === 'section') {
      sectionName = row.content;
      topLevelTask = undefined;
      lastTask = undefined;
    }
    if (type === 'section' || type === 'meta') {
      projectNotes.push({ text: row.description, sectionName });
    } else if (type === 'note') {
      const text = row.content.replace(ATTACHMENT, '$1');
      if (lastTask) lastTask.comments.push(text);
      else projectNotes.push({ text, sectionName });
    } else if (type === 'reminder' && lastTask) {
      lastTask.reminderRows.push(row);
    } else {
      const parent = type === 'task' && Number.parseInt(row.indent, 10) > 1 ? topLevelTask : undefined;
      lastTask = { row, sectionName, parent, comments: [], reminderRows: [], subtasks: [] };
      tasks.push(lastTask);
      if (parent) parent.subtasks.push(lastTask);
      else topLevelTask = type === 'task' && row.content !== '' ? lastTask : undefined;
    }
  }
  return { tasks: tasks.filter(isEntry), projectNotes: projectNotes.filter(({ text }) => text !== '') };
}
