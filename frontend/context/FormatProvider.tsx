import { createContext, useMemo, type ReactElement, type ReactNode } from 'react';

import { createFormatters, type FormatOptions, type Formatters } from '../i18n/createFormatters';

export const FormatContext = createContext<Formatters | null>(null);

interface Props extends FormatOptions {
  children: ReactNode;
}

/** A new `deviceLocale` object re-renders every consumer, so keep its identity while its values are unchanged. */
export function FormatProvider({ language, deviceLocale, today, children }: Props): ReactElement {
  const formatters = useMemo(
    () => createFormatters({ language, deviceLocale, today }),
    [language, deviceLocale, today],
  );
  return <FormatContext value={formatters}>{children}</FormatContext>;
}
