import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../constants/icons';
import type { ColorRole } from '../constants/themeColors';
import { RADIUS, SHADOWS, SIZES } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const DEFAULT_COLORS = { plain: 'onSurface', outlined: 'primary', floating: 'onPrimary' } as const;

interface Props {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `outlined` is for a tab screen's header; `floating` is the 56 dp gradient button. */
  variant?: 'plain' | 'outlined' | 'floating';
  color?: ColorRole;
  size?: number;
  disabled?: boolean;
}

export function IconButton({ icon, label, variant = 'plain', color, size, ...pressableProps }: Props): ReactElement {
  const { colors } = useAppTheme();
  const glyph = (
    <Icon name={icon} size={size ?? (variant === 'floating' ? 28 : 24)} color={color ?? DEFAULT_COLORS[variant]} />
  );
  return (
    <PressableScale
      {...pressableProps}
      aria-label={label}
      style={[styles.circle, variant === 'floating' ? styles.raised : styles.target]}
    >
      {variant === 'plain' && glyph}
      {variant === 'outlined' && (
        <View
          style={[
            styles.circle,
            styles.outlined,
            { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
          ]}
        >
          {glyph}
        </View>
      )}
      {variant === 'floating' && (
        <Gradient variant="action" style={[styles.circle, styles.floating]}>
          {glyph}
        </Gradient>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  target: { width: SIZES.touchTarget, height: SIZES.touchTarget },
  outlined: { width: 44, height: 44, borderWidth: SIZES.border },
  raised: { width: SIZES.mainAction, boxShadow: SHADOWS.raised },
  floating: { width: SIZES.mainAction, height: SIZES.mainAction },
});
