/** Replaces the element of `records` that has `record`'s ID, or appends `record`. */
export function upsertRecord<T extends { id: string }>(records: readonly T[], record: T): T[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((existing) => (existing.id === record.id ? record : existing))
    : [...records, record];
}

export function removeRecord<T extends { id: string }>(records: readonly T[], recordId: string): T[] {
  return records.filter(({ id }) => id !== recordId);
}

export function indexById<T extends { id: string }>(records: readonly T[]): Record<string, T> {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}
