import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { ThemeColors } from './themeColors';
import { FONTS } from './tokens';

const PAPER_FONTS = configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: '400' } });
const PAPER_MEDIUM_FONTS = configureFonts({ config: { fontFamily: FONTS.medium, fontWeight: '400' } });

export function createPaperTheme(colors: ThemeColors, isDark: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const { surface, primary, onPrimary, primaryContainer, onPrimaryContainer } = colors;
  const { labelLarge, labelMedium, labelSmall, titleMedium, titleSmall } = PAPER_MEDIUM_FONTS;
  return {
    ...baseTheme,
    fonts: { ...PAPER_FONTS, labelLarge, labelMedium, labelSmall, titleMedium, titleSmall },
    colors: {
      ...baseTheme.colors,
      ...colors,
      onBackground: colors.onSurface,
      onError: surface,
      onErrorContainer: colors.error,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: onPrimaryContainer,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: onPrimaryContainer,
      // Surfaces are flat: elevation adds no tint.
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme(colors: ThemeColors, isDark: boolean): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}
