import { useRef, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { createSchemaResolver } from '../../components/createSchemaResolver';
import { DateRow } from '../../components/editor/DateRow';
import { SourceTripRow } from '../../components/lists/SourceTripRow';
import { Note } from '../../components/Note';
import { ReadOnlyBanner } from '../../components/premium/ReadOnlyBanner';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { TextField } from '../../components/TextField';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import {
  adjustEndDate,
  buildTrip,
  listSourceTrips,
  tripFormSchema,
  type TripFormValues,
} from '../../domain/lists/tripForm';
import { countTripDays } from '../../domain/lists/tripTiming';
import { useFormat } from '../../hooks/useFormat';
import { usePremiumAccess } from '../../hooks/usePremiumAccess';
import { useAppState, useStore } from '../../hooks/useStore';
import { saveList } from '../../store/listActions';
import type { RootScreenProps } from '../navigation/routes';

const VALIDATED_CHANGE = { shouldDirty: true, shouldValidate: true };

export function TripFormScreen({ navigation, route }: RootScreenProps<'TripForm'>): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const store = useStore();
  const { requirePremium } = usePremiumAccess();
  const trips = useAppState(({ data }) => data.trips);
  const editedTrip = trips.find(({ id }) => id === route.params?.tripId);
  const sourceTrips = listSourceTrips(trips, editedTrip);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: createSchemaResolver(tripFormSchema),
    defaultValues: {
      destination: editedTrip?.destination ?? '',
      startDate: editedTrip?.startDate ?? '',
      endDate: editedTrip?.endDate ?? '',
      sourceTripId: route.params?.sourceTripId ?? null,
    },
  });
  const { errors, isDirty } = formState;
  const [startDate, endDate, sourceTripId] = useWatch({ control, name: ['startDate', 'endDate', 'sourceTripId'] });
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty);
  const isStoredRef = useRef(false);

  function selectStartDate(date: string): void {
    setValue('startDate', date, VALIDATED_CHANGE);
    setValue('endDate', adjustEndDate({ startDate, endDate }, date), VALIDATED_CHANGE);
  }

  function saveTrip(values: TripFormValues): void {
    const trip = buildTrip(values, editedTrip, trips, () => store.services.device.createUuid());
    if (isStoredRef.current || !saveList(store, 'trips', trip)) return;
    isStoredRef.current = true;
    allowLeaving();
    if (editedTrip) navigation.goBack();
    else navigation.replace('Trip', { tripId: trip.id });
  }

  const submitForm = (): void => void handleSubmit((values) => requirePremium(() => saveTrip(values)))();
  const destinationError =
    errors.destination?.type === 'too_big'
      ? t('checklist.errors.textTooLong', { limit: MAX_TITLE_LENGTH })
      : errors.destination && t('trips.errors.destinationRequired');
  const dayCount = startDate && endDate ? countTripDays({ startDate, endDate }) : 0;
  return (
    <StackScreen
      title={t(editedTrip ? 'trips.edit' : 'trips.add')}
      onClose={navigation.goBack}
      footer={<Button label={t('common.actions.save')} onPress={submitForm} />}
    >
      <ReadOnlyBanner />
      <Controller
        control={control}
        name="destination"
        render={({ field }) => (
          <TextField
            prominent
            ref={field.ref}
            label={t('trips.form.destination')}
            placeholder={t('trips.form.destinationPlaceholder')}
            autoFocus={!editedTrip}
            autoCapitalize="words"
            returnKeyType="done"
            value={field.value}
            error={destinationError}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
          />
        )}
      />
      <Section title={t('trips.form.dates')} detail={dayCount > 0 ? formatDuration(dayCount, 'day') : undefined}>
        <RowGroup>
          <DateRow
            icon="calendar-start"
            label={t('trips.form.startDate')}
            placeholder={t('trips.form.chooseDate')}
            value={startDate || null}
            error={errors.startDate && t('trips.errors.startRequired')}
            onSelect={selectStartDate}
          />
          <DateRow
            icon="calendar-end"
            label={t('trips.form.endDate')}
            placeholder={t('trips.form.chooseDate')}
            value={endDate || null}
            error={errors.endDate && t(endDate ? 'trips.errors.endBeforeStart' : 'trips.errors.endRequired')}
            onSelect={(date) => setValue('endDate', date, VALIDATED_CHANGE)}
          />
        </RowGroup>
      </Section>
      {sourceTrips.length > 0 && (
        <Section title={t('trips.items')}>
          <RowGroup>
            <SourceTripRow
              trips={sourceTrips}
              value={sourceTripId}
              onChange={(tripId) => setValue('sourceTripId', tripId, VALIDATED_CHANGE)}
            />
          </RowGroup>
          <Note message={t('trips.form.sourceHint')} />
        </Section>
      )}
      {discardSheet}
    </StackScreen>
  );
}
