import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../constants/tokens';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';

interface Props {
  /** ISO weekdays. */
  selectedWeekdays: readonly number[];
  multiple?: boolean;
  onPress: (weekday: number) => void;
}

/** The seven days on one line, like the cells of a calendar. */
export function WeekdayPicker({ selectedWeekdays, multiple, onPress }: Props): ReactElement {
  const { colors } = useAppTheme();
  const format = useFormat();
  return (
    <View style={styles.row}>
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
            style={[styles.cell, cellColors]}
          >
            <AppText variant="label" color={foreground} maxScale={1.3}>
              {format.capitalize(format.getWeekdayName(weekday).slice(0, 2))}
            </AppText>
            {isSelected && <Icon name="check" size={14} color={foreground} />}
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  cell: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: SIZES.border,
    borderRadius: RADIUS.md,
  },
});
