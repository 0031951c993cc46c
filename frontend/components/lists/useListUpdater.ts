import { useCallback } from 'react';

import type { ListCollection } from '../../domain/lists/listRecords';
import { useStore } from '../../hooks/useStore';
import { updateListItems } from '../../store/listActions';
import type { ChecklistUpdater } from '../checklist/useChecklistActions';

export function useListUpdater(collection: ListCollection, listId: string): ChecklistUpdater {
  const store = useStore();
  return useCallback((update) => updateListItems(store, collection, listId, update), [store, collection, listId]);
}
