import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';
import { StackScreen } from '../StackScreen';

export function MissingList(): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  return (
    <StackScreen onBack={goBack}>
      <EmptyState
        icon="delete"
        ringIcons={['basket', 'bag-suitcase', 'clipboard-list', 'restore']}
        title={t('checklist.missing.title')}
        message={t('checklist.missing.message')}
        action={{ icon: 'arrow-left', label: t('common.actions.back'), onPress: goBack }}
      />
    </StackScreen>
  );
}
