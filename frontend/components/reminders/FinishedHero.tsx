import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Occurrence } from '../../domain/occurrences/Occurrence';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';
import { describeDateTime, describeInstant, joinDetails } from '../../i18n/describeOccurrence';
import { HeroButton } from '../HeroButton';
import { HeroCard } from '../HeroCard';

interface Props {
  occurrence: Occurrence;
  onCorrect: () => void;
  /** Absent when no other occurrence awaits an action. */
  onShowNext?: () => void;
}

export function FinishedHero({ occurrence, onCorrect, onShowNext }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useAppState((state) => state.timeZone);
  const { status, localDate, localTime, doseLabel, actedAt } = occurrence;
  const recordedText =
    actedAt !== undefined &&
    t('occurrences.correction.recordedAt', { dateTime: describeInstant(actedAt, timeZone, format) });

  return (
    <HeroCard
      testID="detail-hero"
      overline={describeDateTime(localDate, localTime, format)}
      title={t(`occurrences.status.${status}`)}
      detail={joinDetails(doseLabel, recordedText)}
      actions={
        <>
          <HeroButton variant="secondary" icon="pencil" label={t('detail.hero.correct')} onPress={onCorrect} />
          {onShowNext && (
            <HeroButton variant="secondary" icon="arrow-right" label={t('detail.hero.showNext')} onPress={onShowNext} />
          )}
        </>
      }
    />
  );
}
