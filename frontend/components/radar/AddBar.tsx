import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SHADOWS, SIZES, SPACING } from '../../constants/tokens';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { PressableScale } from '../PressableScale';
import { joinLabels } from '../RowLabel';

/** The width, at the default text size, from which the example phrase fits on one line. */
const MIN_EXAMPLE_WIDTH = 360;

interface Props {
  onQuickAdd: () => void;
  onCreate: () => void;
}

/** The phrase field, which opens Quick add, and the "+" button. */
export function AddBar({ onQuickAdd, onCreate }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const example = width / fontScale >= MIN_EXAMPLE_WIDTH ? t('radar.phraseExample') : undefined;
  return (
    <View style={styles.bar}>
      <PressableScale
        aria-label={joinLabels(t('radar.quickAdd'), example)}
        onPress={onQuickAdd}
        style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
      >
        <Icon name="lightning-bolt" size={20} color="primary" />
        <AppText color="onSurfaceVariant" maxScale={1.4}>
          {example ?? t('radar.quickAdd')}
        </AppText>
      </PressableScale>
      <IconButton variant="floating" icon="plus" label={t('radar.newReminder')} onPress={onCreate} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  field: {
    flex: 1,
    minHeight: SIZES.mainAction,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: SIZES.border,
    boxShadow: SHADOWS.raised,
  },
});
