import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTripTiming } from '../../domain/lists/tripTiming';
import type { Trip } from '../../domain/records/lists';
import { useFormat } from '../../hooks/useFormat';
import { describeCountdown, describeTripDates } from './describeTrip';
import { OverviewRow } from './OverviewRow';

export const TripRow = memo(function TripRow({ list: trip }: { list: Trip }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const timing = getTripTiming(trip, format.today);
  const isPast = timing.phase === 'past';
  const badgeIcon = timing.phase === 'ongoing' ? 'map-marker' : 'timer-sand';
  return (
    <OverviewRow
      collection="trips"
      list={trip}
      icon="bag-suitcase"
      iconTone={isPast ? 'neutral' : 'primary'}
      detail={describeTripDates(trip, format)}
      badge={isPast ? undefined : { icon: badgeIcon, tone: 'primary', label: describeCountdown(timing, t) }}
      showsProgress={!isPast}
      onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
    />
  );
});
