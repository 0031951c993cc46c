import { useEffect, useId, type ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { DURATIONS, SPACING } from '../constants/tokens';
import { closeToast, useToastState, type ToastOptions } from './toast';
import { ToastCard } from './ToastCard';

const TOAST_CONFIG: ToastConfig = {
  app: ({ props, isVisible }: ToastConfigParams<{ toast?: ToastOptions }>) =>
    props.toast ? <ToastCard toast={props.toast} isVisible={isVisible} /> : null,
};

interface Props {
  position: 'top' | 'bottom';
}

function ActiveToast({ position }: Props): ReactElement {
  const toast = useToastState((state) => state.toast);
  const bottomClearance = useToastState((state) => state.bottomClearance);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : DURATIONS.normal;
  // At this offset the card covers the whole title of a full-height sheet.
  const topOffset = insets.top + SPACING.lg;
  // A footer rises with the keyboard, which covers the safe area.
  const bottomOffset =
    Math.max(bottomClearance - insets.bottom, 0) + Math.max(keyboardHeight, insets.bottom) + SPACING.md;

  useEffect(() => {
    if (!toast) {
      Toast.hide();
      return;
    }
    Toast.show({
      position,
      topOffset,
      bottomOffset,
      props: { toast },
      animationConfig: { type: 'timing', duration },
      onHide: () => closeToast(toast, 'dismissed'),
    });
  }, [toast, position, topOffset, bottomOffset, duration]);

  return <Toast type="app" config={TOAST_CONFIG} position={position} autoHide={false} avoidKeyboard={false} />;
}

/**
 * Displays the current toast while this is the most recently mounted viewport. A sheet is a separate native layer, so
 * each has a viewport of its own, and a toast moves back to the root one when the sheet closes.
 */
export function ToastViewport({ position }: Props): ReactElement | null {
  const viewportId = useId();
  const isActive = useToastState(({ viewportIds }) => viewportIds[viewportIds.length - 1] === viewportId);

  useEffect(() => {
    // The root viewport, the only one at the bottom, stays first even when a sheet mounts before it.
    useToastState.setState(({ viewportIds }) => ({
      viewportIds: position === 'bottom' ? [viewportId, ...viewportIds] : [...viewportIds, viewportId],
    }));
    return () =>
      useToastState.setState(({ viewportIds }) => ({ viewportIds: viewportIds.filter((id) => id !== viewportId) }));
  }, [viewportId, position]);

  return isActive ? <ActiveToast position={position} /> : null;
}
