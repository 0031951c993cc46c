import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../constants/icons';
import { RADIUS, SIZES, SPACING } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface Props {
  label: string;
  icon?: IconName;
  /** A hero has one `accent` button; any other is `secondary`. */
  variant?: 'accent' | 'secondary';
  onPress: () => void;
  accessibilityLabel?: string;
  disabled?: boolean;
}

export function HeroButton({
  label,
  icon,
  variant = 'accent',
  accessibilityLabel,
  ...pressableProps
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const isAccent = variant === 'accent';
  const foreground = isAccent ? 'onAccent' : 'onHero';
  return (
    <PressableScale
      {...pressableProps}
      aria-label={accessibilityLabel ?? label}
      style={[styles.button, { backgroundColor: isAccent ? colors.accent : colors.heroOverlay }]}
    >
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="rowTitle" color={foreground} maxScale={1.6}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
