import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countRemainingUses } from '../../domain/ai/aiGate';
import { AppText } from '../AppText';
import { useAiUsage } from './useAiUsage';

interface Props {
  align?: 'left' | 'center';
}

export function RemainingUses({ align }: Props): ReactElement | null {
  const { t } = useTranslation();
  const usage = useAiUsage();
  if (!usage) return null;
  return (
    <AppText variant="secondary" color="onSurfaceVariant" align={align}>
      {t('ai.usage.remaining', { count: countRemainingUses(usage), limit: usage.limit })}
    </AppText>
  );
}
