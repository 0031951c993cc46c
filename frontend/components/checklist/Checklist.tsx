import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CHECKLIST_TEXT_LENGTH } from '../../constants/limits';
import { SPACING } from '../../constants/tokens';
import { moveItem } from '../../domain/checklist/checklistRules';
import type { ChecklistItem } from '../../domain/records/checklist';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { getRowPosition } from '../GroupedRow';
import { ScreenList } from '../ScreenList';
import { CheckableRow, type RowCheckboxProps } from './CheckableRow';
import { DraggedItem } from './DraggedItem';
import { EditableRow } from './EditableRow';
import { ItemCheckbox } from './ItemCheckbox';
import { TextEntrySheet } from './TextEntrySheet';
import { useChecklistActions, type ChecklistUpdater } from './useChecklistActions';
import { useDragReorder } from './useDragReorder';

interface Props {
  items: ChecklistItem[];
  /** Must keep its identity between renders, or every row renders again. */
  onUpdate: ChecklistUpdater;
  /** `readOnly` still checks and removes; `editing` rewords, reorders and removes, and does not check. */
  mode: 'checking' | 'editing' | 'readOnly';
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

  function renderItem({ item, index }: ListRenderItemInfo<ChecklistItem>): ReactElement {
    const rowProps = {
      item,
      actions,
      number: isNumbered ? index + 1 : undefined,
      position: getRowPosition(index, items.length),
    };
    if (mode === 'editing') {
      const isDragged = item.id === drag?.item.id;
      return (
        <EditableRow
          {...rowProps}
          index={index}
          isDragged={isDragged}
          dragHandlers={dragHandlers}
          onEdit={setEditedItem}
        />
      );
    }
    const onEdit = mode === 'readOnly' ? undefined : setEditedItem;
    return <CheckableRow {...rowProps} CheckboxComponent={CheckboxComponent} onEdit={onEdit} />;
  }

  return (
    <View style={styles.container}>
      <ScreenList
        ref={listRef}
        animatesMoves
        testID="checklist"
        data={displayedItems}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={footer && styles.footer}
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
  footer: { paddingTop: SPACING.md },
});
