import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState, useStore } from '../../hooks/useStore';
import { resubmitNotifications } from '../../store/notifications/refreshNotifications';
import { Banner } from '../Banner';

/** Renders nothing unless the system refused an alert at the last refresh. */
export function AlertFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const store = useStore();
  const hasFailed = useAppState((state) => state.alertStatus.hasFailed);
  if (!hasFailed) return null;

  return (
    <Banner
      tone="error"
      icon="bell-alert"
      title={t('occurrences.alertFailure.title')}
      message={t('occurrences.alertFailure.message')}
      actions={[{ label: t('common.actions.retry'), onPress: () => void resubmitNotifications(store) }]}
    />
  );
}
