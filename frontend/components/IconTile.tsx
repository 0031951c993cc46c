import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../constants/icons';
import { getCategoryColors, TONE_ROLES, type Tone } from '../constants/themeColors';
import { SIZES } from '../constants/tokens';
import type { CategoryColor } from '../domain/records/category';
import { useAppTheme } from '../hooks/useAppTheme';
import { Icon } from './Icon';

interface Props {
  icon: IconName;
  /** A category colour. Takes precedence over `tone`. */
  color?: CategoryColor;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, color, tone = 'primary', size = SIZES.iconTile }: Props): ReactElement {
  const { colors, mode } = useAppTheme();
  const { foreground, background } = color
    ? getCategoryColors(color, mode)
    : { foreground: colors[TONE_ROLES[tone].foreground], background: colors[TONE_ROLES[tone].background] };
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor: background }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} tint={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
