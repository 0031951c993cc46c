import { useEffect, useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { OptionRow } from '../../components/OptionRow';
import { PremiumPitch } from '../../components/premium/PremiumPitch';
import { usePaywall, type FailureOutcome } from '../../components/premium/usePaywall';
import { StackScreen } from '../../components/StackScreen';
import { showToast } from '../../components/toast';
import { SPACING } from '../../constants/tokens';
import { useIsSpaceLimited } from '../../hooks/useIsSpaceLimited';
import { usePremiumAccess } from '../../hooks/usePremiumAccess';
import { useSubscriptionSummary } from '../../hooks/useSubscriptionSummary';
import type { Plan } from '../../services/billing/Billing';
import type { RootScreenProps } from '../navigation/routes';

const FAILURE_STYLES: Record<FailureOutcome, Pick<ComponentProps<typeof Banner>, 'icon' | 'tone'>> = {
  cancelled: { icon: 'information', tone: 'neutral' },
  nothingToRestore: { icon: 'information', tone: 'neutral' },
  failed: { icon: 'alert-circle', tone: 'error' },
  unreachable: { icon: 'cloud-off-outline', tone: 'error' },
};

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const { status } = usePremiumAccess();
  const subscriptionSummary = useSubscriptionSummary();
  const isSpaceLimited = useIsSpaceLimited();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const { plansState, operation, reloadPlans, buyPlan, restoreSubscription } = usePaywall((outcome) => {
    showToast({ message: t(`premium.outcome.${outcome}`), tone: 'success' });
    // The user may have closed the Paywall while the store was answering.
    if (navigation.isFocused()) navigation.goBack();
  });

  const isBusy = operation.type !== 'idle';
  const failure = operation.type === 'idle' ? operation.failure : undefined;
  const view = status === 'active' && !isBusy ? 'subscribed' : plansState.type;
  const plans = plansState.type === 'ready' ? plansState.plans : [];
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];

  useEffect(() => {
    if (failure) scrollRef.current?.scrollTo({ y: 0 });
  }, [failure]);

  const describePrice = ({ period, localizedPrice }: Plan): string =>
    t(`expenses.perPeriod.${period}`, { amount: localizedPrice });

  const footer = (
    <>
      {view === 'subscribed' && <Button label={t('common.actions.continue')} onPress={navigation.goBack} />}
      {view === 'unreachable' && <Button label={t('common.actions.retry')} disabled={isBusy} onPress={reloadPlans} />}
      {view === 'ready' && selectedPlan && (
        <>
          <AppText variant="secondary" color="onSurfaceVariant" align="center" maxScale={1.3} style={styles.terms}>
            {t('premium.paywall.terms')}
          </AppText>
          <Button
            label={
              operation.type === 'purchasing'
                ? t('premium.paywall.purchasing')
                : t('premium.paywall.buy', { price: describePrice(selectedPlan) })
            }
            loading={operation.type === 'purchasing'}
            disabled={operation.type === 'restoring'}
            onPress={() => buyPlan(selectedPlan.id)}
          />
        </>
      )}
      <Button
        variant="text"
        label={t('premium.restore')}
        loading={operation.type === 'restoring'}
        disabled={operation.type === 'purchasing'}
        onPress={restoreSubscription}
      />
    </>
  );

  return (
    <StackScreen
      testID="paywall"
      scrollRef={scrollRef}
      onClose={navigation.goBack}
      footer={footer}
      footerVariant={isSpaceLimited ? 'bar' : 'plain'}
    >
      {failure && <Banner {...FAILURE_STYLES[failure]} message={t(`premium.outcome.${failure}`)} />}
      <PremiumPitch compact={failure !== undefined}>
        {view === 'subscribed' && (
          <Banner
            tone="success"
            icon="check-circle"
            title={t('premium.paywall.alreadyActive')}
            message={subscriptionSummary}
          />
        )}
        {view === 'loading' && <LoadingState message={t('premium.paywall.loading')} />}
        {view === 'unreachable' && failure !== 'unreachable' && (
          <Banner
            {...FAILURE_STYLES.unreachable}
            title={t('premium.paywall.unreachableTitle')}
            message={t('premium.outcome.unreachable')}
          />
        )}
        {view === 'ready' && (
          <View role="radiogroup" aria-label={t('premium.paywall.plans')} style={styles.plans}>
            {plans.map((plan) => (
              <OptionRow
                key={plan.id}
                variant="card"
                label={t(`expenses.period.${plan.period}`)}
                hint={describePrice(plan)}
                selected={plan === selectedPlan}
                disabled={isBusy}
                onPress={() => setSelectedPlanId(plan.id)}
              />
            ))}
          </View>
        )}
      </PremiumPitch>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.sm },
  terms: { marginBottom: SPACING.xs },
});
