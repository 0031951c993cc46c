import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';

export type RowPosition = 'only' | 'first' | 'middle' | 'last';

export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) return 'only';
  if (index === 0) return 'first';
  return index === rowCount - 1 ? 'last' : 'middle';
}

interface Props {
  position: RowPosition;
  children: ReactNode;
}

/** Draws one row's slice of a shared card, so that the items of a virtualised list look like a `RowGroup`. */
export function GroupedRow({ position, children }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        (position === 'first' || position === 'only') && styles.top,
        (position === 'last' || position === 'only') && styles.bottom,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderWidth: SIZES.border, borderTopWidth: 0, overflow: 'hidden' },
  top: { borderTopWidth: SIZES.border, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  bottom: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
