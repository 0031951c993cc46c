import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../constants/tokens';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../AppText';
import { BareTextInput } from '../BareTextInput';
import { IconButton } from '../IconButton';

const INPUT_WIDTH = 56;

interface Props {
  /** Names the quantity for screen readers. */
  label: string;
  /** Shown beside the controls, such as "Every 2 weeks". */
  description: string;
  /** From 1 to `max`. */
  value: number;
  max: number;
  onChange: (value: number) => void;
}

/** A stepper whose number can also be typed, for ranges too long to step through. */
export function CountField({ label, description, value, max, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const [isCleared, setIsCleared] = useState(false);

  function changeCount(count: number): void {
    setIsCleared(count === 0);
    if (count > 0) onChange(Math.min(count, max));
  }

  return (
    <View style={styles.row}>
      <AppText aria-live="polite" weight="medium" style={styles.description}>
        {description}
      </AppText>
      <View style={styles.controls}>
        <IconButton
          variant="outlined"
          icon="minus"
          label={t('common.controls.decrease', { label })}
          disabled={value <= 1}
          onPress={() => changeCount(value - 1)}
        />
        <BareTextInput
          selectTextOnFocus
          aria-label={label}
          inputMode="numeric"
          variant="rowTitle"
          value={isCleared ? '' : String(value)}
          placeholder={String(value)}
          onChangeText={(text) => changeCount(Number.parseInt(text, 10) || 0)}
          onBlur={() => setIsCleared(false)}
          style={[styles.input, { width: INPUT_WIDTH * fontScale, borderColor: colors.outline }]}
        />
        <IconButton
          variant="outlined"
          icon="plus"
          label={t('common.controls.increase', { label })}
          disabled={value >= max}
          onPress={() => changeCount(value + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  description: { flexGrow: 1, flexBasis: 120 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  input: { minHeight: SIZES.touchTarget, textAlign: 'center', borderWidth: SIZES.border, borderRadius: RADIUS.md },
});
