import { useIsFocused } from '@react-navigation/native';

import { findList, type ListCollection, type ListRecord } from '../../domain/lists/listRecords';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useAppState } from '../../hooks/useStore';

/** Returns a screen's list. A deleted list is still returned during the screen's exit transition. */
export function useList<Collection extends ListCollection>(
  collection: Collection,
  listId: string,
): ListRecord<Collection> | undefined {
  const list = useAppState(({ data }) => findList(data, collection, listId));
  const retainedList = useRetainedValue(list ?? null);
  return useIsFocused() ? list : (retainedList ?? undefined);
}
