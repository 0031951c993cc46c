import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState, useStore } from '../../hooks/useStore';
import { enableNotifications } from '../../store/notificationActions';
import { Banner } from '../Banner';

/** Renders nothing while alerts can be shown. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const store = useStore();
  const permission = useAppState((state) => state.permission);
  if (permission === null || permission === 'granted') return null;

  const label = t(permission === 'undetermined' ? 'occurrences.permission.allow' : 'common.actions.openSettings');
  return (
    <Banner
      tone="error"
      icon="bell-off"
      title={t('occurrences.permission.title')}
      message={t(`occurrences.permission.${permission}`)}
      actions={[{ label, onPress: () => void enableNotifications(store) }]}
    />
  );
}
