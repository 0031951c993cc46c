import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../constants/icons';
import { SIZES, SPACING } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { joinLabels } from './RowLabel';

export interface CountStripItem {
  label: string;
  value: string;
  icon?: IconName;
  color?: 'onSurfaceVariant' | 'primary' | 'success' | 'error';
}

interface Props {
  items: readonly CountStripItem[];
}

/** Two to four figures side by side, for use inside a `Card`. They stack when text is large. */
export function CountStrip({ items }: Props): ReactElement {
  const { colors, isLargeText } = useAppTheme();
  const dividerStyle = { borderLeftWidth: SIZES.border, borderLeftColor: colors.outlineVariant };
  return (
    <View style={!isLargeText && styles.strip}>
      {items.map(({ label, value, icon, color = 'onSurfaceVariant' }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={joinLabels(label, value)}
          style={isLargeText ? styles.stackedItem : [styles.item, index > 0 && dividerStyle]}
        >
          <AppText variant="figure">{value}</AppText>
          <View style={styles.label}>
            {icon && <Icon name={icon} size={16} color={color} />}
            <AppText variant="label" color={color} align="center">
              {label}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  item: { flex: 1, alignItems: 'center', paddingHorizontal: 2 },
  stackedItem: { flexDirection: 'row-reverse', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  label: { flexShrink: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
