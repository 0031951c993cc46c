import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../constants/tokens';
import { THEME_MODES, type ThemeFamily } from '../../domain/records/settings';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../AppText';
import { CheckMark } from '../CheckMark';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { ThemeThumbnail } from './ThemeThumbnail';

const SELECTED_BORDER_WIDTH = 2;
const PADDING = 10;

interface Props {
  family: ThemeFamily;
  selected: boolean;
  locked: boolean;
  onPress: () => void;
}

/** One theme family, shown in its light and dark variants. */
export function ThemeTile({ family, selected, locked, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const label = t(`settings.appearance.families.${family}`);
  return (
    <PressableScale
      role="radio"
      aria-checked={selected}
      aria-label={locked ? t('common.controls.locked', { label }) : label}
      onPress={onPress}
      style={[
        styles.tile,
        selected && styles.selected,
        { backgroundColor: colors.surface, borderColor: selected ? colors.primary : colors.outlineVariant },
      ]}
    >
      <View style={styles.thumbnails}>
        {THEME_MODES.map((mode) => (
          <ThemeThumbnail key={mode} themeId={`${family}-${mode}`} />
        ))}
      </View>
      <View style={styles.caption}>
        <AppText variant="rowTitle">{label}</AppText>
        {locked ? (
          <Icon name="lock" size={20} color="onSurfaceVariant" />
        ) : (
          <CheckMark checked={selected} shape="circle" color="primary" />
        )}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACING.sm, padding: PADDING, borderRadius: RADIUS.hero, borderWidth: SIZES.border },
  // The padding offsets the thicker border, so that selecting moves nothing.
  selected: { borderWidth: SELECTED_BORDER_WIDTH, padding: PADDING + SIZES.border - SELECTED_BORDER_WIDTH },
  thumbnails: { flexDirection: 'row', gap: 6 },
  caption: {
    minHeight: SPACING.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
});
