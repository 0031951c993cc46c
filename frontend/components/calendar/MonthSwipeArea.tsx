import type { ReactElement, ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS, SPACING } from '../../constants/tokens';

const SWIPE_DISTANCE = 56;
/** dp per second. */
const SWIPE_VELOCITY = 500;
/** The content follows this share of the finger's movement. */
const DRAG_RATIO = 0.4;

interface Props {
  /** `monthOffset` is 1 for a swipe to the left, and -1 for one to the right. */
  onSwipe: (monthOffset: number) => void;
  children: ReactNode;
}

/** A mostly vertical drag fails the gesture, and scrolls the enclosing list. */
export function MonthSwipeArea({ onSwipe, children }: Props): ReactElement {
  const offset = useSharedValue(0);
  const swipeGesture = Gesture.Pan()
    .withTestId('month-swipe')
    .activeOffsetX([-SPACING.lg, SPACING.lg])
    .failOffsetY([-SPACING.lg, SPACING.lg])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      if (isCompleted && (Math.abs(translationX) > SWIPE_DISTANCE || Math.abs(velocityX) > SWIPE_VELOCITY)) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
        // The new month slides in from the opposite side.
        offset.set(-translationX * DRAG_RATIO);
      }
      offset.set(withTiming(0, { duration: DURATIONS.normal }));
    });
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <GestureDetector gesture={swipeGesture}>
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
