import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';

interface Props {
  /** `filled` is a tinted block without a border, such as a text preview. */
  variant?: 'outlined' | 'filled';
  /** False removes the 16 dp padding and the gap between children. */
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Card({ variant = 'outlined', padded = true, style, testID, children }: Props): ReactElement {
  const { colors } = useAppTheme();
  const colorStyle =
    variant === 'outlined'
      ? { backgroundColor: colors.surface, borderColor: colors.outlineVariant }
      : { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant };
  return (
    <View testID={testID} style={[styles.card, colorStyle, padded && styles.padded, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: SIZES.border, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});
