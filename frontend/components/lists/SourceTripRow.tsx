import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '../../domain/records/lists';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../i18n/describeOccurrence';
import { BottomSheet } from '../BottomSheet';
import { getRowPosition, GroupedRow } from '../GroupedRow';
import { OptionRow } from '../OptionRow';
import { ScreenList } from '../ScreenList';
import { ValueRow } from '../ValueRow';
import { describeTripDates } from './describeTrip';

interface Props {
  /** The trips whose checklist can be copied. */
  trips: readonly Trip[];
  value: string | null;
  onChange: (tripId: string | null) => void;
}

/** Chooses the trip whose checklist a new trip starts from. */
export function SourceTripRow({ trips, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { tripId: null, label: t('trips.form.noSource'), hint: undefined },
    ...trips.map((trip) => ({
      tripId: trip.id,
      label: trip.destination,
      hint: joinDetails(describeTripDates(trip, format), t('checklist.itemCount', { count: trip.items.length })),
    })),
  ];
  const selectedOption = options.find(({ tripId }) => tripId === value);

  function selectTrip(tripId: string | null): void {
    setIsOpen(false);
    onChange(tripId);
  }

  return (
    <>
      <ValueRow
        icon="content-copy"
        label={t('trips.form.source')}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} scrollable={false} title={t('trips.reuse')} onClose={() => setIsOpen(false)}>
        <ScreenList
          data={options}
          keyExtractor={({ tripId }) => String(tripId)}
          renderItem={({ item: { tripId, label, hint }, index }) => (
            <GroupedRow position={getRowPosition(index, options.length)}>
              <OptionRow label={label} hint={hint} selected={tripId === value} onPress={() => selectTrip(tripId)} />
            </GroupedRow>
          )}
        />
      </BottomSheet>
    </>
  );
}
