import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import type { ColorRole } from '../constants/themeColors';
import { getTypeProps, type FontWeight, type TextVariant } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';

interface Props extends Omit<TextProps, 'maxFontSizeMultiplier'> {
  variant?: TextVariant;
  color?: ColorRole;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  struck?: boolean;
  /** Overrides the variant's upper bound on the system font scale. */
  maxScale?: number;
  'aria-live'?: 'polite' | 'assertive';
  children: ReactNode;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  weight,
  align = 'left',
  struck,
  maxScale,
  'aria-live': liveRegion,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const type = getTypeProps(variant, weight);
  return (
    <Text
      {...textProps}
      // The native Text does not read `aria-live`.
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={maxScale ?? type.maxFontSizeMultiplier}
      style={[type.style, styles.text, { color: colors[color], textAlign: align }, struck && styles.struck, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
