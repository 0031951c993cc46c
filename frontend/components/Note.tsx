import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../constants/icons';
import { SPACING } from '../constants/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

interface Props {
  message: string;
  icon?: IconName;
}

export function Note({ message, icon = 'information' }: Props): ReactElement {
  return (
    <Card variant="filled" padded={false} style={styles.note}>
      <Icon name={icon} size={20} color="onSurfaceVariant" />
      <AppText variant="secondary" color="onSurfaceVariant">
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 10, padding: SPACING.md },
});
