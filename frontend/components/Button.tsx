import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { IconName } from '../constants/icons';
import type { ColorRole } from '../constants/themeColors';
import { RADIUS, SHADOWS, SIZES, SPACING } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive' | 'destructiveText';

const VARIANT_ROLES: Record<ButtonVariant, { foreground: ColorRole; background?: ColorRole }> = {
  primary: { foreground: 'onPrimary' },
  secondary: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  text: { foreground: 'primary' },
  destructive: { foreground: 'surface', background: 'error' },
  destructiveText: { foreground: 'error' },
};

interface Props {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  /** 48 dp high instead of 56, for use inside a card. Text variants are always compact. */
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  compact,
  loading = false,
  disabled = false,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const { foreground, background } = VARIANT_ROLES[variant];
  const isCompact = compact || variant === 'text' || variant === 'destructiveText';
  return (
    <PressableScale
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      dimmed={disabled}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        variant === 'primary' && !isCompact && !disabled && styles.raised,
        style,
      ]}
    >
      {variant === 'primary' && <Gradient variant="action" style={styles.gradient} />}
      {loading && (
        <View aria-hidden>
          <ActivityIndicator size={20} color={colors[foreground]} />
        </View>
      )}
      {icon && !loading && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant={isCompact ? 'rowTitle' : 'button'} maxScale={1.6} color={foreground} align="center">
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={foreground} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.mainAction,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg },
  raised: { boxShadow: SHADOWS.raised },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.pill },
});
