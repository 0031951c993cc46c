import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState, useStore } from '../../hooks/useStore';
import type { AppState } from '../../store/AppStore';
import { enableNotifications } from '../../store/notificationActions';
import { Banner } from '../Banner';

type Permission = AppState['permission'];

export function needsPermissionBanner(permission: Permission): permission is Exclude<Permission, 'granted' | null> {
  return permission !== null && permission !== 'granted';
}

/** Renders nothing while alerts can be shown. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const store = useStore();
  const permission = useAppState((state) => state.permission);
  if (!needsPermissionBanner(permission)) return null;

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
