import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { parseOccurrenceId } from '../../domain/occurrences/occurrenceIds';
import { useAppState, useStore } from '../../hooks/useStore';
import { clearOpenedOccurrence } from '../../store/notificationActions';
import { navigationRef } from './navigationRef';

/** Shows the reminder of a tapped alert, above whatever is open so that no unsaved form is lost. */
export function useOpenedOccurrence(): void {
  const store = useStore();
  const occurrenceId = useAppState((state) => state.openedOccurrenceId);

  useEffect(() => {
    if (occurrenceId === null) return;
    clearOpenedOccurrence(store);
    const { reminderId } = parseOccurrenceId(occurrenceId);
    if (!store.getState().data.reminders[reminderId]) return;
    Keyboard.dismiss();
    navigationRef.dispatch(StackActions.push('ReminderDetail', { reminderId, occurrenceId }));
  }, [store, occurrenceId]);
}
