import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { isPremiumActive, resolveThemeId } from '../domain/premium/entitlement';
import { toLocalDate } from '../domain/time/timeZones';
import { useAppState } from '../hooks/useStore';
import { createI18n } from '../i18n/createI18n';
import { FormatProvider } from './FormatProvider';
import { ThemeProvider } from './ThemeProvider';

interface Props {
  children: ReactNode;
}

/** Provides the language, theme and formats that the settings and the device decide. */
export function PreferencesProvider({ children }: Props): ReactElement {
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeId = useAppState(({ data, local, now }) =>
    resolveThemeId(data.settings, systemMode, isPremiumActive(local.entitlement, now)),
  );
  const language = useAppState((state) => state.data.settings.language);
  const deviceLocale = useAppState((state) => state.deviceLocale);
  const today = useAppState((state) => toLocalDate(state.now, state.timeZone));
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider themeId={themeId}>
        <FormatProvider language={language} deviceLocale={deviceLocale} today={today}>
          {children}
        </FormatProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}
