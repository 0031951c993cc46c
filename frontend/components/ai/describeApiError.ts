import { toLocalDateTime } from '../../domain/time/timeZones';
import type { ApiError } from '../../services/api/Api';
import type { AppState } from '../../store/AppStore';
import { getLocalization } from '../../store/localization';

/** Returns what to tell the user. A 403 or a 429 includes its reset date, in the phone's time zone. */
export function describeApiError({ code, resetAt }: ApiError, state: AppState): string {
  const { t, format } = getLocalization(state);
  const reset = resetAt === undefined ? undefined : toLocalDateTime(resetAt, state.timeZone);
  const resetValues = reset && { date: format.formatMediumDate(reset.date), time: format.formatTime(reset.time) };

  switch (code) {
    case 'premium_required':
    case 'age_declaration_required':
    case 'quota_exhausted':
      return resetValues ? `${t(`ai.errors.${code}`)} ${t('ai.usage.resetsOn', resetValues)}` : t(`ai.errors.${code}`);
    case 'daily_limit_reached':
    case 'rate_limited':
      return resetValues ? `${t(`ai.errors.${code}`)} ${t('ai.errors.retryAt', resetValues)}` : t(`ai.errors.${code}`);
    case 'not_authenticated':
    case 'invalid_code':
    case 'code_expired':
      return t(`ai.errors.${code}`);
    default:
      return t('ai.errors.service_unavailable');
  }
}
