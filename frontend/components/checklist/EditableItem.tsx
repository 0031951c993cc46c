import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SIZES, SPACING } from '../../constants/tokens';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { RowPressable } from '../RowPressable';
import { useSwipeAccessibility } from '../swipeActions';
import { describeItem, ItemLabel, type ItemLabelProps } from './ItemLabel';
import type { DragHandlers } from './useDragReorder';

/** Below the scroll view's own threshold, so that a drag from the handle never scrolls. */
const DRAG_ACTIVATION_DISTANCE = 2;

interface Props extends ItemLabelProps {
  index: number;
  dragHandlers: DragHandlers;
  onEdit: () => void;
  onRemove: () => void;
}

/** A row in editing mode: a remove button, the text, which opens its editor, and the drag handle. */
export function EditableItem({ index, dragHandlers, onEdit, onRemove, ...label }: Props): ReactElement {
  const { t } = useTranslation();
  const swipeAccessibility = useSwipeAccessibility();
  const { item } = label;
  const dragGesture = Gesture.Pan()
    .withTestId(`drag-${item.id}`)
    .runOnJS(true)
    .activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onStart(() => dragHandlers.startDrag(item, index))
    .onUpdate(({ translationY }) => dragHandlers.moveDrag(translationY))
    .onEnd((_event, isSuccessful) => dragHandlers.endDrag(isSuccessful));

  return (
    <View style={styles.row}>
      <IconButton
        icon="minus-circle"
        color="error"
        label={t('common.controls.remove', { label: item.text })}
        onPress={onRemove}
      />
      <RowPressable
        {...swipeAccessibility}
        aria-label={describeItem(label, t)}
        accessibilityHint={t('checklist.editHint')}
        onPress={onEdit}
        style={styles.content}
      >
        <ItemLabel {...label} />
      </RowPressable>
      {/* A screen reader reorders with the row's "Move up" and "Move down" actions. */}
      <GestureDetector gesture={dragGesture}>
        <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
          <Icon name="drag-horizontal-variant" color="onSurfaceVariant" />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs },
  content: { paddingHorizontal: 0 },
  handle: { width: SIZES.row, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
