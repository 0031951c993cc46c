import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppTheme } from '../hooks/useAppTheme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

interface Props {
  /** Content is `onHero` on the hero gradient and `onPrimary` on the action gradient. */
  variant: 'hero' | 'action';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Gradient({ variant, style, children }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <LinearGradient
      colors={[colors[`${variant}Start`], colors[`${variant}End`]]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={style}
    >
      {children}
    </LinearGradient>
  );
}
