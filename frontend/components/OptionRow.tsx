import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../constants/icons';
import { SPACING } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { Card } from './Card';
import { CheckMark } from './CheckMark';
import { Icon } from './Icon';
import { joinLabels, RowLabel } from './RowLabel';
import { RowPressable } from './RowPressable';

interface Props {
  label: string;
  hint?: string;
  icon?: IconName;
  /** Static content before the label, such as an `IconTile`. */
  leading?: ReactNode;
  selected: boolean;
  onPress: () => void;
  /** `row` goes inside a `RowGroup`; `card` stands alone and is outlined when selected. */
  variant?: 'row' | 'card';
  /** True when several options of the set can be selected together. */
  multiple?: boolean;
  disabled?: boolean;
}

export function OptionRow({
  label,
  hint,
  icon,
  leading,
  selected,
  variant = 'row',
  multiple,
  ...pressableProps
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const isOutlined = variant === 'card' && selected;
  const row = (
    <RowPressable
      {...pressableProps}
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      aria-label={joinLabels(label, hint)}
      style={isOutlined && styles.outlinedContent}
    >
      {icon && <Icon name={icon} color="primary" />}
      {leading}
      <RowLabel label={label} hint={hint} weight={selected || hint || variant === 'card' ? 'bold' : 'regular'} />
      <CheckMark checked={selected} shape={multiple ? 'square' : 'circle'} color="primary" />
    </RowPressable>
  );
  if (variant === 'row') return row;
  return (
    <Card padded={false} style={isOutlined && [styles.outlinedCard, { borderColor: colors.primary }]}>
      {row}
    </Card>
  );
}

const styles = StyleSheet.create({
  outlinedCard: { borderWidth: 2 },
  // Offsets the thicker border, so that selecting moves nothing.
  outlinedContent: { paddingHorizontal: SPACING.lg - 1, paddingVertical: SPACING.md - 1, minHeight: 50 },
});
