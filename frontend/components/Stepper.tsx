import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  /** Names the quantity for screen readers. */
  label: string;
  value: number;
  /** Shown in place of the bare number, such as "Every 2 weeks". */
  valueText?: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, valueText, min, max, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="outlined"
        icon="minus"
        label={t('common.controls.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText aria-live="polite" variant="rowTitle" align="center" style={styles.value}>
        {valueText ?? value}
      </AppText>
      <IconButton
        variant="outlined"
        icon="plus"
        label={t('common.controls.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flexGrow: 1, minWidth: SPACING.xxl },
});
