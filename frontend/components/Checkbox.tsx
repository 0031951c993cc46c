import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from './CheckMark';
import { joinLabels, RowLabel } from './RowLabel';
import { RowPressable } from './RowPressable';
import { useSwipeAccessibility } from './swipeActions';

interface Props {
  label: string;
  hint?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** A checked `task` is struck through; a checked `choice`, such as a declaration, is not. */
  variant?: 'task' | 'choice';
  /** A control beside the pressable area, such as an `IconButton`. */
  control?: ReactNode;
  onLongPress?: () => void;
  /** Ignores presses and stays fully legible, as a read-only checklist must. */
  disabled?: boolean;
  testID?: string;
}

/** A whole row that toggles: the box, its label and an optional hint. */
export function Checkbox({
  label,
  hint,
  checked,
  onChange,
  variant = 'task',
  control,
  ...pressableProps
}: Props): ReactElement {
  const swipeAccessibility = useSwipeAccessibility();
  const isStruck = checked && variant === 'task';
  return (
    <View style={styles.row}>
      <RowPressable
        {...pressableProps}
        {...swipeAccessibility}
        role="checkbox"
        aria-checked={checked}
        aria-label={joinLabels(label, hint)}
        onPress={() => onChange(!checked)}
        style={styles.content}
      >
        <CheckMark checked={checked} shape="square" color={variant === 'task' ? 'success' : 'primary'} />
        <RowLabel label={label} hint={hint} struck={isStruck} color={isStruck ? 'onSurfaceVariant' : 'onSurface'} />
      </RowPressable>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { opacity: 1 },
});
