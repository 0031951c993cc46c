import { use } from 'react';

import { FormatContext } from '../context/FormatProvider';
import type { Formatters } from '../i18n/createFormatters';

export function useFormat(): Formatters {
  const formatters = use(FormatContext);
  if (!formatters) throw new Error('useFormat requires a FormatProvider ancestor.');
  return formatters;
}
