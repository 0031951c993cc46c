import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../constants/icons';
import { RADIUS, SIZES, SPACING } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

/** The pill is 40 dp high inside a 48 dp touch target. */
const PILL_INSET = 4;

interface Props {
  label: string;
  icon?: IconName;
  /** Makes the chip a radio button. */
  selected?: boolean;
  /** Shows a lock. The chip stays pressable, to lead to the Paywall. */
  locked?: boolean;
  onPress?: () => void;
  /** Adds a cross. Without `onPress`, the whole chip removes. */
  onRemove?: () => void;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  icon,
  selected,
  locked,
  onPress,
  onRemove,
  accessibilityLabel = label,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isFilled = selected || onRemove !== undefined;
  const foreground = isFilled ? 'onPrimaryContainer' : 'onSurface';
  const choiceIcon = selected ? 'check' : icon;
  const leadingIcon = locked ? 'lock' : choiceIcon;
  const pressLabel = locked ? t('common.controls.locked', { label: accessibilityLabel }) : accessibilityLabel;
  const removeLabel = onRemove && t('common.controls.remove', { label: accessibilityLabel });
  const pillColors = isFilled
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <View style={styles.container}>
      <PressableScale
        role={selected === undefined ? 'button' : 'radio'}
        aria-checked={selected}
        aria-label={onPress ? pressLabel : (removeLabel ?? pressLabel)}
        onPress={onPress ?? onRemove}
        style={styles.target}
      >
        <View style={[styles.pill, pillColors, onRemove && styles.removablePill]}>
          {leadingIcon && <Icon name={leadingIcon} size={18} color={foreground} />}
          <AppText variant="label" color={foreground}>
            {label}
          </AppText>
          {onRemove && <Icon name="close" size={18} color={foreground} />}
        </View>
      </PressableScale>
      {onPress && onRemove && (
        <PressableScale aria-label={removeLabel} onPress={onRemove} style={styles.removeTarget}>
          {null}
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', alignSelf: 'flex-start' },
  target: { paddingVertical: PILL_INSET },
  pill: {
    minHeight: SIZES.touchTarget - 2 * PILL_INSET,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.hero,
    borderWidth: SIZES.border,
  },
  removablePill: { paddingRight: SPACING.md },
  // Lies over the cross and the gap to the next chip, as a sibling, because controls must not nest.
  removeTarget: { position: 'absolute', top: 0, bottom: 0, right: -SPACING.sm, width: SIZES.touchTarget - SPACING.xs },
});
