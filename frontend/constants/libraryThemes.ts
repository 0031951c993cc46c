import { DefaultTheme as defaultNavigationTheme, type Theme as NavigationTheme } from '@react-navigation/native';
// Paper's Babel plugin has no entry for MD3LightTheme or MD3DarkTheme, and importing either bundles the whole library.
import { configureFonts, DefaultTheme as defaultPaperTheme, type MD3Theme } from 'react-native-paper';

import { applyOpacity, type ThemeColors } from './themeColors';
import { FONTS } from './tokens';

const PAPER_FONTS = configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: '400' } });
const PAPER_MEDIUM_FONTS = configureFonts({ config: { fontFamily: FONTS.medium, fontWeight: '400' } });

export function createPaperTheme(colors: ThemeColors, isDark: boolean): MD3Theme {
  const { surface, primary, onPrimary, primaryContainer, onPrimaryContainer } = colors;
  const { labelLarge, labelMedium, labelSmall, titleMedium, titleSmall } = PAPER_MEDIUM_FONTS;
  return {
    ...defaultPaperTheme,
    dark: isDark,
    fonts: { ...PAPER_FONTS, labelLarge, labelMedium, labelSmall, titleMedium, titleSmall },
    colors: {
      ...defaultPaperTheme.colors,
      ...colors,
      onBackground: colors.onSurface,
      surfaceDisabled: applyOpacity(colors.onSurface, 0.12),
      onSurfaceDisabled: applyOpacity(colors.onSurface, 0.38),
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
    fonts: defaultNavigationTheme.fonts,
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
