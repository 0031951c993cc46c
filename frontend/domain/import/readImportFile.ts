import type { ProgressCallback } from '../backup/backupFormat';
import { isCalendar, readCalendar } from './calendar/readCalendar';
import type { ImportContext, ImportFileResult } from './ImportEntry';
import { readTodoistCsv } from './todoist/readTodoistCsv';

const ZIP_SIGNATURE = 'PK\u0003\u0004';

/** Reads an iCalendar file or a Todoist CSV file, whichever `fileText` is. */
export async function readImportFile(
  fileText: string,
  context: ImportContext,
  onProgress: ProgressCallback,
): Promise<ImportFileResult> {
  if (fileText.startsWith(ZIP_SIGNATURE)) return { status: 'refused', cause: 'archive' };
  const text = fileText.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  const result = isCalendar(text)
    ? await readCalendar(text, context, onProgress)
    : await readTodoistCsv(text, context, onProgress);
  return result.status === 'read' && result.entries.length === 0 ? { status: 'refused', cause: 'empty' } : result;
}
