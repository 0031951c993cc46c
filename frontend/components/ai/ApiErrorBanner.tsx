import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState } from '../../hooks/useStore';
import type { ApiError } from '../../services/api/Api';
import { Banner } from '../Banner';
import { describeApiError } from './describeApiError';

interface Props {
  error: ApiError;
}

export function ApiErrorBanner({ error }: Props): ReactElement {
  const { t } = useTranslation();
  const message = useAppState((state) => describeApiError(error, state));
  if (error.code === 'offline') {
    return <Banner tone="error" icon="wifi-off" title={t('ai.errors.offline')} message={message} />;
  }
  return <Banner tone="error" icon={error.resetAt ? 'timer-sand' : 'cloud-off-outline'} message={message} />;
}
