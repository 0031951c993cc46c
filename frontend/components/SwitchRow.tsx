import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import type { IconName } from '../constants/icons';
import { SIZES, SPACING } from '../constants/tokens';
import { Icon } from './Icon';
import { RowLabel } from './RowLabel';

interface Props {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ label, hint, icon, value, onChange, disabled }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {/* The text extends the switch's touch target; the switch alone is the accessible control. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.texts}
      >
        {icon && <Icon name={icon} color="primary" />}
        <RowLabel label={label} hint={hint} />
      </Pressable>
      {/* The native Switch does not read `aria-label`. */}
      <Switch accessibilityLabel={label} value={value} onValueChange={onChange} disabled={disabled} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  texts: {
    flex: 1,
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
