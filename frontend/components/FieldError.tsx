import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '../constants/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  /** Nothing is rendered without a message. */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

export function FieldError({ message, style }: Props): ReactElement | null {
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={[styles.error, style]}>
      <Icon name="alert-circle" size={18} color="error" />
      <AppText variant="secondary" weight="medium" color="error">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
