import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from '../../domain/occurrences/Occurrence';
import type { ReminderDetail } from '../../domain/reminderDetail/buildReminderDetail';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';
import { describeDateTime, describeInstant } from '../../i18n/describeOccurrence';
import { PermissionBanner } from '../notifications/PermissionBanner';
import { STATUS_STYLES } from '../occurrences/statusBadges';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { ValueRow } from '../ValueRow';

interface Props {
  detail: ReminderDetail;
  onSelect: (occurrenceId: string) => void;
}

export function NextSection({ detail: { shown, next, nextAlertAt }, onSelect }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useAppState((state) => state.timeZone);
  if (next.length === 0 && nextAlertAt === undefined) return null;

  function getLabel({ status, dueAt }: Occurrence, index: number): string {
    if (status !== 'upcoming') return t(`occurrences.status.${status}`);
    const isAfterHeroAndAlert = shown !== undefined && shown.dueAt < dueAt && dueAt !== nextAlertAt;
    return t(index > 0 || isAfterHeroAndAlert ? 'detail.next.then' : 'detail.next.occurrence');
  }

  return (
    <Section title={t('detail.next.title')}>
      {nextAlertAt !== undefined && <PermissionBanner />}
      <RowGroup>
        {nextAlertAt !== undefined && (
          <ValueRow icon="bell" label={t('detail.next.alert')} value={describeInstant(nextAlertAt, timeZone, format)} />
        )}
        {next.map((occurrence, index) => (
          <ValueRow
            key={occurrence.id}
            icon={occurrence.status === 'upcoming' ? 'calendar' : STATUS_STYLES[occurrence.status].icon}
            label={getLabel(occurrence, index)}
            value={describeDateTime(occurrence.localDate, occurrence.localTime, format)}
            trailingIcon={null}
            onPress={() => onSelect(occurrence.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
