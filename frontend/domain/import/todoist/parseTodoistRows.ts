import Papa from 'papaparse';

import { foldText } from '../../text/foldText';

const COLUMNS = [
  'type',
  'content',
  'description',
  'indent',
  'date',
  'date_lang',
  'timezone',
  'deadline',
  'deadline_lang',
  'reminder_type',
  'reminder_offset',
  'reminder_date',
] as const;
const DELIMITERS = [',', ';', '\t', '|'];
/** A title and empty rows may precede the header. */
const MAX_HEADER_LINE_INDEX = 50;
/** Each error can cost a scan of the rest of the file. */
const MAX_QUOTE_ERROR_COUNT = 50;
const NON_TASK_TYPES = ['section', 'note', 'meta', 'reminder'];

export type TodoistRow = Record<(typeof COLUMNS)[number], string> & {
  /** The row has an unbalanced quote. */
  isMalformed: boolean;
};

function toColumnName(cell: string): string {
  return foldText(cell.trim()).replace(/[\s-]+/g, '_');
}

/** Papa Parse's own delimiter guess looks at the first rows, where a title would mislead it. */
function findHeader(text: string): { offset: number; delimiter: string; columnNames: string[] } | undefined {
  let offset = 0;
  for (const line of text.split('\n', MAX_HEADER_LINE_INDEX + 1)) {
    offset += line.length + 1;
    if (!/content/i.test(line)) continue;
    for (const delimiter of DELIMITERS) {
      const columnNames = (Papa.parse<string[]>(line, { delimiter }).data[0] ?? []).map(toColumnName);
      if (columnNames.includes('type') && columnNames.includes('content')) return { offset, delimiter, columnNames };
    }
  }
  return undefined;
}

function toRow(cells: string[], columnNames: string[], isMalformed: boolean): TodoistRow {
  const fields = COLUMNS.map((column) => [column, cells[columnNames.indexOf(column)]?.trim() ?? '']);
  const row = Object.fromEntries(fields) as Record<(typeof COLUMNS)[number], string>;
  return { ...row, type: row.type.toLowerCase(), isMalformed };
}

/** Returns the non-empty rows of `text`, whose lines end in LF. */
export function parseTodoistRows(text: string, maxTaskCount: number): TodoistRow[] | 'notTodoist' | 'tooManyTasks' {
  const header = findHeader(text);
  if (!header) return 'notTodoist';
  const { delimiter, columnNames } = header;
  const rows: TodoistRow[] = [];
  let taskCount = 0;

  /** An unbalanced quote takes in the lines after it, so parsing stops there. Returns the text left to parse. */
  function parseUntilError(body: string): string {
    let rowStart = 0;
    let remainder = '';
    Papa.parse<string[]>(body, {
      delimiter,
      newline: '\n',
      step({ data, errors, meta }, parser) {
        const isMalformed = errors.length > 0;
        const [firstLine = ''] = isMalformed ? body.slice(rowStart).split('\n', 1) : [];
        const row = toRow(isMalformed ? firstLine.split(delimiter) : data, columnNames, isMalformed);
        if (COLUMNS.some((column) => row[column] !== '')) {
          rows.push(row);
          if (!NON_TASK_TYPES.includes(row.type)) taskCount += 1;
        }
        if (isMalformed) remainder = body.slice(rowStart + firstLine.length + 1);
        if (isMalformed || taskCount > maxTaskCount) parser.abort();
        rowStart = meta.cursor;
      },
    });
    return remainder;
  }

  let remainder = text.slice(header.offset);
  for (let errorCount = 0; remainder !== ''; errorCount++) {
    if (errorCount > MAX_QUOTE_ERROR_COUNT) return 'notTodoist';
    remainder = parseUntilError(remainder);
  }
  return taskCount > maxTaskCount ? 'tooManyTasks' : rows;
}
