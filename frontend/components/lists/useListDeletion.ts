import { useTranslation } from 'react-i18next';

import { getListName, type ListCollection, type ListRecord } from '../../domain/lists/listRecords';
import { useStore } from '../../hooks/useStore';
import { deleteList, saveList } from '../../store/listActions';
import { showToast } from '../toast';

/** Returns a function that deletes a list and offers Undo. It returns false when the write failed. */
export function useListDeletion(collection: ListCollection): (list: ListRecord) => boolean {
  const { t } = useTranslation();
  const store = useStore();
  return (list) => {
    const index = store.getState().data[collection].findIndex(({ id }) => id === list.id);
    if (!deleteList(store, collection, list.id)) return false;
    showToast({
      message: t('checklist.deleted', { name: getListName(list) }),
      action: { label: t('common.actions.undo'), onPress: () => saveList(store, collection, list, index) },
    });
    return true;
  };
}
