import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { CalendarProps, DateData } from 'react-native-calendars';

import { getCategoryColors } from '../../constants/themeColors';
import { RADIUS, SIZES } from '../../constants/tokens';
import type { DotColor } from '../../domain/calendar/buildCalendarMonth';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../AppText';

/** Seven cells share the width, so their text grows less than other text. */
export const GRID_MAX_FONT_SCALE = 1.3;

export interface DayMarking extends NonNullable<CalendarProps['marking']> {
  count?: number;
  dotColors?: DotColor[];
}

interface Props {
  date?: DateData;
  marking?: DayMarking;
  onPress?: (date: DateData) => void;
}

/** Today comes from `marking`, because the library's `state` reads a `Date` that ignores a time zone change. */
export function DayCell({ date, marking = {}, onPress }: Props): ReactElement | null {
  const { colors, mode } = useAppTheme();
  if (!date) return null;
  const { selected = false, today, inactive, accessibilityLabel, count = 0, dotColors = [] } = marking;

  function getDotColor(color: DotColor): string {
    if (selected) return colors.onPrimary;
    return color ? getCategoryColors(color, mode).foreground : colors.onSurfaceVariant;
  }

  // A count of three digits leaves room for one dot on a narrow phone.
  const shownDotColors = count > 99 ? dotColors.slice(0, 1) : dotColors;
  const unselectedColor = inactive ? 'onSurfaceVariant' : 'onSurface';
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      aria-label={accessibilityLabel}
      onPress={() => onPress?.(date)}
      style={({ pressed }) => [
        styles.cell,
        today && { borderColor: colors.primary },
        pressed && { backgroundColor: colors.primaryContainer },
        selected && { backgroundColor: colors.primary },
      ]}
    >
      <AppText
        variant="rowTitle"
        weight={inactive ? 'regular' : 'bold'}
        color={selected ? 'onPrimary' : unselectedColor}
        maxScale={GRID_MAX_FONT_SCALE}
      >
        {date.day}
      </AppText>
      <View style={styles.markers}>
        {shownDotColors.map((color) => (
          <View key={color} style={[styles.dot, { backgroundColor: getDotColor(color) }]} />
        ))}
        {count > 0 && (
          <AppText variant="caption" color={selected ? 'onPrimary' : 'onSurfaceVariant'} maxScale={1} numberOfLines={1}>
            {count}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    minHeight: SIZES.touchTarget + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  markers: { height: 16, flexDirection: 'row', alignItems: 'center', gap: 2 },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill },
});
