import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CHECKLIST_TEXT_LENGTH } from '../../constants/limits';
import { moveItem } from '../../domain/checklist/checklistRules';
import type { ChecklistItem } from '../../domain/records/checklist';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { getRowPosition } from '../GroupedRow';
import { ScreenList } from '../ScreenList';
import { ChecklistRow, type ChecklistMode, type RowCheckboxProps } from './ChecklistRow';
import { DraggedItem } from './DraggedItem';
import { ItemCheckbox } from './ItemCheckbox';
import { TextEntrySheet } from './TextEntrySheet';
import { useChecklistActions, type ChecklistUpdater } from './useChecklistActions';
import { useDragReorder } from './useDragReorder';

interface Props {
  items: ChecklistItem[];
  /** Must keep its identity between renders, or every row renders again. */
  onUpdate: ChecklistUpdater;
  mode: ChecklistMode;
  isNumbered?: boolean;
  /** Wraps `ItemCheckbox`, to give it a badge or a control. */
  CheckboxComponent?: ComponentType<RowCheckboxProps>;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState: ReactElement;
}

function getItemKey(item: ChecklistItem): string {
  return item.id;
}

/** A virtualised checklist, as the body of a screen or sheet that has `scrollable={false}`. `ItemComposer` adds to it. */
export function Checklist({
  items,
  onUpdate,
  mode,
  isNumbered = false,
  CheckboxComponent = ItemCheckbox,
  header,
  footer,
  emptyState,
}: Props): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ChecklistItem>>(null);
  const actions = useChecklistActions(onUpdate);
  const { drag, dragTop, dragHandlers } = useDragReorder(listRef, actions.moveItem);
  const [editedItem, setEditedItem] = useState<ChecklistItem | null>(null);
  const sheetItem = useRetainedValue(editedItem);
  const displayedItems = useMemo(() => (drag ? moveItem(items, drag.item.id, drag.toIndex) : items), [items, drag]);

  const previousItemsRef = useRef(items);
  useEffect(() => {
    const previousItems = previousItemsRef.current;
    previousItemsRef.current = items;
    const lastItem = items.at(-1);
    const isAppended = items.length > previousItems.length && lastItem?.id !== previousItems.at(-1)?.id;
    // Suggestions are added one after another from their own rows, which must stay under the finger.
    if (isAppended && !lastItem?.fromAi) {
      void listRef.current?.scrollToIndex({ index: items.length - 1, viewPosition: 0.75, animated: true });
    }
  }, [items]);

  const itemCount = items.length;
  const draggedId = drag?.item.id;
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<ChecklistItem>) => (
      <ChecklistRow
        item={item}
        index={index}
        position={getRowPosition(index, itemCount)}
        mode={mode}
        isNumbered={isNumbered}
        isDragged={item.id === draggedId}
        actions={actions}
        dragHandlers={dragHandlers}
        CheckboxComponent={CheckboxComponent}
        onEdit={setEditedItem}
      />
    ),
    [itemCount, mode, isNumbered, draggedId, actions, dragHandlers, CheckboxComponent],
  );

  return (
    <View style={styles.container}>
      <ScreenList
        ref={listRef}
        testID="checklist"
        data={displayedItems}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        scrollEnabled={drag === null}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={emptyState}
      />
      {drag && (
        <DraggedItem
          item={drag.item}
          number={isNumbered ? drag.toIndex + 1 : undefined}
          top={dragTop}
          height={drag.height}
        />
      )}
      <TextEntrySheet
        multiline
        visible={editedItem !== null}
        title={t(isNumbered ? 'checklist.editStep' : 'checklist.editItem')}
        label={t('checklist.text')}
        initialText={sheetItem?.text}
        maxLength={MAX_CHECKLIST_TEXT_LENGTH}
        onSubmit={(text) => editedItem !== null && actions.renameItem(editedItem.id, text)}
        onClose={() => setEditedItem(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
