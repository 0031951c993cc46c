import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CHECKLIST_ITEM_COUNT } from '../../constants/limits';
import {
  listCheckedIds,
  moveItem,
  removeItems,
  renameItem,
  restoreItems,
  setItemsDone,
  toggleItem,
  type ChecklistUpdate,
} from '../../domain/checklist/checklistRules';
import type { ChecklistItem } from '../../domain/records/checklist';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useStore';
import { showToast } from '../toast';

/** Calls `update` synchronously with the current items and stores the result. Returns false when the write failed. */
export type ChecklistUpdater = (update: ChecklistUpdate) => boolean;

/** A boolean result is false when the write failed. The other actions offer Undo. */
export interface ChecklistActions {
  toggleItem: (itemId: string) => boolean;
  renameItem: (itemId: string, text: string) => boolean;
  moveItem: (itemId: string, toIndex: number) => boolean;
  removeItem: (item: ChecklistItem) => void;
  removeCheckedItems: (items: readonly ChecklistItem[]) => void;
  uncheckItems: (items: readonly ChecklistItem[]) => void;
}

/** The result keeps its identity as long as `onUpdate` does. */
export function useChecklistActions(onUpdate: ChecklistUpdater): ChecklistActions {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { haptics } = useServices();
  const limitMessage = t('checklist.errors.full', { limit: formatNumber(MAX_CHECKLIST_ITEM_COUNT) });

  return useMemo(() => {
    function offerUndo(message: string, undo: ChecklistUpdate): void {
      showToast({ message, action: { label: t('common.actions.undo'), onPress: () => onUpdate(undo) } });
    }

    function removeWithUndo(itemIds: string[], message: string): void {
      let previousItems: ChecklistItem[] = [];
      const isStored = onUpdate((items) => {
        previousItems = items;
        return removeItems(items, itemIds);
      });
      if (!isStored) return;
      offerUndo(message, (items) => {
        const restoredItems = restoreItems(items, previousItems, itemIds);
        if (!restoredItems) showToast({ tone: 'error', message: limitMessage });
        return restoredItems ?? items;
      });
    }

    return {
      toggleItem: (itemId) => {
        const isStored = onUpdate((items) => toggleItem(items, itemId));
        if (isStored) haptics.playSelection();
        return isStored;
      },
      renameItem: (itemId, text) => onUpdate((items) => renameItem(items, itemId, text)),
      moveItem: (itemId, toIndex) => onUpdate((items) => moveItem(items, itemId, toIndex)),
      removeItem: ({ id, text }) => removeWithUndo([id], t('checklist.removed', { text })),
      removeCheckedItems: (items) => {
        const itemIds = listCheckedIds(items);
        removeWithUndo(itemIds, t('checklist.removedChecked', { count: itemIds.length }));
      },
      uncheckItems: (items) => {
        const itemIds = listCheckedIds(items);
        if (!onUpdate((current) => setItemsDone(current, itemIds, false))) return;
        offerUndo(t('checklist.unchecked', { count: itemIds.length }), (current) =>
          setItemsDone(current, itemIds, true),
        );
      },
    };
  }, [onUpdate, t, haptics, limitMessage]);
}
