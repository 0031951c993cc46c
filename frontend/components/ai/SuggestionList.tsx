import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TripSuggestion } from '../../domain/ai/proposals';
import { listNewSuggestions } from '../../domain/ai/tripSuggestions';
import { countFreeSlots } from '../../domain/checklist/checklistRules';
import type { Trip } from '../../domain/records/lists';
import { usePremiumAccess } from '../../hooks/usePremiumAccess';
import { useStore } from '../../hooks/useStore';
import { addTripItem } from '../../store/listActions';
import { discardTripSuggestions } from '../../store/tripSuggestionActions';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Note } from '../Note';
import { RowGroup } from '../RowGroup';
import { showToast } from '../toast';

interface Props {
  trip: Trip;
  suggestions: readonly TripSuggestion[];
}

export function SuggestionList({ trip, suggestions }: Props): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const { requirePremium } = usePremiumAccess();
  const newSuggestions = useMemo(() => listNewSuggestions(suggestions, trip.items), [suggestions, trip.items]);
  const dismissSuggestions = (): void => discardTripSuggestions(store, trip.id);

  function addSuggestion(text: string): void {
    if (countFreeSlots(trip.items) === 0) return showToast({ message: t('ai.trip.listFull'), tone: 'error' });
    if (!addTripItem(store, trip.id, { text, fromAi: true })) return;
    store.services.haptics.playSelection();
    showToast({ message: t('ai.trip.added', { text }), tone: 'success' });
  }

  if (suggestions.length === 0) {
    return (
      <Banner tone="neutral" icon="map-marker-question" message={t('ai.trip.none')} onDismiss={dismissSuggestions} />
    );
  }
  if (newSuggestions.length === 0) {
    return (
      <Banner tone="success" icon="check-circle" message={t('ai.trip.allListed')} onDismiss={dismissSuggestions} />
    );
  }
  return (
    <>
      <Note message={t('ai.trip.disclaimer')} />
      <RowGroup>
        {newSuggestions.map(({ text, reason }) => (
          <ListRow
            key={text}
            title={text}
            detail={reason}
            badge={{ label: t('checklist.verify'), icon: 'creation', tone: 'accent' }}
            control={
              <IconButton
                icon="plus-circle"
                color="primary"
                size={28}
                label={t('ai.trip.add', { text })}
                onPress={() => requirePremium(() => addSuggestion(text))}
              />
            }
          />
        ))}
      </RowGroup>
      <Button variant="text" label={t('ai.trip.dismiss')} onPress={dismissSuggestions} />
    </>
  );
}
