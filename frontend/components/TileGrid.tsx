import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';

const HALF_GAP = SPACING.md / 2;

interface Props {
  children: ReactNode;
}

/** Lays out `GridTile`s in two columns, or in one when text is large. */
export function TileGrid({ children }: Props): ReactElement {
  const { isLargeText } = useAppTheme();
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((tile) => (
          <View key={tile.key} style={[styles.cell, { width: isLargeText ? '100%' : '50%' }]}>
            {tile}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
});
