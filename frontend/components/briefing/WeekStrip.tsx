import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/tokens';
import { BRIEFING_DAY_COUNT, countOpenEntries, type BriefingDay } from '../../domain/briefing/buildBriefing';
import { addDays, getWeekday } from '../../domain/time/dates';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';

/** Seven cells share the width, so their text grows less than the system's. */
const MAX_TEXT_SCALE = 1.2;

interface Props {
  /** Without it, each day shows a lock. */
  days?: readonly BriefingDay[];
  onPress?: () => void;
}

/** The next seven days with their counts. It repeats its `HeroCard`'s summary and action, so screen readers skip it. */
export function WeekStrip({ days, onPress }: Props): ReactElement {
  const format = useFormat();
  const { colors } = useAppTheme();
  return (
    <PressableScale
      aria-hidden
      accessible={false}
      tabIndex={-1}
      disabled={!onPress}
      dimmed={false}
      onPress={onPress}
      style={styles.strip}
    >
      {Array.from({ length: BRIEFING_DAY_COUNT }, (_, dayOffset) => {
        const day = days?.[dayOffset];
        return (
          <View key={dayOffset} style={[styles.cell, { backgroundColor: colors.heroOverlay }]}>
            <AppText variant="caption" color="onHero" maxScale={MAX_TEXT_SCALE}>
              {format.getWeekdayName(getWeekday(addDays(format.today, dayOffset)), 'narrow')}
            </AppText>
            {day ? (
              <AppText variant="rowTitle" color="onHero" maxScale={MAX_TEXT_SCALE} numberOfLines={1}>
                {countOpenEntries(day) || '–'}
              </AppText>
            ) : (
              <View style={styles.lock}>
                <Icon name="lock" size={14} color="onHero" />
              </View>
            )}
          </View>
        );
      })}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  strip: { width: '100%', flexDirection: 'row', gap: 6 },
  cell: { flex: 1, alignItems: 'center', paddingVertical: SPACING.xs, borderRadius: RADIUS.md },
  lock: { paddingVertical: SPACING.xs },
});
