import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { RADIUS, SIZES } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { CheckMark } from './CheckMark';
import { usePressUnlessSwiped } from './swipeActions';
import { useDoubleTapFilter } from './useDoubleTapFilter';

interface Props {
  checked: boolean;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
}

/** Completes the item of a row; pass it as the `control` of a `ListRow`. */
export function CheckCircle({ checked, label, onPress }: Props): ReactElement {
  const { colors } = useAppTheme();
  const pressHandlers = useDoubleTapFilter(usePressUnlessSwiped(onPress));
  return (
    <Pressable
      {...pressHandlers}
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      style={({ pressed }) => [styles.target, pressed && { backgroundColor: colors.successContainer }]}
    >
      <CheckMark checked={checked} shape="circle" color="success" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
