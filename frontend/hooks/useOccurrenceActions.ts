import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/toast';
import type { Occurrence } from '../domain/occurrences/Occurrence';
import type { FinishedState } from '../domain/records/historyRow';
import {
  finishOccurrence,
  reopenOccurrence,
  resolveMissedOccurrences,
  snoozeOccurrence,
  type Undo,
} from '../store/occurrenceActions';
import { useFormat } from './useFormat';
import { useStore } from './useStore';

export interface OccurrenceActions {
  openDetail(occurrence: Occurrence): void;
  finish(occurrence: Occurrence, state: FinishedState): void;
  /** `durationMin` defaults to the user's setting. */
  snooze(occurrence: Occurrence, durationMin?: number): void;
  reopen(occurrence: Occurrence): void;
  resolveAllMissed(reminderId: string, state: 'done' | 'skipped'): void;
}

/** Returns the store's occurrence actions with their feedback: a haptic, and a toast that offers Undo. */
export function useOccurrenceActions(): OccurrenceActions {
  const { t } = useTranslation();
  const { formatMinutes } = useFormat();
  const navigation = useNavigation();
  const store = useStore();

  /** A null `undo` is a failed write, which the app reports. */
  function confirmAction(undo: Undo | null, message: string, isCompletion = false): void {
    if (!undo) return;
    if (isCompletion) store.services.haptics.playSuccess();
    else store.services.haptics.playSelection();
    showToast({ message, action: { label: t('common.actions.undo'), onPress: undo } });
  }

  return {
    openDetail({ id, reminderId }) {
      navigation.navigate('ReminderDetail', { reminderId, occurrenceId: id });
    },
    finish({ id, title }, state) {
      confirmAction(finishOccurrence(store, id, state), t(`occurrences.toasts.${state}`, { title }), state === 'done');
    },
    snooze({ id, title }, durationMin = store.getState().data.settings.snoozeMin) {
      const message = t('occurrences.toasts.snoozed', { title, duration: formatMinutes(durationMin) });
      confirmAction(snoozeOccurrence(store, id, durationMin), message);
    },
    reopen({ id, title }) {
      const undo = reopenOccurrence(store, id);
      // An occurrence whose 24 hours are over becomes missed instead.
      const isMissed = store.getState().history.getRow(id) !== undefined;
      const message = t(isMissed ? 'occurrences.toasts.missed' : 'occurrences.toasts.reopened', { title });
      confirmAction(undo, message);
    },
    resolveAllMissed(reminderId, state) {
      const message = t(`occurrences.toasts.allResolved.${state}`);
      confirmAction(resolveMissedOccurrences(store, reminderId, state), message, state === 'done');
    },
  };
}
