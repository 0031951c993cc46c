import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/StackScreen';
import { useAppState } from '../../hooks/useStore';
import type { RootScreenProps } from '../navigation/routes';
import { EditorFormScreen } from './EditorFormScreen';

export function EditorScreen({ navigation, route }: RootScreenProps<'Editor'>): ReactElement {
  const { t } = useTranslation();
  const reminderId = route.params?.reminderId;
  const reminder = useAppState(({ data }) => (reminderId ? data.reminders[reminderId] : undefined));

  if (reminderId && !reminder) {
    const closeEditor = (): void => navigation.goBack();
    return (
      <StackScreen onClose={closeEditor}>
        <EmptyState
          icon="delete"
          title={t('detail.deleted.title')}
          message={t('detail.deleted.message')}
          action={{ label: t('common.actions.back'), onPress: closeEditor }}
        />
      </StackScreen>
    );
  }
  return <EditorFormScreen key={reminderId} navigation={navigation} route={route} reminder={reminder} />;
}
