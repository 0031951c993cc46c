import { useTranslation } from 'react-i18next';

import { toLocalDate } from '../domain/time/timeZones';
import { useFormat } from './useFormat';
import { usePremiumAccess } from './usePremiumAccess';
import { useAppState } from './useStore';

/** Returns "Active until 10 April", "Ended on 10 March" or "Not subscribed". */
export function useSubscriptionSummary(): string {
  const { t } = useTranslation();
  const format = useFormat();
  const { status } = usePremiumAccess();
  const expiresAt = useAppState((state) => state.local.entitlement?.expiresAt);
  const timeZone = useAppState((state) => state.timeZone);

  if (status === 'free') return t('premium.status.free');
  if (expiresAt === undefined) return t('premium.status.active');
  const date = format.formatMediumDate(toLocalDate(expiresAt, timeZone));
  return t(status === 'active' ? 'premium.status.activeUntil' : 'premium.status.lapsed', { date });
}
