import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../constants/icons';
import { SPACING } from '../constants/tokens';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { joinLabels, RowLabel } from './RowLabel';
import { RowPressable } from './RowPressable';

interface Props {
  label: string;
  icon?: IconName;
  value?: string;
  /** Muted text shown when there is no `value`. */
  placeholder?: string;
  hint?: string;
  error?: string;
  destructive?: boolean;
  /** Defaults to a chevron when the row has `onPress`; null shows none. */
  trailingIcon?: IconName | null;
  onPress?: () => void;
  disabled?: boolean;
}

export function ValueRow({
  label,
  icon,
  value,
  placeholder,
  hint,
  error,
  destructive,
  onPress,
  trailingIcon = onPress ? 'chevron-right' : null,
  ...pressableProps
}: Props): ReactElement {
  const valueText = value || placeholder;
  return (
    <View>
      <RowPressable {...pressableProps} aria-label={joinLabels(label, hint, valueText)} onPress={onPress}>
        {icon && <Icon name={icon} color={destructive || error ? 'error' : 'primary'} />}
        <View style={styles.texts}>
          <RowLabel label={label} hint={hint} color={destructive ? 'error' : 'onSurface'} />
          {valueText ? (
            <AppText weight={value ? 'bold' : 'regular'} color={value ? 'onSurface' : 'onSurfaceVariant'}>
              {valueText}
            </AppText>
          ) : null}
        </View>
        {trailingIcon && <Icon name={trailingIcon} size={20} color="onSurfaceVariant" />}
      </RowPressable>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A value that does not fit beside the label wraps under it.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
