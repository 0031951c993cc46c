import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SHADOWS, SIZES, SPACING } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Null selects no option. */
  value: Value | null;
  /** Also called when the selected option is pressed again. */
  onChange: (value: Value) => void;
}

/** Two to four exclusive options. They stack when text is large. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { colors, mode, isLargeText } = useAppTheme();
  const thumbStyle = {
    backgroundColor: mode === 'dark' ? colors.primaryContainer : colors.surface,
    boxShadow: SHADOWS.subtle,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isLargeText && styles.horizontal, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isLargeText && styles.horizontalTarget]}
          >
            <View style={[styles.segment, isSelected && thumbStyle]}>
              <AppText variant="label" color={isSelected ? 'onSurface' : 'onSurfaceVariant'} align="center">
                {option.label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.hero, paddingHorizontal: SPACING.xs },
  horizontal: { flexDirection: 'row' },
  target: { minHeight: SIZES.touchTarget, paddingVertical: SPACING.xs },
  horizontalTarget: { flexGrow: 1, flexShrink: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: 20,
  },
});
