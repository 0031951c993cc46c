import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { joinLabels } from '../RowLabel';
import { RowPressable } from '../RowPressable';

interface Props {
  icon: IconName;
  label: string;
  text: string;
}

/** A read-only row for a value that is a sentence, which `ValueRow` would set in bold beside its label. */
export function TextRow({ icon, label, text }: Props): ReactElement {
  return (
    <RowPressable aria-label={joinLabels(label, text)}>
      <Icon name={icon} color="primary" />
      <View style={styles.texts}>
        <AppText variant="secondary" color="onSurfaceVariant">
          {label}
        </AppText>
        <AppText>{text}</AppText>
      </View>
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
