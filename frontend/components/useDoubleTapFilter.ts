import { useRef } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

import { SIZES } from '../constants/tokens';
import { DOUBLE_PRESS_MS } from '../hooks/useDoublePressGuard';

interface Tap {
  pageY: number;
  timestamp: number;
}

// Shared by all controls, because the second tap lands on the control that has replaced the first.
let lastAcceptedTap: Tap | undefined;

function isSecondTap({ pageY, timestamp }: Tap): boolean {
  if (!lastAcceptedTap) return false;
  const isSamePosition = Math.abs(pageY - lastAcceptedTap.pageY) < SIZES.touchTarget / 2;
  return isSamePosition && Math.abs(timestamp - lastAcceptedTap.timestamp) < DOUBLE_PRESS_MS;
}

/** Returns press handlers that skip `onPress` for the second tap of a double tap. Quick taps on different rows all count. */
export function useDoubleTapFilter(onPress: () => void): Pick<PressableProps, 'onPressIn' | 'onPress'> {
  // Undefined for a press without a touch, such as TalkBack's.
  const tapRef = useRef<Tap>(undefined);

  function recordTap({ nativeEvent: { pageY, timestamp } }: GestureResponderEvent): void {
    tapRef.current = { pageY, timestamp };
  }

  function handlePress(): void {
    const tap = tapRef.current;
    tapRef.current = undefined;
    if (tap && isSecondTap(tap)) return;
    lastAcceptedTap = tap;
    onPress();
  }

  return { onPressIn: recordTap, onPress: handlePress };
}
