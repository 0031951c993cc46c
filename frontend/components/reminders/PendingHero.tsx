import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from '../../domain/occurrences/Occurrence';
import { useFormat } from '../../hooks/useFormat';
import { useOccurrenceFacts } from '../../hooks/useOccurrenceFacts';
import { useAppState } from '../../hooks/useStore';
import { describeDateTime, describeTimeUntil, joinDetails } from '../../i18n/describeOccurrence';
import { HeroCard } from '../HeroCard';
import { OccurrenceHeroButtons } from '../occurrences/OccurrenceHeroButtons';

interface Props {
  /** A pending occurrence, or a missed one that still awaits an action. */
  occurrence: Occurrence;
  onFinish: (state: 'done' | 'skipped') => void;
  onSnooze: () => void;
}

export function PendingHero({ occurrence, onFinish, onSnooze }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useAppState((state) => state.now);
  const { isSnoozable, deadlineText, snoozeText } = useOccurrenceFacts(occurrence);
  const { status, title, localDate, localTime, renewsOn, movedFrom } = occurrence;
  const statusText = t(`occurrences.status.${status}`);

  const detail = joinDetails(
    format.capitalize(describeTimeUntil(occurrence, now, t, format)),
    occurrence.doseLabel,
    renewsOn && t('occurrences.renewsOn', { date: format.formatMediumDate(renewsOn) }),
    movedFrom && t('detail.hero.movedFrom', { dateTime: describeDateTime(movedFrom.date, movedFrom.time, format) }),
  );
  return (
    <HeroCard
      testID="detail-hero"
      overline={
        status === 'upcoming' ? (deadlineText ?? statusText) : joinDetails(statusText, snoozeText, deadlineText)
      }
      title={describeDateTime(localDate, localTime, format)}
      detail={detail}
      actions={
        <OccurrenceHeroButtons title={title} isSnoozable={isSnoozable} onFinish={onFinish} onSnooze={onSnooze} />
      }
    />
  );
}
