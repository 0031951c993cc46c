import { useEffect } from 'react';

import { hideToast, showToast } from '../components/toast';
import type { AppStore } from '../store/AppStore';
import { getUndoDeadline, purgeDeletedReminders, undoDeletion } from '../store/deletionActions';
import { getLocalization } from '../store/localization';
import { useAppState, useStore } from './useStore';

/** Shows Undo and purges when it ends. Returns the function that withdraws the offer without purging. */
function offerUndo(store: AppStore, deadline: number, waitsForDismissal: boolean): () => void {
  const state = store.getState();
  const { t } = getLocalization(state);
  const { deletedReminders } = state.data;
  const remainingMs = deadline - store.services.device.getNow();
  const purge = (): void => void purgeDeletedReminders(store);
  const timer = waitsForDismissal ? undefined : setTimeout(purge, remainingMs);
  let isVisible = true;

  showToast({
    message:
      deletedReminders.length === 1
        ? t('app.deletedReminder', { title: deletedReminders[0]!.title })
        : t('app.deletedReminders', { count: deletedReminders.length }),
    action: { label: t('common.actions.undo'), onPress: () => undoDeletion(store) },
    durationMs: remainingMs,
    persistent: waitsForDismissal,
    onHide: (reason) => {
      if (isVisible && reason === 'dismissed') purge();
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
    let withdrawUndo: (() => void) | undefined;
    void store.services.device.isScreenReaderEnabled().then((isScreenReaderEnabled) => {
      if (!isCurrent) return;
      if (hasDeadlinePassed && !isScreenReaderEnabled) void purgeDeletedReminders(store);
      else withdrawUndo = offerUndo(store, deadline, isScreenReaderEnabled);
    });
    return () => {
      isCurrent = false;
      withdrawUndo?.();
    };
  }, [store, deletedReminders, hasDeadlinePassed]);
}
