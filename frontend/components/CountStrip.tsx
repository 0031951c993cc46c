import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../constants/icons';
import { RADIUS, SIZES, SPACING } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { joinLabels } from './RowLabel';

export interface CountStripItem {
  label: string;
  value: string;
  icon?: IconName;
  color?: 'onSurfaceVariant' | 'primary' | 'success' | 'error';
  selected: boolean;
  onPress: () => void;
}

interface Props {
  items: readonly CountStripItem[];
}

/** Two to four figures side by side, each a filter, for use inside a `Card`. They stack when text is large. */
export function CountStrip({ items }: Props): ReactElement {
  const { colors, isLargeText } = useAppTheme();
  const dividerStyle = { borderLeftWidth: SIZES.border, borderLeftColor: colors.outlineVariant };
  return (
    <View style={!isLargeText && styles.strip}>
      {items.map(({ label, value, icon, color = 'onSurfaceVariant', selected, onPress }, index) => (
        <View key={label} style={!isLargeText && [styles.cell, index > 0 && dividerStyle]}>
          <PressableScale
            role="checkbox"
            aria-checked={selected}
            aria-label={joinLabels(value, label)}
            onPress={onPress}
            style={[styles.item, isLargeText && styles.stackedItem, selected && { borderColor: colors[color] }]}
          >
            <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </AppText>
            <View style={styles.label}>
              {icon && <Icon name={icon} size={14} color={color} />}
              <AppText variant="label" color={color} align="center">
                {label}
              </AppText>
            </View>
          </PressableScale>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -SPACING.md },
  cell: { flex: 1, paddingHorizontal: 2 },
  item: {
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    paddingBottom: 2,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  stackedItem: {
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
  label: {
    flexShrink: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 3,
  },
});
