import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/tokens';
import type { HistorySummary } from '../../domain/history/summarizeHistory';
import { FINISHED_STATES, type FinishedState } from '../../domain/records/historyRow';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CountStrip } from '../CountStrip';
import { STATUS_STYLES } from '../occurrences/statusBadges';
import { HistoryChart } from './HistoryChart';

const STATE_COLORS = { done: 'success', skipped: 'onSurfaceVariant', missed: 'error' } as const;

interface Props {
  summary: HistorySummary;
  selectedState: FinishedState | null;
  onSelectState: (state: FinishedState | null) => void;
}

function HistorySummaryCardContent({ summary, selectedState, onSelectState }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <Card testID="history-summary" style={styles.card}>
      <CountStrip
        items={FINISHED_STATES.map((state) => ({
          label: t(`history.states.${state}`),
          value: formatNumber(summary.totals[state]),
          icon: STATUS_STYLES[state].icon,
          color: STATE_COLORS[state],
          selected: state === selectedState,
          onPress: () => onSelectState(state === selectedState ? null : state),
        }))}
      />
      <HistoryChart summary={summary} states={selectedState ? [selectedState] : FINISHED_STATES} />
      {summary.aheadCount > 0 && selectedState === null && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('history.aheadCount', { count: summary.aheadCount })}
        </AppText>
      )}
    </Card>
  );
}

export const HistorySummaryCard = memo(HistorySummaryCardContent);

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
});
