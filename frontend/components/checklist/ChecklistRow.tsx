import { memo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChecklistItem } from '../../domain/records/checklist';
import { GroupedRow, type RowPosition } from '../GroupedRow';
import { SwipeableRow } from '../SwipeableRow';
import { SwipeActionsContext, type SwipeAction } from '../swipeActions';
import { EditableItem } from './EditableItem';
import type { ItemCheckboxProps } from './ItemCheckbox';
import type { ChecklistActions } from './useChecklistActions';
import type { DragHandlers } from './useDragReorder';

/** `readOnly` still checks and removes; `editing` rewords, reorders and removes, and does not check. */
export type ChecklistMode = 'checking' | 'editing' | 'readOnly';

export interface RowCheckboxProps extends ItemCheckboxProps {
  /** Returns false when the write failed. */
  onToggle: () => boolean;
}

interface Props {
  item: ChecklistItem;
  index: number;
  position: RowPosition;
  mode: ChecklistMode;
  isNumbered: boolean;
  isDragged: boolean;
  actions: ChecklistActions;
  dragHandlers: DragHandlers;
  CheckboxComponent: ComponentType<RowCheckboxProps>;
  onEdit: (item: ChecklistItem) => void;
}

export const ChecklistRow = memo(function ChecklistRow({
  item,
  index,
  position,
  mode,
  isNumbered,
  isDragged,
  actions,
  dragHandlers,
  CheckboxComponent,
  onEdit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const number = isNumbered ? index + 1 : undefined;
  const editItem = (): void => onEdit(item);
  const removeItem = (): void => actions.removeItem(item);

  if (mode === 'editing') {
    const moveActions: SwipeAction[] = [];
    if (position === 'middle' || position === 'last') {
      const onPress = (): boolean => actions.moveItem(item.id, index - 1);
      moveActions.push({ name: 'moveUp', label: t('checklist.moveUp'), icon: 'arrow-up', onPress });
    }
    if (position === 'middle' || position === 'first') {
      const onPress = (): boolean => actions.moveItem(item.id, index + 1);
      moveActions.push({ name: 'moveDown', label: t('checklist.moveDown'), icon: 'arrow-down', onPress });
    }
    return (
      <GroupedRow position={position}>
        <View style={isDragged && styles.dragged}>
          <SwipeActionsContext value={moveActions}>
            <EditableItem
              item={item}
              index={index}
              number={number}
              dragHandlers={dragHandlers}
              onEdit={editItem}
              onRemove={removeItem}
            />
          </SwipeActionsContext>
        </View>
      </GroupedRow>
    );
  }

  const canEdit = mode === 'checking';
  const swipeActions: SwipeAction[] = [
    { name: 'remove', label: t('common.actions.remove'), icon: 'delete', tone: 'error', onPress: removeItem },
  ];
  if (canEdit)
    swipeActions.unshift({ name: 'edit', label: t('common.actions.edit'), icon: 'pencil', onPress: editItem });
  return (
    <GroupedRow position={position}>
      <SwipeableRow actions={swipeActions} itemKey={item.id}>
        <CheckboxComponent
          item={item}
          number={number}
          onToggle={() => actions.toggleItem(item.id)}
          onLongPress={canEdit ? editItem : undefined}
        />
      </SwipeableRow>
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  // The row keeps its size, and so shows where the item will land.
  dragged: { opacity: 0 },
});
