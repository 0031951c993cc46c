import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '../constants/tokens';
import { AppText } from './AppText';

interface Props {
  title: string;
  /** A count or a short summary, such as "1 of 3 done". */
  detail?: string;
  /** A control at the end of the line. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A heading with its own vertical spacing, for virtualised lists. A scrolling screen uses `Section`. */
export function SectionHeader({ title, detail, trailing, style }: Props): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="secondary" weight="medium" color="onSurfaceVariant">
          {detail}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
