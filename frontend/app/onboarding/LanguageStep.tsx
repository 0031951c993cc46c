import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreSheet } from '../../components/backup/RestoreSheet';
import { useRestoreFlow } from '../../components/backup/useRestoreFlow';
import { Button } from '../../components/Button';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { LanguageOptions } from '../../components/settings/LanguageOptions';
import type { IconName } from '../../constants/icons';
import { useAppState } from '../../hooks/useStore';
import type { OnboardingStepProps } from './routes';

const RING_ICONS: IconName[] = ['calendar', 'translate', 'receipt-text', 'pill'];

export function LanguageStep({ navigation }: OnboardingStepProps<'LanguageStep'>): ReactElement {
  const { t } = useTranslation();
  const hasPermission = useAppState((state) => state.permission === 'granted');
  // A backup brings its language and theme, but not the notification permission.
  const restoreFlow = useRestoreFlow({
    continueOnboarding: hasPermission ? undefined : () => navigation.replace('PermissionStep', { isRestored: true }),
  });

  return (
    <OnboardingStep
      stepNumber={1}
      icon="radar"
      ringIcons={RING_ICONS}
      title={t('onboarding.language.title')}
      message={t('onboarding.language.message')}
      primaryButton={
        <Button
          label={t('common.actions.continue')}
          disabled={restoreFlow.isBusy}
          onPress={() => navigation.navigate('ThemeStep')}
        />
      }
      secondaryButton={
        <Button
          variant="text"
          label={t('onboarding.language.restore')}
          loading={restoreFlow.isBusy}
          onPress={() => void restoreFlow.pickFile()}
        />
      }
    >
      <LanguageOptions />
      <RestoreSheet flow={restoreFlow} />
    </OnboardingStep>
  );
}
