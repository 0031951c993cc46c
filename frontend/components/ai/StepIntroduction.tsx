import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { SPACING } from '../../constants/tokens';
import { useIsSpaceLimited } from '../../hooks/useIsSpaceLimited';
import { AppText } from '../AppText';
import { IconIllustration } from '../IconIllustration';

interface Props {
  icon: IconName;
  ringIcons?: readonly IconName[];
  /** Leaves room for a keyboard or a tall footer: the illustration is smaller, or absent when space is limited. */
  compact?: boolean;
  title: string;
  message: string;
}

export function StepIntroduction({ icon, ringIcons, compact, title, message }: Props): ReactElement {
  const isSpaceLimited = useIsSpaceLimited();
  return (
    <View style={styles.container}>
      {!(compact && isSpaceLimited) && (
        <IconIllustration icon={icon} ringIcons={ringIcons} size={compact || isSpaceLimited ? 120 : 176} />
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
