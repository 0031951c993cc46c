import type { Theme as NavigationTheme } from '@react-navigation/native';
import { createContext, use } from 'react';

import type { ThemeColors } from '../constants/themeColors';
import type { ThemeId, ThemeMode } from '../domain/records/settings';

export interface AppTheme {
  themeId: ThemeId;
  mode: ThemeMode;
  colors: ThemeColors;
  /** The `theme` prop of `NavigationContainer`. */
  navigationTheme: NavigationTheme;
  /** True when text is enlarged enough that side-by-side content should stack. */
  isLargeText: boolean;
}

export const AppThemeContext = createContext<AppTheme | null>(null);

export function useAppTheme(): AppTheme {
  const theme = use(AppThemeContext);
  if (!theme) throw new Error('useAppTheme requires a ThemeProvider ancestor.');
  return theme;
}
