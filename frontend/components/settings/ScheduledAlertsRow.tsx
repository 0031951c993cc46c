import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toLocalDateTime } from '../../domain/time/timeZones';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';
import { ValueRow } from '../ValueRow';

export function ScheduledAlertsRow(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useAppState((state) => state.timeZone);
  const { scheduledThrough, hasUnscheduledAlerts } = useAppState((state) => state.alertStatus);
  if (scheduledThrough === null) return <ValueRow icon="calendar-clock" label={t('settings.alerts.noneScheduled')} />;

  const { date, time } = toLocalDateTime(scheduledThrough, timeZone);
  return (
    <ValueRow
      icon="calendar-clock"
      label={t('settings.alerts.scheduledThrough', {
        date: format.formatMediumDate(date),
        time: format.formatTime(time),
      })}
      hint={t(hasUnscheduledAlerts ? 'settings.alerts.moreToSchedule' : 'settings.alerts.allScheduled')}
    />
  );
}
