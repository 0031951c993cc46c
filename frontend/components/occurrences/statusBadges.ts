import type { TFunction } from 'i18next';

import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/themeColors';
import type { Occurrence, OccurrenceStatus } from '../../domain/occurrences/Occurrence';

export interface StatusBadge {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const STATUS_STYLES: Record<OccurrenceStatus | 'today', Omit<StatusBadge, 'label'>> = {
  today: { icon: 'clock-outline', tone: 'neutral' },
  upcoming: { icon: 'calendar-blank-outline', tone: 'neutral' },
  earlier: { icon: 'history', tone: 'neutral' },
  overdue: { icon: 'alert-circle-outline', tone: 'error' },
  snoozed: { icon: 'alarm-snooze', tone: 'primary' },
  done: { icon: 'check-circle', tone: 'success' },
  skipped: { icon: 'redo', tone: 'neutral' },
  missed: { icon: 'close-circle', tone: 'error' },
};

/** Returns the props of a `Badge`, or of a `ListRow`'s `badge`. */
export function getStatusBadge(
  { status, localDate }: Pick<Occurrence, 'status' | 'localDate'>,
  today: string,
  t: TFunction,
): StatusBadge {
  const key = status === 'upcoming' && localDate === today ? 'today' : status;
  return { ...STATUS_STYLES[key], label: t(`occurrences.status.${key}`) };
}
