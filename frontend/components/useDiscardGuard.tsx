import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';

import { DiscardSheet } from './DiscardSheet';

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  discardSheet: ReactElement;
  /** Call it after saving or deleting, before navigating away. */
  allowLeaving: () => void;
}

/** While `hasChanges`, asks before any navigation removes the calling screen: close button, back button or gesture. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
    discardSheet: (
      <DiscardSheet
        visible={blockedAction !== null}
        onDiscard={discardChanges}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
