import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/tokens';
import { useAppTheme } from '../../hooks/useAppTheme';

const STEP_NUMBERS = [1, 2, 3] as const;

export type StepNumber = (typeof STEP_NUMBERS)[number];

interface Props {
  stepNumber: StepNumber;
}

export function StepIndicator({ stepNumber }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const label = t('onboarding.step', { number: stepNumber, total: STEP_NUMBERS.length });
  const currentStyle = { width: SPACING.xl, backgroundColor: colors.primary };
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {STEP_NUMBERS.map((number) => (
        <View
          key={number}
          style={[styles.dot, number === stepNumber ? currentStyle : { backgroundColor: colors.outline }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm, marginBottom: SPACING.lg },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
});
