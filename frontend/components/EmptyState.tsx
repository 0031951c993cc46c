import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../constants/icons';
import { SPACING } from '../constants/tokens';
import { useIsSpaceLimited } from '../hooks/useIsSpaceLimited';
import { AppText } from './AppText';
import type { LabeledAction } from './Banner';
import { Button } from './Button';
import { IconIllustration } from './IconIllustration';

const SMALL_ILLUSTRATION_SIZE = 112;

interface Props {
  icon: IconName;
  ringIcons?: readonly IconName[];
  title: string;
  message?: string;
  action?: LabeledAction & { icon?: IconName };
  secondaryAction?: LabeledAction;
  /** A smaller illustration and title, for a part of a screen. */
  compact?: boolean;
  tone?: 'primary' | 'error';
  children?: ReactNode;
  testID?: string;
}

export function EmptyState({
  icon,
  ringIcons,
  title,
  message,
  action,
  secondaryAction,
  compact,
  tone,
  children,
  testID,
}: Props): ReactElement {
  const isSpaceLimited = useIsSpaceLimited();
  const fullIllustrationSize = compact ? 140 : 208;
  return (
    <View
      testID={testID}
      style={[styles.container, (compact || isSpaceLimited) && styles.dense, !compact && styles.filling]}
    >
      <IconIllustration
        icon={icon}
        ringIcons={ringIcons}
        size={isSpaceLimited ? SMALL_ILLUSTRATION_SIZE : fullIllustrationSize}
        tone={tone}
      />
      <View style={styles.texts}>
        <AppText role="heading" variant={compact ? 'section' : 'headline'} align="center">
          {title}
        </AppText>
        {message ? (
          <AppText variant={compact ? 'secondary' : 'body'} color="onSurfaceVariant" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {children}
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} compact={compact} variant={compact ? 'secondary' : 'primary'} />}
          {secondaryAction && <Button {...secondaryAction} variant="text" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', gap: SPACING.lg, paddingVertical: SPACING.xl },
  filling: { flexGrow: 1 },
  dense: { gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  actions: { alignSelf: 'center', minWidth: 160, maxWidth: '100%', gap: SPACING.xs, marginTop: SPACING.xs },
});
