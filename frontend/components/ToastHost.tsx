import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { closeToast, useToastState } from './toast';
import { ToastViewport } from './ToastViewport';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 6000;

/** Times, announces and displays the toasts of `showToast`. Render it once, after the navigator. */
export function ToastHost(): ReactElement {
  const toast = useToastState((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.persistent) return undefined;
    const defaultDurationMs = toast.action || toast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => closeToast(toast, 'timeout'), toast.durationMs ?? defaultDurationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(() => () => useToastState.setState({ toast: null }), []);

  return <ToastViewport position="bottom" />;
}
