import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import type { IconName } from '../../constants/icons';
import { useAppState, useStore } from '../../hooks/useStore';
import { enableNotifications } from '../../store/notificationActions';
import { completeOnboarding, updateSettings } from '../../store/settingsActions';
import type { OnboardingStepProps } from './routes';

const RING_ICONS: IconName[] = ['medication', 'cake-variant', 'receipt-text', 'home', 'car'];

export function PermissionStep({ navigation, route }: OnboardingStepProps<'PermissionStep'>): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const hasPermission = useAppState((state) => state.permission === 'granted');
  const [isRequesting, setIsRequesting] = useState(false);
  const { isRestored } = route.params;

  function finishOnboarding(): void {
    // Restored data gets no default categories.
    if (isRestored) updateSettings(store, { hasCompletedOnboarding: true });
    else completeOnboarding(store);
  }

  async function requestPermission(): Promise<void> {
    setIsRequesting(true);
    // After a failure, Radar's permission banner offers the request again.
    await enableNotifications(store).catch((error: unknown) => console.warn('Enabling notifications failed', error));
    setIsRequesting(false);
    finishOnboarding();
  }

  return (
    <OnboardingStep
      stepNumber={3}
      icon="bell-ring"
      ringIcons={RING_ICONS}
      title={t('onboarding.permission.title')}
      message={t(isRestored ? 'onboarding.permission.restoredMessage' : 'onboarding.permission.message')}
      onBack={isRestored ? undefined : navigation.goBack}
      primaryButton={
        <Button
          label={t(hasPermission ? 'onboarding.permission.start' : 'onboarding.permission.allow')}
          loading={isRequesting}
          onPress={hasPermission ? finishOnboarding : () => void requestPermission()}
        />
      }
      secondaryButton={
        !hasPermission && (
          <Button
            variant="text"
            label={t('common.actions.notNow')}
            disabled={isRequesting}
            onPress={finishOnboarding}
          />
        )
      }
    />
  );
}
