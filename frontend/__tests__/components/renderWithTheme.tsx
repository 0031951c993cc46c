import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ToastHost } from '../../components/ToastHost';
import { FormatProvider } from '../../context/FormatProvider';
import { ThemeProvider } from '../../context/ThemeProvider';
import { createI18n } from '../../i18n/createI18n';
import type { DeviceLocale } from '../../services/device/Device';

const i18n = createI18n('en');
const DEVICE_LOCALE = {
  languageCodes: ['en'],
  regionCode: 'GB',
  currencyCode: 'EUR',
  uses24HourClock: true,
  firstWeekday: 1,
};

function Providers({ deviceLocale, children }: { deviceLocale: DeviceLocale; children: ReactNode }) {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider themeId="green-light">
        <FormatProvider language="en" deviceLocale={deviceLocale} today="2027-03-10">
          {children}
          <ToastHost />
        </FormatProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}

/** Renders a component that needs no store, in English on 10 March 2027. */
export function renderWithTheme(element: ReactElement, localeOverrides: Partial<DeviceLocale> = {}) {
  const deviceLocale = { ...DEVICE_LOCALE, ...localeOverrides };
  return render(element, { wrapper: ({ children }) => <Providers deviceLocale={deviceLocale}>{children}</Providers> });
}
