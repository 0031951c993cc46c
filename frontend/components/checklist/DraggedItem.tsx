import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { GUTTER, RADIUS, SHADOWS, SIZES, SPACING } from '../../constants/tokens';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from '../Icon';
import { ItemLabel, type ItemLabelProps } from './ItemLabel';

interface Props extends ItemLabelProps {
  top: SharedValue<number>;
  height: number;
}

/** The raised copy of a row that follows the finger. */
export function DraggedItem({ top, height, ...label }: Props): ReactElement {
  const { colors } = useAppTheme();
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: top.get() }] }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.row, { height, backgroundColor: colors.surface, borderColor: colors.primary }, positionStyle]}
    >
      <ItemLabel {...label} />
      <Icon name="drag-horizontal-variant" color="primary" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: 0,
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SIZES.row,
    paddingRight: 14,
    borderRadius: RADIUS.card,
    borderWidth: SIZES.border,
    boxShadow: SHADOWS.raised,
    pointerEvents: 'none',
  },
});
