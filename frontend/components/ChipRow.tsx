import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../constants/tokens';

interface Props {
  /** Keeps the chips on one line that scrolls to the screen's edges, instead of wrapping. */
  scrollable?: boolean;
  children: ReactNode;
}

export function ChipRow({ scrollable, children }: Props): ReactElement {
  if (!scrollable) return <View style={[styles.row, styles.wrapping]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, styles.scrolling]}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Cancels the transparent margin of the chips' touch targets.
  row: { marginVertical: -SPACING.xs },
  wrapping: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scrolling: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
