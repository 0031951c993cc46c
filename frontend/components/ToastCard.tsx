import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GUTTER, RADIUS, SHADOWS, SIZES, SPACING } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';
import { closeToast, type ToastOptions } from './toast';

interface Props {
  toast: ToastOptions;
  /** False while the card slides out, when it must be neither pressable nor announced. */
  isVisible: boolean;
}

export function ToastCard({ toast, isVisible }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, isLargeText } = useAppTheme();
  const { message, tone, action, persistent } = toast;
  return (
    <View
      aria-hidden={!isVisible}
      testID="toast"
      style={[styles.card, { backgroundColor: colors.inverseSurface }, !isVisible && styles.inert]}
    >
      {tone === 'error' && <Icon name="alert-circle" size={22} color="inverseError" />}
      {tone === 'success' && <Icon name="check-circle" size={22} color="inversePrimary" />}
      <View style={[styles.content, !isLargeText && styles.horizontal]}>
        <AppText
          role="alert"
          variant="secondary"
          weight="medium"
          color="inverseOnSurface"
          maxScale={1.6}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <PressableScale
            aria-label={action.label}
            disabled={!isVisible}
            dimmed={false}
            onPress={() => closeToast(toast, 'action')}
            style={styles.action}
          >
            <AppText variant="rowTitle" color="inversePrimary" maxScale={1.6} align="right">
              {action.label}
            </AppText>
          </PressableScale>
        )}
      </View>
      {persistent && (
        <IconButton
          icon="close"
          size={20}
          color="inverseOnSurface"
          label={t('common.actions.dismiss')}
          disabled={!isVisible}
          onPress={() => closeToast(toast, 'dismissed')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: GUTTER,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
    boxShadow: SHADOWS.raised,
  },
  inert: { pointerEvents: 'none' },
  content: { flex: 1 },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  message: { flexGrow: 1, paddingVertical: SPACING.md, paddingRight: SPACING.sm },
  action: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingHorizontal: SPACING.md },
});
