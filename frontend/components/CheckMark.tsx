import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { DURATIONS, RADIUS } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { Icon } from './Icon';

const BORDER_WIDTH = 2;

interface Props {
  checked: boolean;
  shape: 'circle' | 'square';
  color: 'primary' | 'success';
}

/** The visual part of `CheckCircle`, `Checkbox` and `OptionRow`. It handles no input. */
export function CheckMark({ checked, shape, color }: Props): ReactElement {
  const { colors } = useAppTheme();
  const transitionDuration = useReducedMotion() ? 0 : DURATIONS.normal;
  return (
    <View style={styles[shape]}>
      <View
        style={[styles.layer, styles[shape], styles.outline, { borderColor: colors[checked ? color : 'outline'] }]}
      />
      <Animated.View
        style={[
          styles.layer,
          styles[shape],
          {
            backgroundColor: colors[color],
            opacity: checked ? 1 : 0,
            transform: [{ scale: checked ? 1 : 0.5 }],
            transitionProperty: ['opacity', 'transform'],
            transitionDuration,
          },
        ]}
      >
        <Icon name="check" size={18} color="surface" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: 28, height: 28, borderRadius: RADIUS.pill },
  square: { width: 24, height: 24, borderRadius: RADIUS.sm },
  layer: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  outline: { borderWidth: BORDER_WIDTH },
});
