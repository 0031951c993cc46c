import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { SIZES, SPACING } from '../../constants/tokens';
import { layoutBars } from '../../domain/history/layoutBars';
import type { HistorySummary } from '../../domain/history/summarizeHistory';
import type { FinishedState } from '../../domain/records/historyRow';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../i18n/describeOccurrence';
import { AppText } from '../AppText';
import { describeChart, formatAxisDate } from './describeHistory';
import { StateBar, StripePattern } from './StateBar';

const CHART_HEIGHT = 76;
const SWATCH_SIZE = 12;

function LegendItem({ state }: { state: FinishedState }): ReactElement {
  const { t } = useTranslation();
  const patternId = useId();
  return (
    <View style={styles.legendItem}>
      <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
        <StripePattern id={patternId} />
        <StateBar state={state} patternId={patternId} x={0} y={0} width={SWATCH_SIZE} height={SWATCH_SIZE} />
      </Svg>
      <AppText variant="caption" color="onSurfaceVariant">
        {t(`history.states.${state}`)}
      </AppText>
    </View>
  );
}

interface Props {
  summary: HistorySummary;
  states: readonly FinishedState[];
}

/** Renders nothing when there is no bar to draw, or a single one with nothing to compare it to. */
export function HistoryChart({ summary, states }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const format = useFormat();
  const patternId = useId();
  const [width, setWidth] = useState(0);
  const { unit, buckets } = summary;
  const { segments, maxCount } = layoutBars(buckets, states, { width, height: CHART_HEIGHT });
  if (maxCount === 0 || buckets.length === 1) return null;

  const scaleText = t('history.chart.maximum', { value: format.formatNumber(maxCount) });
  return (
    <View accessible role="img" aria-label={describeChart(summary, states, t, format)} style={styles.chart}>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.plot, { borderBottomColor: colors.outlineVariant }]}
      >
        <Svg width={width} height={CHART_HEIGHT}>
          <StripePattern id={patternId} />
          {segments.map(({ key, ...segment }) => (
            <StateBar key={key} patternId={patternId} {...segment} />
          ))}
        </Svg>
      </View>
      <View style={styles.line}>
        <AppText variant="secondary" color="onSurfaceVariant">
          {formatAxisDate(buckets[0]!.fromDate, unit, format)}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {formatAxisDate(buckets.at(-1)!.toDate, unit, format)}
        </AppText>
      </View>
      <View style={styles.line}>
        <View style={styles.legend}>
          {states.map((state) => (
            <LegendItem key={state} state={state} />
          ))}
        </View>
        <AppText variant="caption" color="onSurfaceVariant">
          {joinDetails(t(`history.chart.unit.${unit}`), scaleText)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  plot: { paddingBottom: 2, borderBottomWidth: SIZES.border, overflow: 'hidden' },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md, rowGap: 2 },
  legend: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
