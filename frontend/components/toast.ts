import { create } from 'zustand';

export type ToastHideReason = 'timeout' | 'action' | 'dismissed' | 'replaced';

export interface ToastOptions {
  message: string;
  tone?: 'neutral' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
  /** Defaults to 4 s, or 6 s for an error or a toast with an action. */
  durationMs?: number;
  /** Stays until the user closes it or another toast replaces it. */
  persistent?: boolean;
  /** Called exactly once, after `action.onPress` when the reason is `action`. */
  onHide?: (reason: ToastHideReason) => void;
}

interface ToastState {
  toast: ToastOptions | null;
  /** IDs of the mounted viewports, oldest first. The last one displays the toast. */
  viewportIds: string[];
  /** Height that the focused screen's tab bar, footer and safe area take from the bottom of the window. */
  bottomClearance: number;
}

export const useToastState = create<ToastState>(() => ({ toast: null, viewportIds: [], bottomClearance: 0 }));

/** Shows a toast in place of the current one. Callable outside React. */
export function showToast(options: ToastOptions): void {
  const replacedToast = useToastState.getState().toast;
  useToastState.setState({ toast: { ...options } });
  replacedToast?.onHide?.('replaced');
}

/** Hides `toast`, unless another has replaced it. */
export function closeToast(toast: ToastOptions, reason: ToastHideReason): void {
  if (useToastState.getState().toast !== toast) return;
  useToastState.setState({ toast: null });
  if (reason === 'action') toast.action?.onPress();
  toast.onHide?.(reason);
}

export function hideToast(): void {
  const { toast } = useToastState.getState();
  if (toast) closeToast(toast, 'dismissed');
}
