import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';

interface Props {
  onBack: () => void;
}

/** The body of a screen whose reminder no longer exists. */
export function DeletedReminderState({ onBack }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="delete"
      ringIcons={['bell-off', 'calendar-remove', 'history', 'repeat']}
      title={t('detail.deleted.title')}
      message={t('detail.deleted.message')}
      action={{ label: t('common.actions.back'), onPress: onBack }}
    />
  );
}
