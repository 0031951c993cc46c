import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createThemeColors } from '../../constants/themeColors';
import { RADIUS, SIZES, SPACING } from '../../constants/tokens';
import type { ThemeFamily, ThemeId, ThemeMode } from '../../domain/records/settings';
import { AppThemeContext, useAppTheme } from '../../hooks/useAppTheme';
import { useFormat } from '../../hooks/useFormat';
import { CheckMark } from '../CheckMark';
import { HeroCard } from '../HeroCard';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

const SAMPLE_ROWS = [
  { titleKey: 'doneTitle', icon: 'flower', time: '08:00', isDone: true },
  { titleKey: 'pendingTitle', icon: 'receipt-text', time: '18:00', isDone: false },
] as const;

interface Props {
  family: ThemeFamily;
  mode: ThemeMode;
}

/** A static sample of Radar, drawn by the real components in another theme than the app's. */
export function ThemePreview({ family, mode }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const appTheme = useAppTheme();
  const theme = useMemo(() => {
    const themeId: ThemeId = `${family}-${mode}`;
    return { ...appTheme, themeId, mode, colors: createThemeColors(themeId) };
  }, [appTheme, family, mode]);
  const label = t('settings.appearance.preview.label', {
    family: t(`settings.appearance.families.${family}`),
    mode: t(`settings.appearance.modes.${mode}`),
  });
  const frameColors = { backgroundColor: theme.colors.background, borderColor: theme.colors.outlineVariant };

  return (
    <AppThemeContext value={theme}>
      <View accessible role="img" aria-label={label} style={[styles.frame, frameColors]}>
        <View aria-hidden style={styles.content}>
          <HeroCard
            overline={t('settings.appearance.preview.overline')}
            figure={format.formatTime('16:15')}
            title={t('settings.appearance.preview.heroTitle')}
          />
          <RowGroup>
            {SAMPLE_ROWS.map(({ titleKey, icon, time, isDone }) => (
              <ListRow
                key={titleKey}
                icon={icon}
                title={t(`settings.appearance.preview.${titleKey}`)}
                detail={format.formatTime(time)}
                struck={isDone}
                control={
                  <View style={styles.checkMark}>
                    <CheckMark checked={isDone} shape="circle" color="success" />
                  </View>
                }
              />
            ))}
          </RowGroup>
        </View>
      </View>
    </AppThemeContext>
  );
}

const styles = StyleSheet.create({
  frame: { padding: SPACING.md, borderRadius: RADIUS.hero, borderWidth: SIZES.border },
  content: { gap: SPACING.md },
  checkMark: { padding: SPACING.sm },
});
