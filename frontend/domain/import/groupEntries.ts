import type { ImportEntry } from './ImportEntry';

/** In display order: what needs a decision comes first. */
export const ENTRY_GROUPS = ['rejected', 'adapted', 'exact', 'undated', 'duplicate', 'omitted'] as const;

export type EntryGroup = (typeof ENTRY_GROUPS)[number];

function getEntryGroup(entry: ImportEntry): EntryGroup {
  if (entry.status !== 'importable') return entry.status;
  if (entry.isUndated) return 'undated';
  return entry.adaptations.length > 0 ? 'adapted' : 'exact';
}

/** Returns, for each group, the indexes of its `entries`. */
export function groupEntryIndexes(entries: readonly ImportEntry[]): Record<EntryGroup, number[]> {
  const groups: Record<EntryGroup, number[]> = {
    rejected: [],
    adapted: [],
    exact: [],
    undated: [],
    duplicate: [],
    omitted: [],
  };
  entries.forEach((entry, index) => groups[getEntryGroup(entry)].push(index));
  return groups;
}
