import type { AppData } from '../records/appData';
import type { ChecklistItem } from '../records/checklist';

/** The collections of `AppData` whose records hold a checklist. */
export type ListCollection = 'shoppingLists' | 'trips' | 'procedures';

export type ListRecord<Collection extends ListCollection = ListCollection> = AppData[Collection][number];

export function findList<Collection extends ListCollection>(
  data: AppData,
  collection: Collection,
  listId: string | undefined,
): ListRecord<Collection> | undefined {
  const lists: ListRecord<Collection>[] = data[collection];
  return lists.find(({ id }) => id === listId);
}

export function getListName(list: ListRecord): string {
  if ('name' in list) return list.name;
  return 'title' in list ? list.title : list.destination;
}

/** An Undo can bring back a step whose reminder has been purged since. A reminder that awaits its purge stays linked. */
export function unlinkPurgedReminders(items: readonly ChecklistItem[], data: AppData): ChecklistItem[] {
  return items.map((item) => {
    const { reminderId } = item;
    if (reminderId === undefined || data.reminders[reminderId]) return item;
    return data.deletedReminders.some(({ id }) => id === reminderId) ? item : { ...item, reminderId: undefined };
  });
}
