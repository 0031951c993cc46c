import { z } from 'zod';

import { getRowId } from '../occurrences/occurrenceIds';
import { collectionsShape, type AppData } from '../records/appData';
import { hasUniqueIds, hasUniqueValues } from '../records/fields';
import { groupRowsByDate, historyRowSchema, type HistoryRow } from '../records/historyRow';
import { indexById } from '../records/recordLists';
import { reminderSchema } from '../records/reminder';
import { removeDanglingLinks } from '../reminders/reminderLinks';

export const BACKUP_VERSION = 1;

const BYTE_ORDER_MARK = /^\uFEFF/;
const RECORDS_PER_CHUNK = 500;

const versionSchema = z.object({ version: z.int() });

// The two long lists are validated in chunks.
const envelopeSchema = z.strictObject({
  version: z.literal(BACKUP_VERSION),
  exportedAt: z.iso.datetime({ offset: true }),
  ...collectionsShape,
  reminders: z.custom<unknown[]>(Array.isArray),
  history: z.custom<unknown[]>(Array.isArray),
});

export interface Backup {
  /** Epoch milliseconds. */
  exportedAt: number;
  data: AppData;
  history: HistoryRow[];
}

export type BackupParseResult = { status: 'valid'; backup: Backup } | { status: 'unreadable' | 'newerVersion' };

/** Receives a fraction from 0 to 1. A long task awaits it, which lets the caller yield to the event loop. */
export type ProgressCallback = (fraction: number) => Promise<void>;

/** Reminders that wait for Undo are left out, with their rows and the links to them. */
export function serializeBackup({ exportedAt, data, history }: Backup): string {
  const { reminders, deletedReminders, purgedReminderIds, ...collections } = data;
  return JSON.stringify({
    version: BACKUP_VERSION,
    exportedAt: new Date(exportedAt).toISOString(),
    ...collections,
    ...removeDanglingLinks(data),
    reminders: Object.values(reminders),
    history: history.filter((row) => reminders[row.reminderId]),
  });
}

async function parseInChunks<T>(schema: z.ZodType<T>, values: unknown[], onProgress: ProgressCallback): Promise<T[]> {
  const chunkSchema = z.array(schema);
  const records: T[] = [];
  for (let start = 0; start < values.length; start += RECORDS_PER_CHUNK) {
    await onProgress(start / values.length);
    records.push(...chunkSchema.parse(values.slice(start, start + RECORDS_PER_CHUNK)));
  }
  return records;
}

/** Checks that each row is unique and has a reminder, and that each unresolved miss has a missed row. */
function hasValidReferences({ data, history }: Backup): boolean {
  const reminders = Object.values(data.reminders);
  const unmatchedMissedIds = new Set(reminders.flatMap(({ unresolvedMissedIds }) => unresolvedMissedIds));
  // A row's ID contains its date, so one small set a date finds the duplicates.
  for (const rows of groupRowsByDate(history).values()) {
    if (!hasUniqueValues(rows.map(getRowId))) return false;
    for (const row of rows) {
      if (!data.reminders[row.reminderId]) return false;
      if (row.state === 'missed') unmatchedMissedIds.delete(getRowId(row));
    }
  }
  return unmatchedMissedIds.size === 0 && reminders.every(({ deletedAt }) => deletedAt === undefined);
}

async function parseCurrentVersion(json: unknown, onProgress: ProgressCallback): Promise<BackupParseResult> {
  const {
    version,
    exportedAt,
    reminders: reminderValues,
    history: rowValues,
    ...collections
  } = envelopeSchema.parse(json);
  const reminders = await parseInChunks(reminderSchema, reminderValues, () => onProgress(0));
  const history = await parseInChunks(historyRowSchema, rowValues, onProgress);
  const data = { ...collections, reminders: indexById(reminders), deletedReminders: [], purgedReminderIds: [] };
  const backup = { exportedAt: Date.parse(exportedAt), data: { ...data, ...removeDanglingLinks(data) }, history };
  return hasUniqueIds(reminders) && hasValidReferences(backup) ? { status: 'valid', backup } : { status: 'unreadable' };
}

export async function parseBackup(text: string, onProgress: ProgressCallback): Promise<BackupParseResult> {
  try {
    const json: unknown = JSON.parse(text.replace(BYTE_ORDER_MARK, ''));
    if (versionSchema.parse(json).version > BACKUP_VERSION) return { status: 'newerVersion' };
    return await parseCurrentVersion(json, onProgress);
  } catch (error) {
    if (error instanceof SyntaxError || error instanceof z.ZodError) return { status: 'unreadable' };
    throw error;
  }
}
