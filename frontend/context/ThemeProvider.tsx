import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Icon } from '../components/Icon';
import type { IconName } from '../constants/icons';
import { createNavigationTheme, createPaperTheme } from '../constants/libraryThemes';
import { createThemeColors } from '../constants/themeColors';
import { splitThemeId, type ThemeId } from '../domain/records/settings';
import { AppThemeContext, type AppTheme } from '../hooks/useAppTheme';

const LARGE_TEXT_SCALE = 1.3;

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} tint={color} />,
};

interface Props {
  themeId: ThemeId;
  children: ReactNode;
}

export function ThemeProvider({ themeId, children }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isLargeText = fontScale >= LARGE_TEXT_SCALE;
  const { mode } = splitThemeId(themeId);
  const isDark = mode === 'dark';
  const colors = useMemo(() => createThemeColors(themeId), [themeId]);
  const paperTheme = useMemo(() => createPaperTheme(colors, isDark), [colors, isDark]);
  const theme = useMemo<AppTheme>(
    () => ({ themeId, mode, colors, navigationTheme: createNavigationTheme(colors, isDark), isLargeText }),
    [themeId, mode, colors, isDark, isLargeText],
  );

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <AppThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </AppThemeContext>
  );
}
