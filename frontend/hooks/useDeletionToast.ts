import { useEffect } from 'react';

import { hideToast, showToast } from '../components/toast';
import type { AppStore } from '../store/AppStore';
import { getUndoDeadline, purgeDeletedReminders, undoDeletion } from '../store/deletionActions';
import { getLocalization } from '../store/localization';
import { useAppState, useStore } from './useStore';

/** Shows the Undo toast and purges at `deadline` or on dismissal. The returned function hides it without purging. */
function showUndoToast(store: AppStore, deadline: number, isPersistent: boolean): () => void {
  const state = store.getState();
  const { t } = getLocalization(state);
  const { deletedReminders } = state.data;
  const remainingMs = deadline - store.services.device.getNow();
  const purgeReminders = (): void => void purgeDeletedReminders(store);
  const timer = isPersistent ? undefined : setTimeout(purgeReminders, remainingMs);
  let isVisible = true;

  showToast({
    message:
      deletedReminders.length === 1
        ? t('app.deletedReminder', { title: deletedReminders[0]!.title })
        : t('app.deletedReminders', { count: deletedReminders.length }),
    action: { label: t('common.actions.undo'), onPress: () => undoDeletion(store) },
    durationMs: remainingMs,
    persistent: isPersistent,
    onHide: (reason) => {
      if (isVisible && reason === 'dismissed') purgeReminders();
      isVisible = false;
    },
  });

  return () => {
    clearTimeout(timer);
    if (!isVisible) return;
    isVisible = false;
    hideToast();
  };
}

/** Offers Undo while reminders are deleted but not purged. With a screen reader, it waits for dismissal. */
export function useDeletionToast(): void {
  const store = useStore();
  const deletedReminders = useAppState((state) => state.data.deletedReminders);
  // Timers pause in the background, so the clock also ends Undo.
  const hasDeadlinePassed = useAppState((state) => state.now >= (getUndoDeadline(state.data) ?? Infinity));

  useEffect(() => {
    const deadline = getUndoDeadline(store.getState().data);
    if (deadline === null) return undefined;
    let isCurrent = true;
    let hideUndoToast: (() => void) | undefined;
    void store.services.device.isScreenReaderEnabled().then((isScreenReaderEnabled) => {
      if (!isCurrent) return;
      if (hasDeadlinePassed && !isScreenReaderEnabled) void purgeDeletedReminders(store);
      else hideUndoToast = showUndoToast(store, deadline, isScreenReaderEnabled);
    });
    return () => {
      isCurrent = false;
      hideUndoToast?.();
    };
  }, [store, deletedReminders, hasDeadlinePassed]);
}
