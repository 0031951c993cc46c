import { useNavigation } from '@react-navigation/native';
import { createContext, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import type { ChecklistItem } from '../../domain/records/checklist';
import { buildReminderDetail } from '../../domain/reminderDetail/buildReminderDetail';
import { useFormat } from '../../hooks/useFormat';
import { useOccurrenceActions } from '../../hooks/useOccurrenceActions';
import { usePremiumAccess } from '../../hooks/usePremiumAccess';
import { useAppState } from '../../hooks/useStore';
import { describeDateTime, joinDetails } from '../../i18n/describeOccurrence';
import { getStatusBadge, type StatusBadge } from '../occurrences/statusBadges';
import { showToast } from '../toast';

export const ProcedureIdContext = createContext('');

interface StepReminder {
  /** Absent when the step has no reminder, or while its reminder is deleted. */
  badge: StatusBadge | undefined;
  /** Opens the reminder, or the Editor to create one. Absent when neither applies. */
  openReminder: (() => void) | undefined;
  /** Call it once the step is checked: its one-off reminder would otherwise still alert. */
  offerCompletion: () => void;
}

/** It needs an enclosing `ProcedureIdContext`. */
export function useStepReminder(step: ChecklistItem): StepReminder {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const procedureId = use(ProcedureIdContext);
  const { canEdit } = usePremiumAccess();
  const { finish } = useOccurrenceActions();
  const reminder = useAppState(({ data }) => (step.reminderId ? data.reminders[step.reminderId] : undefined));
  // Only a linked step follows the clock, which advances with every write.
  const context = useAppState(useShallow(({ history, now, timeZone }) => reminder && { history, now, timeZone }));
  const occurrence = useMemo(
    () => reminder && context && buildReminderDetail(reminder, undefined, context).shown,
    [reminder, context],
  );

  function createBadge(): StatusBadge {
    if (!occurrence) return { icon: 'bell-off', tone: 'neutral', label: t('procedures.reminder.inactive') };
    const dateTime = describeDateTime(occurrence.localDate, occurrence.localTime, format);
    if (occurrence.status === 'upcoming') return { icon: 'bell', tone: 'primary', label: dateTime };
    const statusBadge = getStatusBadge(occurrence, format.today, t);
    return { ...statusBadge, label: joinDetails(statusBadge.label, dateTime) };
  }

  function offerCompletion(): void {
    const isOpen = occurrence !== undefined && occurrence.status !== 'done' && occurrence.status !== 'skipped';
    if (!isOpen || reminder?.recurrence !== 'none') return;
    showToast({
      message: t('procedures.reminder.stillOpen'),
      action: { label: t('procedures.reminder.markDone'), onPress: () => finish(occurrence, 'done') },
    });
  }

  if (reminder) {
    const openReminder = (): void => navigation.navigate('ReminderDetail', { reminderId: reminder.id });
    return { badge: createBadge(), openReminder, offerCompletion };
  }
  const openEditor = (): void =>
    navigation.navigate('Editor', {
      draft: { title: step.text },
      link: { type: 'procedureStep', procedureId, itemId: step.id },
    });
  return { badge: undefined, openReminder: canEdit && !step.done ? openEditor : undefined, offerCompletion };
}
