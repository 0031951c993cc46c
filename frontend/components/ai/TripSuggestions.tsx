import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsAiVisible } from '../../hooks/useIsAiVisible';
import { useAppState } from '../../hooks/useStore';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { LoadingState } from '../LoadingState';
import { Section } from '../Section';
import { ApiErrorBanner } from './ApiErrorBanner';
import { SuggestionList } from './SuggestionList';
import { TripConsentSheet } from './TripConsentSheet';
import { useSuggestionRequest } from './useSuggestionRequest';

interface Props {
  tripId: string;
}

/** Renders nothing while AI is hidden. */
export function TripSuggestions({ tripId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const isAiVisible = useIsAiVisible();
  const isFocused = useIsFocused();
  const trip = useAppState(({ data }) => data.trips.find(({ id }) => id === tripId));
  const suggestions = useAppState(({ tripSuggestions }) => tripSuggestions[tripId]);
  const { state, askForConsent, sendTrip, cancelRequest } = useSuggestionRequest();
  if (!isAiVisible || !trip) return null;

  return (
    <Section title={t('ai.trip.title')}>
      {suggestions && <SuggestionList trip={trip} suggestions={suggestions} />}
      {!suggestions && state.type !== 'sending' && (
        <Card>
          {state.type === 'idle' && state.error ? (
            <ApiErrorBanner error={state.error} />
          ) : (
            <AppText variant="secondary" color="onSurfaceVariant">
              {t('ai.trip.introduction')}
            </AppText>
          )}
          <Button
            compact
            variant="secondary"
            icon="creation"
            label={t('ai.trip.suggest')}
            onPress={() => void askForConsent()}
          />
        </Card>
      )}
      {!suggestions && state.type === 'sending' && (
        <Card padded={false}>
          <LoadingState message={t('ai.trip.sending')} />
          <Button variant="text" label={t('common.actions.cancel')} onPress={cancelRequest} />
        </Card>
      )}
      <TripConsentSheet
        visible={state.type === 'consent' && isFocused}
        trip={trip}
        onSend={() => sendTrip(trip)}
        onClose={cancelRequest}
      />
    </Section>
  );
}
