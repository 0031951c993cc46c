import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { SPACING } from '../../constants/tokens';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../AppText';
import { IconIllustration } from '../IconIllustration';

interface Props {
  icon: IconName;
  satellites?: readonly IconName[];
  /** A smaller illustration, which leaves room for a keyboard. */
  compact?: boolean;
  title: string;
  message: string;
}

export function StepIntroduction({ icon, satellites, compact, title, message }: Props): ReactElement {
  const { isLargeText } = useAppTheme();
  return (
    <View style={styles.container}>
      <IconIllustration icon={icon} satellites={satellites} size={compact || isLargeText ? 120 : 176} />
      <AppText role="heading" variant="headline" align="center">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
