import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../AppText';
import { GRID_MAX_FONT_SCALE } from './DayCell';

/** Hidden from screen readers, because each day's label names its weekday. */
export function WeekdayHeader(): ReactElement {
  const { orderedWeekdays, getWeekdayName } = useFormat();
  return (
    <View aria-hidden style={styles.header}>
      {orderedWeekdays.map((weekday) => (
        <AppText
          key={weekday}
          variant="overline"
          color="onSurfaceVariant"
          align="center"
          maxScale={GRID_MAX_FONT_SCALE}
          style={styles.weekday}
        >
          {getWeekdayName(weekday, 'narrow')}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingVertical: SPACING.sm },
  weekday: { flex: 1 },
});
