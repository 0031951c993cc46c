import type { ReactElement } from 'react';

import { DeletedReminderState } from '../../components/editor/DeletedReminderState';
import { StackScreen } from '../../components/StackScreen';
import { useAppState } from '../../hooks/useStore';
import type { RootScreenProps } from '../navigation/routes';
import { EditorFormScreen } from './EditorFormScreen';

export function EditorScreen({ navigation, route }: RootScreenProps<'Editor'>): ReactElement {
  const reminderId = route.params?.reminderId;
  const reminder = useAppState(({ data }) => (reminderId ? data.reminders[reminderId] : undefined));

  if (reminderId && !reminder) {
    const closeEditor = (): void => navigation.goBack();
    return (
      <StackScreen onClose={closeEditor}>
        <DeletedReminderState onBack={closeEditor} />
      </StackScreen>
    );
  }
  return <EditorFormScreen key={reminderId} navigation={navigation} route={route} reminder={reminder} />;
}
