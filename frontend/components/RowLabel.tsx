import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '../constants/themeColors';
import type { FontWeight } from '../constants/tokens';
import { AppText } from './AppText';

/** Joins the texts of a row into the label that a screen reader announces. */
export function joinLabels(...texts: (string | undefined)[]): string {
  return texts.filter(Boolean).join(', ');
}

interface Props {
  label: string;
  hint?: string;
  color?: ColorRole;
  weight?: FontWeight;
}

/** A row's label above its optional hint, filling the free width. */
export function RowLabel({ label, hint, ...labelProps }: Props): ReactElement {
  return (
    <View style={styles.texts}>
      <AppText {...labelProps}>{label}</AppText>
      {hint ? (
        <AppText variant="secondary" color="onSurfaceVariant">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, flexShrink: 1 },
});
