import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { countRemainingUses } from '../../domain/ai/aiGate';
import { toLocalDate } from '../../domain/time/timeZones';
import { useFormat } from '../../hooks/useFormat';
import { useAppState, useStore } from '../../hooks/useStore';
import type { ApiResult } from '../../services/api/Api';
import { refreshAiUsage } from '../../store/accountActions';
import { ProgressBar } from '../ProgressBar';
import { ValueRow } from '../ValueRow';
import { describeApiError } from './describeApiError';
import { useAbortOnBlur } from './useAbortOnBlur';
import { useAiUsage } from './useAiUsage';

/** Shows the cached usage at once, and refreshes it each time the screen gains the focus. */
export function UsageRow(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const usage = useAiUsage();
  const timeZone = useAppState((state) => state.timeZone);
  const { createSignal } = useAbortOnBlur();
  // Null while the request runs.
  const [result, setResult] = useState<ApiResult | null>(null);

  const refreshUsage = useCallback(() => {
    setResult(null);
    void refreshAiUsage(store, createSignal()).then(setResult);
  }, [store, createSignal]);
  useFocusEffect(refreshUsage);

  const label = t('ai.settings.usage');
  if (!usage && !result) return <ValueRow icon="creation" label={label} placeholder={t('common.controls.loading')} />;
  if (!usage) {
    const hint = result?.ok === false ? describeApiError(result.error, store.getState()) : undefined;
    return <ValueRow icon="creation" label={label} hint={hint} trailingIcon="refresh" onPress={refreshUsage} />;
  }
  const remainingCount = countRemainingUses(usage);
  return (
    <View>
      <ValueRow
        icon="creation"
        label={label}
        value={t('common.progress', { done: remainingCount, total: usage.limit })}
        hint={t('ai.settings.resetsOn', { date: format.formatMediumDate(toLocalDate(usage.resetAt, timeZone)) })}
      />
      <View style={styles.progress}>
        <ProgressBar progress={remainingCount / usage.limit} label={label} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
