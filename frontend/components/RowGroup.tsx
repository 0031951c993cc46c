import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { SIZES } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { Card } from './Card';

interface Props {
  style?: StyleProp<ViewStyle>;
  /** Each direct child is one row; a fragment counts as one. */
  children: ReactNode;
}

/** One card of rows divided by hairlines. A virtualised list uses `GroupedRow` instead. */
export function RowGroup({ style, children }: Props): ReactElement {
  const { colors } = useAppTheme();
  const dividerStyle = { borderTopWidth: SIZES.border, borderTopColor: colors.outlineVariant };
  return (
    <Card padded={false} style={style}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && dividerStyle}>
            {row}
          </View>
        ))}
    </Card>
  );
}
