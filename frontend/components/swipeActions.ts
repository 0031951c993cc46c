import { createContext, use } from 'react';
import type { AccessibilityProps } from 'react-native';

import type { IconName } from '../constants/icons';
import type { Tone } from '../constants/themeColors';

export interface SwipeAction {
  /** Stable identifier, used as the accessibility action's name. */
  name: string;
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

export const SwipeActionsContext = createContext<readonly SwipeAction[]>([]);

/** Returns the props that offer the enclosing `SwipeableRow`'s actions on the element that a screen reader focuses. */
export function useSwipeAccessibility(): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  const actions = use(SwipeActionsContext);
  if (actions.length === 0) return {};
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: (event) => actions.find(({ name }) => name === event.nativeEvent.actionName)?.onPress(),
  };
}

/** True from the start of a swipe until the row has closed again. */
export const RowSwipedContext = createContext(false);

/** Returns a handler that skips `onPress` while the enclosing row is swiped, so that releasing a swipe presses nothing. */
export function usePressUnlessSwiped(onPress: (() => void) | undefined): () => void {
  const isSwiped = use(RowSwipedContext);
  return () => {
    if (!isSwiped) onPress?.();
  };
}
