import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCategoryColors } from '../../constants/themeColors';
import { RADIUS, SIZES, SPACING } from '../../constants/tokens';
import { CATEGORY_COLORS, type CategoryColor } from '../../domain/records/category';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { Section } from '../Section';

interface Props {
  value: CategoryColor;
  onChange: (color: CategoryColor) => void;
}

export function CategoryColorPicker({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { mode } = useAppTheme();
  return (
    <Section title={t('categories.form.color')} detail={t(`categories.colors.${value}`)}>
      <View role="radiogroup" aria-label={t('categories.form.color')} style={styles.grid}>
        {CATEGORY_COLORS.map((color) => (
          <PressableScale
            key={color}
            role="radio"
            aria-checked={color === value}
            aria-label={t(`categories.colors.${color}`)}
            onPress={() => onChange(color)}
            style={styles.cell}
          >
            <View style={[styles.swatch, { backgroundColor: getCategoryColors(color, mode).foreground }]}>
              {color === value && <Icon name="check-bold" size={20} color="surface" />}
            </View>
          </PressableScale>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '25%', height: SIZES.touchTarget, padding: SPACING.xs },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
