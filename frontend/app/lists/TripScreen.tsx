import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../../components/ActionSheet';
import { TripSuggestions } from '../../components/ai/TripSuggestions';
import { describeTripDates } from '../../components/lists/describeTrip';
import { ListLayout } from '../../components/lists/ListLayout';
import { MissingList } from '../../components/lists/MissingList';
import { TripHero } from '../../components/lists/TripHero';
import { useList } from '../../components/lists/useList';
import { getTripTiming } from '../../domain/lists/tripTiming';
import { useFormat } from '../../hooks/useFormat';
import { usePremiumAccess } from '../../hooks/usePremiumAccess';
import { joinDetails } from '../../i18n/describeOccurrence';
import type { RootScreenProps } from '../navigation/routes';

export function TripScreen({ navigation, route }: RootScreenProps<'Trip'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { canEdit } = usePremiumAccess();
  const { tripId } = route.params;
  const trip = useList('trips', tripId);
  if (!trip) return <MissingList />;

  const hasItems = trip.items.length > 0;
  const offersSuggestions = canEdit && getTripTiming(trip, format.today).phase !== 'past';
  const reuseChecklist = (): void => navigation.navigate('TripForm', { sourceTripId: tripId });
  const editActions: SheetAction[] = [
    { icon: 'pencil', label: t('trips.edit'), onPress: () => navigation.navigate('TripForm', { tripId }) },
    {
      icon: 'content-copy',
      label: t('trips.reuse'),
      hint: t('trips.reuseHint'),
      disabled: !hasItems,
      onPress: reuseChecklist,
    },
  ];
  return (
    <ListLayout
      collection="trips"
      list={trip}
      hero={<TripHero trip={trip} onReuse={canEdit && hasItems ? reuseChecklist : undefined} />}
      sectionTitle={t('trips.items')}
      addLabel={t('checklist.addItem')}
      emptyState={{
        icon: 'bag-suitcase',
        ringIcons: ['tshirt-crew', 'passport', 'sunglasses', 'camera'],
        title: t('trips.noItems.title'),
        message: t('trips.noItems.message'),
      }}
      shareHeading={joinDetails(trip.destination, describeTripDates(trip, format))}
      editActions={editActions}
      footer={offersSuggestions ? <TripSuggestions tripId={tripId} /> : undefined}
    />
  );
}
