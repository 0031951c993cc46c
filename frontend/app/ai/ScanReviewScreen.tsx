import { CommonActions } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ReviewFields } from '../../components/ai/ReviewFields';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { createSchemaResolver } from '../../components/createSchemaResolver';
import { StackScreen } from '../../components/StackScreen';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { createReviewSchema, toReviewedReminder, toReviewValues } from '../../domain/ai/reviewForm';
import { useDefaultCurrency } from '../../hooks/useDefaultCurrency';
import { useFormat } from '../../hooks/useFormat';
import { useAppState, useStore } from '../../hooks/useStore';
import type { RootScreenProps } from '../navigation/routes';

export function ScanReviewScreen({ navigation, route }: RootScreenProps<'ScanReview'>): ReactElement {
  const { proposal } = route.params;
  const { t } = useTranslation();
  const { localeTag } = useFormat();
  const store = useStore();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { control, handleSubmit } = useForm({
    resolver: createSchemaResolver(createReviewSchema(localeTag)),
    defaultValues: toReviewValues(proposal, useDefaultCurrency(), localeTag),
  });
  // The proposal cost one use, so leaving asks even when the user has changed nothing.
  const { discardSheet, allowLeaving } = useDiscardGuard(true);

  // The screen stays under the Editor, so that closing the Editor loses nothing, and leaves once that has saved.
  const [existingReminders] = useState(() => store.getState().data.reminders);
  const isSaved = useAppState(({ data }) => Object.keys(data.reminders).some((id) => !existingReminders[id]));
  useEffect(() => {
    if (!isSaved) return;
    allowLeaving();
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ key }) => key !== route.key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [isSaved, allowLeaving, navigation, route.key]);

  function submitForm(): void {
    void handleSubmit(
      (review) => navigation.navigate('Editor', toReviewedReminder(review)),
      // The date row cannot take the focus, so it is scrolled into view.
      (errors) => errors.date && scrollRef.current?.scrollTo({ y: 0 }),
    )();
  }

  return (
    <StackScreen
      testID="scan-review"
      title={t('scan.review.title')}
      scrollRef={scrollRef}
      onClose={navigation.goBack}
      footer={<Button label={t('scan.review.create')} onPress={submitForm} />}
    >
      <Banner icon="creation" title={t('scan.review.warning.title')} message={t('scan.review.warning.message')} />
      <ReviewFields control={control} proposal={proposal} />
      {discardSheet}
    </StackScreen>
  );
}
