import { z } from 'zod';

import { getOrCreate } from '../getOrCreate';
import { dateSchema, idSchema, instantSchema, timeSchema } from './fields';

export const FINISHED_STATES = ['done', 'skipped', 'missed'] as const;

/** A finished occurrence, with the title, dose and checklist that it had. */
export const historyRowSchema = z.strictObject({
  reminderId: idSchema,
  date: dateSchema,
  time: timeSchema,
  dueAt: instantSchema,
  state: z.enum(FINISHED_STATES),
  /** Absent when the app recorded the occurrence as missed. */
  actedAt: instantSchema.optional(),
  title: z.string(),
  doseLabel: z.string().optional(),
  checklist: z.array(z.strictObject({ text: z.string(), done: z.boolean() })).optional(),
});

export type HistoryRow = z.infer<typeof historyRowSchema>;
export type FinishedState = HistoryRow['state'];

export function groupRowsByDate(rows: readonly HistoryRow[]): Map<string, HistoryRow[]> {
  const rowsByDate = new Map<string, HistoryRow[]>();
  const createGroup = (): HistoryRow[] => [];
  for (const row of rows) getOrCreate(rowsByDate, row.date, createGroup).push(row);
  return rowsByDate;
}
