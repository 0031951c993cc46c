import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SHADOWS, SIZES, SPACING } from '../../constants/tokens';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { PressableScale } from '../PressableScale';

interface Props {
  onQuickAdd: () => void;
  onCreate: () => void;
}

/** The phrase field, which opens Quick add, and the "+" button. */
export function AddBar({ onQuickAdd, onCreate }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, isLargeText } = useAppTheme();
  return (
    <View style={styles.bar}>
      <PressableScale
        aria-label={t('radar.quickAdd')}
        accessibilityHint={t('radar.phraseExample')}
        onPress={onQuickAdd}
        style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
      >
        <Icon name="lightning-bolt" size={20} color="primary" />
        <AppText color="onSurfaceVariant" maxScale={1.4}>
          {t(isLargeText ? 'radar.quickAdd' : 'radar.phraseExample')}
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
