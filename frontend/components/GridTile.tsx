import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../constants/icons';
import { RADIUS, SIZES, SPACING } from '../constants/tokens';
import type { CategoryColor } from '../domain/records/category';
import { useAppTheme } from '../hooks/useAppTheme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';
import { joinLabels } from './RowLabel';

interface Props {
  title: string;
  icon: IconName;
  iconColor?: CategoryColor;
  detail?: string;
  badge?: ComponentProps<typeof Badge>;
  /** Large figure in the top corner, such as a count. */
  figure?: string;
  locked?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function GridTile({
  title,
  icon,
  iconColor,
  detail,
  badge,
  figure,
  locked,
  ...pressableProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const label = joinLabels(title, figure, detail, badge?.label);
  return (
    <PressableScale
      {...pressableProps}
      aria-label={locked ? t('common.controls.locked', { label }) : label}
      style={[styles.tile, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      <IconTile icon={icon} color={iconColor} />
      <AppText variant="rowTitle" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.corner}>
        {figure ? <AppText variant="figure">{figure}</AppText> : null}
        {locked && <Icon name="lock" size={18} color="onSurfaceVariant" />}
      </View>
      {detail ? (
        <AppText variant="secondary" color="onSurfaceVariant">
          {detail}
        </AppText>
      ) : null}
      {badge && <Badge {...badge} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  // The smaller right padding keeps "Uncategorised" on one line at 320 dp.
  tile: {
    flexGrow: 1,
    padding: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.hero,
    borderWidth: SIZES.border,
  },
  title: { marginTop: 14 },
  corner: { position: 'absolute', top: SPACING.lg, right: SPACING.lg, flexDirection: 'row', gap: SPACING.sm },
});
