import { useState, type ReactElement } from 'react';

import { DeletedReminderState } from '../../components/editor/DeletedReminderState';
import { ReminderDetailView } from '../../components/reminders/ReminderDetailView';
import { StackScreen } from '../../components/StackScreen';
import type { Reminder } from '../../domain/records/reminder';
import { useAppState, useStore } from '../../hooks/useStore';
import { deleteReminders } from '../../store/deletionActions';
import type { RootScreenProps } from '../navigation/routes';

export function ReminderDetailScreen({ navigation, route }: RootScreenProps<'ReminderDetail'>): ReactElement {
  const store = useStore();
  const { reminderId, occurrenceId } = route.params;
  // A reminder that is deleted here stays visible while the screen slides out.
  const [deletedReminder, setDeletedReminder] = useState<Reminder>();
  const reminder = useAppState(({ data }) => data.reminders[reminderId]) ?? deletedReminder;

  function deleteReminder(): void {
    if (!deleteReminders(store, [reminderId])) return;
    setDeletedReminder(reminder);
    navigation.goBack();
  }

  if (!reminder) {
    return (
      <StackScreen onBack={navigation.goBack}>
        <DeletedReminderState onBack={navigation.goBack} />
      </StackScreen>
    );
  }
  return (
    <ReminderDetailView
      reminder={reminder}
      selectedId={occurrenceId}
      onSelect={(selectedId) => navigation.setParams({ occurrenceId: selectedId })}
      onDelete={deleteReminder}
    />
  );
}
