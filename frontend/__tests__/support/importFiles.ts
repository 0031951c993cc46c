import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ImportableEntry, ImportContext, ImportEntry, ImportFileResult } from '../../domain/import/ImportEntry';
import { readImportFile } from '../../domain/import/readImportFile';
import { listSlots } from '../../domain/occurrences/listSlots';
import { buildDraft, PARIS, parseInstant, TODAY } from './builders';

const CONTEXT: ImportContext = {
  now: parseInstant('07:00'),
  timeZone: PARIS,
  language: 'en',
  localeTag: 'en-GB',
  describeDeadline: (deadline) => `Deadline: ${deadline}`,
};

export function readFixture(name: string): string {
  return readFileSync(path.join(__dirname, '../fixtures/import', name), 'utf8');
}

/** Builds a VEVENT from its content lines, with a default UID and title. */
export function buildEvent(...lines: string[]): string {
  return ['BEGIN:VEVENT', ...lines, 'UID:event', 'SUMMARY:Event', 'END:VEVENT'].join('\r\n');
}

export function buildCalendar(...components: string[]): string {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...components, 'END:VCALENDAR', ''].join('\r\n');
}

/** Reads `text` at 07:00 on `TODAY` in Paris. */
export function readText(text: string): Promise<ImportFileResult> {
  return readImportFile(text, CONTEXT, () => Promise.resolve());
}

export async function readEntries(text: string): Promise<ImportEntry[]> {
  const result = await readText(text);
  if (result.status === 'refused') throw new Error(`readImportFile refused the text as ${result.cause}`);
  return result.entries;
}

export async function readFirstImportable(text: string): Promise<ImportableEntry> {
  const [entry] = await readEntries(text);
  if (entry?.status !== 'importable') throw new Error(`The first entry is not importable: ${JSON.stringify(entry)}`);
  return entry;
}

/** Lists the occurrences of `entry` from `TODAY` through `toDate`, as `YYYY-MM-DD HH:mm` in the series' zone. */
export function listEntryTimes(entry: ImportEntry | undefined, toDate = '2030-12-31'): string[] {
  const seriesList = entry?.status === 'importable' ? entry.seriesList : [];
  return seriesList
    .flatMap((series) => listSlots({ ...buildDraft(), ...series }, { fromDate: TODAY, toDate }))
    .map(({ date, time }) => `${date} ${time}`)
    .sort();
}

export function listAdaptationTypes(entry: ImportableEntry): string[] {
  return entry.adaptations.map(({ type }) => type);
}

/** Returns `title: outcome`, where the outcome is the reason, the adaptations, `undated` or `exact`. */
export function summarizeEntry(entry: ImportEntry): string {
  if (entry.status !== 'importable') return `${entry.title}: ${'reason' in entry ? entry.reason : entry.status}`;
  return `${entry.title}: ${listAdaptationTypes(entry).join(', ') || (entry.isUndated ? 'undated' : 'exact')}`;
}
