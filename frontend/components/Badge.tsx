import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../constants/icons';
import { TONE_ROLES, type Tone } from '../constants/themeColors';
import { RADIUS, SPACING } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'neutral' }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { foreground, background } = TONE_ROLES[tone];
  // The outer row keeps the pill at its content's width inside a column.
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <AppText variant="badge" color={foreground}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.card,
  },
});
