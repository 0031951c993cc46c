import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Section } from '../../components/Section';
import { ThemeFamilyGrid } from '../../components/settings/ThemeFamilyGrid';
import { ThemeModeControl } from '../../components/settings/ThemeModeControl';
import { ThemePreviewSheet } from '../../components/settings/ThemePreviewSheet';
import { useThemeChoice } from '../../components/settings/useThemeChoice';
import { StackScreen } from '../../components/StackScreen';
import type { ThemeFamily } from '../../domain/records/settings';
import { usePremiumAccess } from '../../hooks/usePremiumAccess';
import type { RootScreenProps } from '../navigation/routes';

export function AppearanceScreen({ navigation }: RootScreenProps<'Appearance'>): ReactElement {
  const { t } = useTranslation();
  const { canEdit, requirePremium } = usePremiumAccess();
  const { storedFamily, displayedFamily, selectFamily } = useThemeChoice();
  const [previewedFamily, setPreviewedFamily] = useState<ThemeFamily | null>(null);
  const familyNames = {
    family: t(`settings.appearance.families.${storedFamily}`),
    fallback: t(`settings.appearance.families.${displayedFamily}`),
  };

  function unlockFamily(family: ThemeFamily): void {
    setPreviewedFamily(null);
    requirePremium(() => selectFamily(family));
  }

  return (
    <StackScreen title={t('settings.appearance.title')} onBack={navigation.goBack}>
      {storedFamily !== displayedFamily && (
        <Banner
          icon="lock"
          title={t('settings.appearance.fallbackTitle', familyNames)}
          message={t('settings.appearance.fallbackMessage', familyNames)}
          actions={[{ label: t('settings.appearance.preview.unlock'), onPress: () => unlockFamily(storedFamily) }]}
        />
      )}
      <ThemeModeControl />
      <Section title={t('settings.appearance.freeThemes')}>
        <ThemeFamilyGrid tier="free" />
      </Section>
      <Section title={t('settings.appearance.premiumThemes')}>
        <ThemeFamilyGrid tier="premium" onLockedPress={canEdit ? undefined : setPreviewedFamily} />
      </Section>
      <ThemePreviewSheet family={previewedFamily} onUnlock={unlockFamily} onClose={() => setPreviewedFamily(null)} />
    </StackScreen>
  );
}
