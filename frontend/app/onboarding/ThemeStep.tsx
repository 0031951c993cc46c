import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { ThemeFamilyGrid } from '../../components/settings/ThemeFamilyGrid';
import { ThemeModeControl } from '../../components/settings/ThemeModeControl';
import type { IconName } from '../../constants/icons';
import type { OnboardingStepProps } from './routes';

const RING_ICONS: IconName[] = ['leaf', 'white-balance-sunny', 'flower', 'weather-night'];

export function ThemeStep({ navigation }: OnboardingStepProps<'ThemeStep'>): ReactElement {
  const { t } = useTranslation();
  return (
    <OnboardingStep
      stepNumber={2}
      icon="palette"
      ringIcons={RING_ICONS}
      title={t('onboarding.theme.title')}
      message={t('onboarding.theme.message')}
      onBack={navigation.goBack}
      primaryButton={
        <Button
          label={t('common.actions.continue')}
          onPress={() => navigation.navigate('PermissionStep', { isRestored: false })}
        />
      }
    >
      <ThemeFamilyGrid tier="free" />
      <ThemeModeControl />
    </OnboardingStep>
  );
}
