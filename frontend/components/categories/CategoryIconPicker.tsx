import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { RADIUS, SPACING } from '../../constants/tokens';
import type { CategoryColor } from '../../domain/records/category';
import { useAppTheme } from '../../hooks/useAppTheme';
import { IconTile } from '../IconTile';
import { PressableScale } from '../PressableScale';
import { Section } from '../Section';

// prettier-ignore
export const CATEGORY_ICONS = [
  'tag', 'medication', 'heart-pulse', 'receipt-text', 'bank', 'file-document',
  'home', 'broom', 'wrench', 'flower', 'cart', 'silverware-fork-knife',
  'calendar', 'briefcase', 'school', 'cake-variant', 'teddy-bear', 'paw',
  'car', 'airplane', 'dumbbell', 'music', 'cellphone', 'gift',
] as const satisfies readonly IconName[];

interface Props {
  value: string;
  /** The colour of the selected icon. */
  color: CategoryColor;
  onChange: (icon: string) => void;
}

export function CategoryIconPicker({ value, color, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Section title={t('categories.form.icon')}>
      <View role="radiogroup" aria-label={t('categories.form.icon')} style={styles.grid}>
        {CATEGORY_ICONS.map((icon) => (
          <PressableScale
            key={icon}
            role="radio"
            aria-checked={icon === value}
            aria-label={t(`categories.icons.${icon}`)}
            onPress={() => onChange(icon)}
            style={styles.cell}
          >
            <View style={[styles.ring, icon === value && { borderColor: colors.primary }]}>
              <IconTile icon={icon} color={icon === value ? color : undefined} tone="neutral" size={40} />
            </View>
          </PressableScale>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  cell: { width: '16.66%', alignItems: 'center' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.card },
});
