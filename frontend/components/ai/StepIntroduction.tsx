import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { SPACING } from '../../constants/tokens';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../AppText';
import { IconIllustration } from '../IconIllustration';

/** In a lower window, the illustration shrinks so that the screen's controls show without scrolling. */
const MIN_TALL_WINDOW_HEIGHT = 720;

interface Props {
  icon: IconName;
  satellites?: readonly IconName[];
  /** Leaves room for a keyboard or a tall footer: the illustration is smaller, or absent when space is limited. */
  compact?: boolean;
  title: string;
  message: string;
}

export function StepIntroduction({ icon, satellites, compact, title, message }: Props): ReactElement {
  const { isLargeText } = useAppTheme();
  const isSpaceLimited = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT || isLargeText;
  return (
    <View style={styles.container}>
      {!(compact && isSpaceLimited) && (
        <IconIllustration icon={icon} satellites={satellites} size={compact || isSpaceLimited ? 120 : 176} />
      )}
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
