import type { AppData } from '../records/appData';

export type RecordType = 'reminders' | 'categories' | 'expenses' | 'shoppingLists' | 'trips' | 'procedures';

export interface RecordCount {
  type: RecordType;
  count: number;
}

/** Omits the types without records, except reminders: a backup that has none must say so. */
export function countRecords(data: AppData): RecordCount[] {
  const otherTypes = ['categories', 'expenses', 'shoppingLists', 'trips', 'procedures'] as const;
  return [
    { type: 'reminders', count: Object.keys(data.reminders).length },
    ...otherTypes.map((type) => ({ type, count: data[type].length })).filter(({ count }) => count > 0),
  ];
}
