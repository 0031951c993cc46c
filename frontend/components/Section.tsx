import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/tokens';
import { SectionHeader } from './SectionHeader';

interface Props extends Omit<ComponentProps<typeof SectionHeader>, 'style'> {
  children: ReactNode;
}

/** A heading and its content, spaced for the body of a scrolling screen or sheet. */
export function Section({ children, ...headerProps }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} style={styles.header} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: { paddingTop: SPACING.xs, paddingBottom: 0 },
});
