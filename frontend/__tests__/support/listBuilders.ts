import type { ChecklistItem } from '../../domain/records/checklist';
import type { Procedure, ShoppingList, Trip } from '../../domain/records/lists';
import { buildChecklist, createTestId } from './builders';

/** The first `doneCount` items are checked. */
export function buildItems(doneCount: number, ...texts: string[]): ChecklistItem[] {
  return buildChecklist(...texts).map((item, index) => ({ ...item, done: index < doneCount }));
}

export function buildShoppingList(fields: Partial<ShoppingList> = {}): ShoppingList {
  return { id: createTestId(), name: 'Groceries', items: [], ...fields };
}

export function buildTripRecord(fields: Partial<Trip> = {}): Trip {
  const dates = { startDate: '2027-03-22', endDate: '2027-03-27' };
  return { id: createTestId(), destination: 'Lisbon', ...dates, items: [], ...fields };
}

export function buildProcedure(fields: Partial<Procedure> = {}): Procedure {
  return { id: createTestId(), title: 'Passport', items: [], ...fields };
}
