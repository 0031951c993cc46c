import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '../constants/icons';
import { TONE_ROLES, type Tone } from '../constants/themeColors';
import { RADIUS, SIZES, SPACING } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface Props {
  icon: IconName;
  title?: string;
  message: string;
  tone?: Exclude<Tone, 'accent'>;
  actions?: readonly LabeledAction[];
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A condition that needs attention, with its next steps. Static information is a `Note`. */
export function Banner({
  icon,
  title,
  message,
  tone = 'primary',
  actions = [],
  onDismiss,
  style,
  testID,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { foreground, background } = TONE_ROLES[tone];
  return (
    <View testID={testID} style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.content}>
        <View
          role={tone === 'error' ? 'alert' : undefined}
          accessible
          aria-live="polite"
          style={[styles.texts, onDismiss && styles.dismissibleTexts]}
        >
          {title ? (
            <AppText variant="rowTitle" color={foreground} maxScale={1.75}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="secondary">{message}</AppText>
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <PressableScale key={label} aria-label={label} onPress={onPress} style={styles.actionTarget}>
                <View style={[styles.action, { backgroundColor: colors.surface }]}>
                  <AppText variant="label" color={foreground} align="center">
                    {label}
                  </AppText>
                </View>
              </PressableScale>
            ))}
          </View>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon="close"
            size={20}
            color={foreground}
            label={t('common.actions.dismiss')}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The icon and the text align with those of a `Note`.
  banner: { flexDirection: 'row', gap: 10, padding: SPACING.md + SIZES.border, borderRadius: RADIUS.card },
  content: { flex: 1 },
  texts: { gap: 2 },
  dismissibleTexts: { paddingRight: SPACING.xxl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginTop: 6, marginBottom: -SPACING.xs },
  actionTarget: { maxWidth: '100%', minHeight: SIZES.touchTarget, paddingVertical: SPACING.xs },
  action: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: 20,
  },
  dismiss: { position: 'absolute', top: 0, right: 0 },
});
