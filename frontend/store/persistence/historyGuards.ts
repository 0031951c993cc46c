// A screen reads up to a month of History in one frame, which the zod schemas are too slow for.
// Writes, exports and snapshots validate every row with `historyRowSchema`.

import type { HistoryIndex } from '../../domain/history/HistoryReader';
import { TIME_PATTERN } from '../../domain/records/fields';
import { FINISHED_STATES, type HistoryRow } from '../../domain/records/historyRow';

const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;

type UnknownFields = Partial<Record<string, unknown>>;

function isObject(value: unknown): value is UnknownFields {
  return typeof value === 'object' && value !== null;
}

function isChecklistItem(item: unknown): boolean {
  return isObject(item) && typeof item.text === 'string' && typeof item.done === 'boolean';
}

function isHistoryRow(row: unknown): boolean {
  return (
    isObject(row) &&
    typeof row.reminderId === 'string' &&
    typeof row.date === 'string' &&
    DATE_PATTERN.test(row.date) &&
    typeof row.time === 'string' &&
    TIME_PATTERN.test(row.time) &&
    Number.isInteger(row.dueAt) &&
    (FINISHED_STATES as readonly unknown[]).includes(row.state) &&
    (row.actedAt === undefined || Number.isInteger(row.actedAt)) &&
    typeof row.title === 'string' &&
    (row.doseLabel === undefined || typeof row.doseLabel === 'string') &&
    (row.checklist === undefined || (Array.isArray(row.checklist) && row.checklist.every(isChecklistItem)))
  );
}

export function isPartition(value: unknown): value is HistoryRow[] {
  return Array.isArray(value) && value.every(isHistoryRow);
}

function isMonthSummary(summary: unknown): boolean {
  return (
    isObject(summary) &&
    Array.isArray(summary.days) &&
    summary.days.length > 0 &&
    summary.days.every(Number.isInteger) &&
    Number.isInteger(summary.done) &&
    Number.isInteger(summary.skipped) &&
    Number.isInteger(summary.missed)
  );
}

export function isHistoryIndex(value: unknown): value is HistoryIndex {
  return isObject(value) && !Array.isArray(value) && Object.values(value).every(isMonthSummary);
}
