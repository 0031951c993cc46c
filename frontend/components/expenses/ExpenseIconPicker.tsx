import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/tokens';
import { useAppTheme } from '../../hooks/useAppTheme';
import { IconTile } from '../IconTile';
import { PressableScale } from '../PressableScale';
import { EXPENSE_ICONS } from './expenseIcons';

interface Props {
  value: string;
  onChange: (icon: string) => void;
}

export function ExpenseIconPicker({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={t('expenses.form.icon')} style={styles.grid}>
      {EXPENSE_ICONS.map(({ icon, color }) => (
        <PressableScale
          key={icon}
          role="radio"
          aria-checked={icon === value}
          aria-label={t(`expenses.icons.${icon}`)}
          onPress={() => onChange(icon)}
          style={styles.cell}
        >
          <View style={[styles.ring, icon === value && { borderColor: colors.primary }]}>
            <IconTile icon={icon} color={color} size={40} />
          </View>
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  cell: { width: `${100 / 6}%`, alignItems: 'center' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.card },
});
