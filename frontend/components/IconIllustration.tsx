import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { IconName } from '../constants/icons';
import { getCategoryColors } from '../constants/themeColors';
import { RADIUS, SHADOWS } from '../constants/tokens';
import type { CategoryColor } from '../domain/records/category';
import { useAppTheme } from '../hooks/useAppTheme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';

/** Degrees clockwise from the right, and colour, of each icon on the ring. */
const RING_SLOTS: readonly { angle: number; color: CategoryColor | 'accent' }[] = [
  { angle: 228, color: 'teal' },
  { angle: 26, color: 'accent' },
  { angle: 317, color: 'amber' },
  { angle: 160, color: 'indigo' },
  { angle: 96, color: 'rust' },
];

interface Props {
  icon: IconName;
  /** Up to five icons on the dotted ring. */
  ringIcons?: readonly IconName[];
  /** Width and height. */
  size?: number;
  tone?: 'primary' | 'error';
}

function createDiscStyle(diameter: number): ViewStyle {
  return {
    width: diameter,
    height: diameter,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  };
}

export function IconIllustration({ icon, ringIcons = [], size = 200, tone = 'primary' }: Props): ReactElement {
  const { colors, mode } = useAppTheme();
  const center = size / 2;
  const ringIconSize = size * 0.18;
  const ringRadius = center - ringIconSize / 2;
  const isError = tone === 'error';
  const centerStyle = createDiscStyle(size * 0.3);
  const centerIcon = <Icon name={icon} size={size * 0.16} color={isError ? 'surface' : 'onHero'} />;
  return (
    <View aria-hidden style={[createDiscStyle(size), styles.container]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle
          cx={center}
          cy={center}
          r={ringRadius}
          fill="none"
          stroke={colors[tone]}
          strokeOpacity={0.3}
          strokeWidth={1.5}
          strokeDasharray="3 7"
          strokeLinecap="round"
        />
        <Circle cx={center} cy={center} r={size * 0.285} fill={colors[`${tone}Container`]} />
      </Svg>
      {isError ? (
        <View style={[centerStyle, { backgroundColor: colors.error }]}>{centerIcon}</View>
      ) : (
        <Gradient variant="hero" style={centerStyle}>
          {centerIcon}
        </Gradient>
      )}
      {RING_SLOTS.map(({ angle, color }, index) => {
        const ringIcon = ringIcons[index];
        if (!ringIcon) return null;
        const radians = (angle * Math.PI) / 180;
        return (
          <View
            key={angle}
            style={[
              createDiscStyle(ringIconSize),
              styles.ringIcon,
              {
                left: ringRadius * (1 + Math.cos(radians)),
                top: ringRadius * (1 + Math.sin(radians)),
                backgroundColor:
                  color === 'accent' ? colors.accent : colors[mode === 'dark' ? 'surfaceVariant' : 'surface'],
              },
            ]}
          >
            <Icon
              name={ringIcon}
              size={ringIconSize * 0.52}
              tint={color === 'accent' ? colors.onAccent : getCategoryColors(color, mode).foreground}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  ringIcon: { position: 'absolute', boxShadow: SHADOWS.raised },
});
