import { countFreeSlots, type ChecklistUpdate } from '../domain/checklist/checklistRules';
import { toSingleLine } from '../domain/checklist/checklistText';
import { findList, unlinkPurgedReminders, type ListCollection, type ListRecord } from '../domain/lists/listRecords';
import { checklistItemSchema } from '../domain/records/checklist';
import { removeRecord, upsertRecord } from '../domain/records/recordLists';
import type { AppStore } from './AppStore';
import { commit } from './commit';
import { discardTripSuggestions } from './tripSuggestionActions';

/** Replaces the record that has `list`'s ID. A new one is inserted at `index`, by default last. It undoes `deleteList`. */
export function saveList<Collection extends ListCollection>(
  store: AppStore,
  collection: Collection,
  list: ListRecord<Collection>,
  index = Infinity,
): boolean {
  return commit(store, ({ data }) => {
    const lists: ListRecord[] = data[collection];
    const savedList: ListRecord = { ...list, items: unlinkPurgedReminders(list.items, data) };
    const savedLists = findList(data, collection, list.id)
      ? upsertRecord(lists, savedList)
      : [...lists.slice(0, index), savedList, ...lists.slice(index)];
    return { data: { [collection]: savedLists } };
  });
}

/** The reminders of a procedure's steps stay. */
export function deleteList(store: AppStore, collection: ListCollection, listId: string): boolean {
  const isStored = commit(store, ({ data }) => ({
    data: { [collection]: removeRecord<ListRecord>(data[collection], listId) },
  }));
  if (isStored && collection === 'trips') discardTripSuggestions(store, listId);
  return isStored;
}

/** Returns false when the write failed or `listId` no longer exists. */
export function updateListItems(
  store: AppStore,
  collection: ListCollection,
  listId: string,
  update: ChecklistUpdate,
): boolean {
  const list = findList(store.getState().data, collection, listId);
  return list !== undefined && saveList(store, collection, { ...list, items: update(list.items) });
}

/**
 * Appends an unchecked item. Returns false when the write failed, the trip no longer exists or its checklist is full, or
 * `text` is empty or longer than `MAX_CHECKLIST_TEXT_LENGTH`.
 */
export function addTripItem(
  store: AppStore,
  tripId: string,
  { text, fromAi }: { text: string; fromAi?: boolean },
): boolean {
  const trip = findList(store.getState().data, 'trips', tripId);
  const id = store.services.device.createUuid();
  const item = checklistItemSchema.safeParse({ id, text: toSingleLine(text), done: false, fromAi }).data;
  if (!trip || !item || countFreeSlots(trip.items) === 0) return false;
  return saveList(store, 'trips', { ...trip, items: [...trip.items, item] });
}
