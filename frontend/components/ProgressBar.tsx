import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { DURATIONS, RADIUS } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';

interface Props {
  /** 0 to 1; a value outside the range is clamped. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  /** `hero` is for use inside a `HeroCard`. */
  variant?: 'default' | 'hero';
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ progress, label, variant = 'default', style }: Props): ReactElement {
  const { colors } = useAppTheme();
  const transitionDuration = useReducedMotion() ? 0 : DURATIONS.slow;
  const percentage = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  const isHero = variant === 'hero';
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[
        styles.track,
        { height: isHero ? 10 : 6, backgroundColor: isHero ? colors.heroTrack : colors.outlineVariant },
        style,
      ]}
    >
      <Animated.View
        style={[
          styles.fill,
          {
            width: `${percentage}%`,
            backgroundColor: isHero ? colors.accent : colors.primary,
            transitionProperty: 'width',
            transitionDuration,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
});
