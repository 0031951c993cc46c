import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '../../domain/records/lists';
import { useFormat } from '../../hooks/useFormat';
import { ConfirmSheet } from '../ConfirmSheet';
import { RowGroup } from '../RowGroup';
import { ValueRow } from '../ValueRow';
import { RemainingUses } from './RemainingUses';

interface Props {
  visible: boolean;
  trip: Trip;
  onSend: () => void;
  onClose: () => void;
}

export function TripConsentSheet({ visible, trip, onSend, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ConfirmSheet
      testID="trip-consent"
      visible={visible}
      title={t('ai.trip.consent.title')}
      message={t('ai.trip.consent.message')}
      confirmLabel={t('ai.send')}
      onConfirm={onSend}
      onClose={onClose}
    >
      <RowGroup>
        <ValueRow icon="map-marker" label={t('trips.form.destination')} value={trip.destination} />
        <ValueRow
          icon="calendar-start"
          label={t('trips.form.startDate')}
          value={format.formatDateWithYear(trip.startDate)}
        />
        <ValueRow icon="calendar-end" label={t('trips.form.endDate')} value={format.formatDateWithYear(trip.endDate)} />
      </RowGroup>
      <RemainingUses />
    </ConfirmSheet>
  );
}
