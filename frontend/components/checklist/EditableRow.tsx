import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SIZES, SPACING } from '../../constants/tokens';
import type { ChecklistItem } from '../../domain/records/checklist';
import { GroupedRow, type RowPosition } from '../GroupedRow';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { RowPressable } from '../RowPressable';
import { describeItem, ItemLabel } from './ItemLabel';
import type { ChecklistActions } from './useChecklistActions';
import type { DragHandlers } from './useDragReorder';

/** Below the scroll view's own threshold, so that a drag from the handle never scrolls. */
const DRAG_ACTIVATION_DISTANCE = 2;

const MOVE_ACTIONS = [
  { name: 'moveUp', indexOffset: -1, blockedPosition: 'first' },
  { name: 'moveDown', indexOffset: 1, blockedPosition: 'last' },
] as const;

interface Props {
  item: ChecklistItem;
  index: number;
  number: number | undefined;
  position: RowPosition;
  isDragged: boolean;
  actions: ChecklistActions;
  dragHandlers: DragHandlers;
  onEdit: (item: ChecklistItem) => void;
}

/** A remove button, the text, which opens its editor, and the drag handle. A screen reader moves it with actions. */
export const EditableRow = memo(function EditableRow({
  item,
  index,
  number,
  position,
  isDragged,
  actions,
  dragHandlers,
  onEdit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const moveActions = MOVE_ACTIONS.filter(({ blockedPosition }) => position !== 'only' && position !== blockedPosition);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onStart(() => dragHandlers.startDrag(item, index))
    .onUpdate(({ translationY }) => dragHandlers.moveDrag(translationY))
    .onEnd((_event, isSuccessful) => dragHandlers.endDrag(isSuccessful));

  function runMoveAction(actionName: string): void {
    const action = moveActions.find(({ name }) => name === actionName);
    if (action) actions.moveItem(item.id, index + action.indexOffset);
  }

  return (
    <GroupedRow position={position}>
      <View style={[styles.row, isDragged && styles.dragged]}>
        <IconButton
          icon="minus-circle"
          color="error"
          label={t('common.controls.remove', { label: item.text })}
          onPress={() => actions.removeItem(item)}
        />
        <RowPressable
          aria-label={describeItem({ item, number }, t)}
          accessibilityHint={t('checklist.editHint')}
          accessibilityActions={moveActions.map(({ name }) => ({ name, label: t(`checklist.${name}`) }))}
          onAccessibilityAction={({ nativeEvent }) => runMoveAction(nativeEvent.actionName)}
          onPress={() => onEdit(item)}
          style={styles.content}
        >
          <ItemLabel item={item} number={number} />
        </RowPressable>
        <GestureDetector gesture={dragGesture}>
          <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
            <Icon name="drag-horizontal-variant" color="onSurfaceVariant" />
          </View>
        </GestureDetector>
      </View>
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs },
  // The row keeps its size, and so shows where the item will land.
  dragged: { opacity: 0.25 },
  content: { paddingHorizontal: 0 },
  handle: { width: SIZES.row, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
