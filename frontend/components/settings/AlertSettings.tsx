import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState, useStore } from '../../hooks/useStore';
import { sendTestAlert } from '../../store/notificationActions';
import { updateSettings } from '../../store/settingsActions';
import { AlertFailureBanner } from '../notifications/AlertFailureBanner';
import { PermissionBanner } from '../notifications/PermissionBanner';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { SwitchRow } from '../SwitchRow';
import { showToast } from '../toast';
import { ValueRow } from '../ValueRow';
import { ScheduledAlertsRow } from './ScheduledAlertsRow';
import { SnoozeRow } from './SnoozeRow';

export function AlertSettings(): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const hasPermission = useAppState((state) => state.permission === 'granted');
  const hasSchedulingFailed = useAppState((state) => state.alertStatus.hasFailed);
  const showsHealthDetails = useAppState((state) => state.data.settings.showsHealthDetailsInAlerts === true);

  function openSystemSettings(): void {
    store.services.links
      .openAppSettings()
      .catch(() => showToast({ message: t('settings.alerts.openFailed'), tone: 'error' }));
  }

  function scheduleTestAlert(): void {
    sendTestAlert(store).then(
      () => showToast({ message: t('settings.alerts.testScheduled') }),
      () => showToast({ message: t('settings.alerts.testFailed'), tone: 'error' }),
    );
  }

  return (
    <Section title={t('settings.alerts.title')}>
      <PermissionBanner />
      <AlertFailureBanner />
      {hasPermission && (
        <RowGroup>
          <ValueRow
            icon="bell"
            label={t('settings.alerts.permission')}
            value={t('settings.alerts.on')}
            trailingIcon="open-in-new"
            onPress={openSystemSettings}
          />
          {!hasSchedulingFailed && <ScheduledAlertsRow />}
          <ValueRow
            icon="bell-ring-outline"
            label={t('settings.alerts.test')}
            trailingIcon={null}
            onPress={scheduleTestAlert}
          />
        </RowGroup>
      )}
      <RowGroup>
        <SnoozeRow />
        <SwitchRow
          icon="pill"
          label={t('settings.alerts.healthDetails')}
          hint={
            showsHealthDetails
              ? t('settings.alerts.healthDetailsShown')
              : t('settings.alerts.healthDetailsHidden', { title: t('notifications.healthTitle') })
          }
          value={showsHealthDetails}
          onChange={(showsHealthDetailsInAlerts) => updateSettings(store, { showsHealthDetailsInAlerts })}
        />
      </RowGroup>
    </Section>
  );
}
