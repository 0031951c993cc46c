import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { isPaused } from '../../domain/reminders/suspendSeries';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';
import { ListRow } from '../ListRow';
import { ReminderIconTile } from '../reminders/ReminderIconTile';
import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';

/** Lists the paused reminders, which have no occurrence in Radar's groups. */
export function PausedSection(): ReactElement | null {
  const { t } = useTranslation();
  const { formatMediumDate, formatNumber } = useFormat();
  const navigation = useNavigation();
  const pausedReminders = useAppState(
    useShallow(({ data, now }) => Object.values(data.reminders).filter((reminder) => isPaused(reminder, now))),
  );
  if (pausedReminders.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('detail.suspension.paused')} detail={formatNumber(pausedReminders.length)} />
      <RowGroup>
        {pausedReminders.map(({ id, title, pause }) => (
          <ListRow
            key={id}
            chevron
            title={title}
            detail={
              pause?.untilDate
                ? t('detail.suspension.resumesOn', { date: formatMediumDate(pause.untilDate) })
                : t('detail.suspension.untilResumed')
            }
            leading={<ReminderIconTile reminderId={id} />}
            onPress={() => navigation.navigate('ReminderDetail', { reminderId: id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
