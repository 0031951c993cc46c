import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { SPACING } from '../constants/tokens';
import { AppText } from './AppText';

interface Props {
  /** What is being waited for. Defaults to "Loading…". */
  message?: string;
}

export function LoadingState({ message }: Props): ReactElement {
  const { t } = useTranslation();
  const label = message ?? t('common.controls.loading');
  return (
    <View accessible role="progressbar" aria-busy aria-label={label} style={styles.container}>
      <View aria-hidden>
        <ActivityIndicator size={36} />
      </View>
      <AppText color="onSurfaceVariant" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xl },
});
