import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { DISABLED_OPACITY, DURATIONS } from '../constants/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  /** Whether the control is drawn faded. Defaults to `disabled`. */
  dimmed?: boolean;
  children: ReactNode;
}

/** A button that shrinks and fades while pressed. Under Reduce Motion it only fades. */
export function PressableScale({
  style,
  role = 'button',
  disabled,
  dimmed = disabled ?? false,
  ...pressableProps
}: Props): ReactElement {
  const pressProgress = useSharedValue(0);
  const scaleRange = useReducedMotion() ? 0 : 0.03;
  const baseOpacity = dimmed ? DISABLED_OPACITY : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: baseOpacity - pressProgress.get() * 0.15,
    transform: [{ scale: 1 - pressProgress.get() * scaleRange }],
  }));
  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: DURATIONS.fast }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: DURATIONS.fast }))}
      style={[style, animatedStyle]}
    />
  );
}
