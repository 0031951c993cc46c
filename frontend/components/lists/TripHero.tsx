import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getProgress } from '../../domain/checklist/checklistRules';
import { countTripDays, getTripTiming } from '../../domain/lists/tripTiming';
import type { Trip } from '../../domain/records/lists';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../i18n/describeOccurrence';
import { HeroButton } from '../HeroButton';
import { HeroCard } from '../HeroCard';
import { describeCountdown, describeTripDates } from './describeTrip';
import { HeroProgress } from './HeroProgress';

interface Props {
  trip: Trip;
  /** Offered once the trip is over. */
  onReuse?: () => void;
}

export function TripHero({ trip, onReuse }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const timing = getTripTiming(trip, format.today);
  return (
    <HeroCard
      overline={t(`trips.hero.${timing.phase}`)}
      figure={describeCountdown(timing, t)}
      detail={joinDetails(describeTripDates(trip, format), format.formatDuration(countTripDays(trip), 'day'))}
      actions={
        timing.phase === 'past' &&
        onReuse && <HeroButton icon="content-copy" label={t('trips.reuse')} onPress={onReuse} />
      }
    >
      {trip.items.length > 0 && <HeroProgress progress={getProgress(trip.items)} />}
    </HeroCard>
  );
}
