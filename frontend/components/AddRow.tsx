import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface Props {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AddRow({ label, style, ...pressableProps }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <PressableScale {...pressableProps} aria-label={label} style={[styles.row, { borderColor: colors.primary }, style]}>
      <Icon name="plus" size={22} color="primary" />
      <AppText variant="rowTitle" color="primary" align="center">
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.hero,
    borderWidth: SIZES.border,
    borderStyle: 'dashed',
  },
});
