import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../constants/tokens';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';

/** Below this window width, seven cells on one line would each be less than 44 dp wide. */
const MIN_SINGLE_LINE_WIDTH = 374;
const CELL_INSET = SPACING.xs / 2;

interface Props {
  /** ISO weekdays. */
  selectedWeekdays: readonly number[];
  multiple?: boolean;
  onPress: (weekday: number) => void;
}

/** The seven days as the cells of a calendar: on one line, or on two in a narrow window. */
export function WeekdayPicker({ selectedWeekdays, multiple, onPress }: Props): ReactElement {
  const { colors } = useAppTheme();
  const format = useFormat();
  const isNarrow = useWindowDimensions().width < MIN_SINGLE_LINE_WIDTH;
  return (
    <View style={[styles.row, isNarrow && styles.wrappingRow]}>
      {format.orderedWeekdays.map((weekday) => {
        const isSelected = selectedWeekdays.includes(weekday);
        const foreground = isSelected ? 'onPrimary' : 'onSurface';
        const cellColors = isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { borderColor: colors.outline };
        return (
          <PressableScale
            key={weekday}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            aria-label={format.getWeekdayName(weekday)}
            onPress={() => onPress(weekday)}
            style={[styles.target, isNarrow ? styles.quarterWidth : styles.equalWidth]}
          >
            <View style={[styles.cell, cellColors]}>
              <AppText variant="label" color={foreground} maxScale={1.3}>
                {format.capitalize(format.getWeekdayName(weekday).slice(0, 2))}
              </AppText>
              {isSelected && <Icon name="check" size={14} color={foreground} />}
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The space between cells belongs to their touch targets.
  row: { flexDirection: 'row', margin: -CELL_INSET },
  wrappingRow: { flexWrap: 'wrap' },
  target: { padding: CELL_INSET },
  equalWidth: { flex: 1 },
  quarterWidth: { width: '25%' },
  cell: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: SIZES.border,
    borderRadius: RADIUS.md,
  },
});
