import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { IconName } from '../constants/icons';
import type { ColorRole } from '../constants/themeColors';
import { useAppTheme } from '../hooks/useAppTheme';

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** A colour that is not a theme role, such as a category's. Takes precedence over `color`. */
  tint?: string;
}

/** Always decorative: the enclosing control or the adjacent text carries the label. */
export function Icon({ name, size = 24, color = 'onSurface', tint }: Props): ReactElement {
  const { colors } = useAppTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
}
