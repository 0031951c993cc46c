import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OverviewLayout } from '../../components/lists/OverviewLayout';
import { TripRow } from '../../components/lists/TripRow';
import { groupTrips } from '../../domain/lists/tripTiming';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';
import type { RootScreenProps } from '../navigation/routes';

export function TripsScreen({ navigation }: RootScreenProps<'Trips'>): ReactElement {
  const { t } = useTranslation();
  const { today } = useFormat();
  const trips = useAppState(({ data }) => data.trips);
  const { ongoing, upcoming, past } = useMemo(() => groupTrips(trips, today), [trips, today]);
  return (
    <OverviewLayout
      title={t('trips.title')}
      sections={[
        { title: t('trips.ongoing'), lists: ongoing },
        { title: t('trips.upcoming'), lists: upcoming },
        { title: t('trips.past'), lists: past },
      ]}
      RowComponent={TripRow}
      addLabel={t('trips.add')}
      onAdd={() => navigation.navigate('TripForm')}
      emptyState={{
        icon: 'bag-suitcase',
        ringIcons: ['airplane', 'passport', 'beach', 'train', 'camera'],
        title: t('trips.empty.title'),
        message: t('trips.empty.message'),
      }}
    />
  );
}
