import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { DISABLED_OPACITY, SIZES, SPACING } from '../constants/tokens';
import { usePressUnlessSwiped } from './swipeActions';

interface Props extends AccessibilityProps {
  onPress?: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  /** Style of the row's content, which is laid out horizontally. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** The base of every row: a ripple when it has `onPress`, static content otherwise. */
export function RowPressable({
  onPress,
  onLongPress,
  disabled,
  role = 'button',
  style,
  testID,
  children,
  ...accessibilityProps
}: Props): ReactElement {
  const handlePress = usePressUnlessSwiped(onPress);
  const contentStyle = [styles.content, disabled && styles.disabled, style];
  if (!onPress) {
    // An accessible view hides the controls inside it, so only a labelled row is read as one element.
    const isLabeled = accessibilityProps['aria-label'] !== undefined;
    return (
      <View
        {...accessibilityProps}
        accessible={isLabeled}
        role={isLabeled ? 'group' : undefined}
        testID={testID}
        style={[styles.container, contentStyle]}
      >
        {children}
      </View>
    );
  }
  return (
    <TouchableRipple
      {...accessibilityProps}
      role={role}
      disabled={disabled}
      onPress={handlePress}
      onLongPress={onLongPress}
      testID={testID}
      style={styles.container}
    >
      <View style={contentStyle}>{children}</View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  content: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
