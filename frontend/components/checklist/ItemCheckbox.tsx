import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { CheckMark } from '../CheckMark';
import { RowPressable } from '../RowPressable';
import { useSwipeAccessibility } from '../swipeActions';
import { describeItem, ItemLabel, type ItemLabelProps } from './ItemLabel';

export interface ItemCheckboxProps extends ItemLabelProps {
  onToggle: () => void;
  onLongPress?: () => void;
  /** Ignores presses and stays fully legible. */
  disabled?: boolean;
  /** A control beside the pressable area. */
  control?: ReactNode;
}

/** The row that checks an item, in every checklist. */
export function ItemCheckbox({ onToggle, onLongPress, disabled, control, ...label }: ItemCheckboxProps): ReactElement {
  const { t } = useTranslation();
  const swipeAccessibility = useSwipeAccessibility();
  const hasControl = Boolean(control);
  return (
    <View style={[styles.row, hasControl && styles.rowWithControl]}>
      <RowPressable
        {...swipeAccessibility}
        role="checkbox"
        aria-checked={label.item.done}
        aria-label={describeItem(label, t)}
        disabled={disabled}
        onPress={onToggle}
        onLongPress={onLongPress}
        style={[styles.content, hasControl && styles.contentWithControl]}
      >
        <CheckMark checked={label.item.done} shape="square" color="success" />
        <ItemLabel {...label} />
      </RowPressable>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  rowWithControl: { paddingRight: SPACING.xs },
  content: { opacity: 1 },
  contentWithControl: { paddingRight: 0 },
});
