import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SNOOZE_DURATIONS_MIN } from '../../domain/records/settings';
import { MINUTE_MS } from '../../domain/time/dates';
import { toLocalDateTime } from '../../domain/time/timeZones';
import { useFormat } from '../../hooks/useFormat';
import { useOccurrenceContext } from '../../hooks/useStore';
import { ActionSheet, type SheetAction } from '../ActionSheet';

interface Props {
  visible: boolean;
  onSnooze: (durationMin: number) => void;
  onMove: () => void;
  onClose: () => void;
}

export function SnoozeSheet({ visible, onSnooze, onMove, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { now, timeZone } = useOccurrenceContext();
  const durationActions = SNOOZE_DURATIONS_MIN.map((durationMin): SheetAction => {
    const time = format.formatTime(toLocalDateTime(now + durationMin * MINUTE_MS, timeZone).time);
    return {
      icon: 'alarm-snooze',
      label: format.formatMinutes(durationMin),
      hint: format.capitalize(t('occurrences.snoozedUntil', { time })),
      onPress: () => onSnooze(durationMin),
    };
  });

  return (
    <ActionSheet
      visible={visible}
      onClose={onClose}
      title={t('detail.snooze.title')}
      actions={[...durationActions, { icon: 'calendar-arrow-right', label: t('detail.snooze.move'), onPress: onMove }]}
    />
  );
}
