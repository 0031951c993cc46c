import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../constants/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { ScreenLayout, type ScreenBodyProps } from './ScreenLayout';

interface Props extends ScreenBodyProps {
  overline?: string;
  title: string;
  /** Makes the title a button with a drop-down arrow. `label` names the action for screen readers. */
  titleAction?: { label: string; onPress: () => void };
  /** Up to three outlined `IconButton`s. */
  actions?: ReactNode;
}

export function TabScreen({
  overline,
  title,
  titleAction,
  actions,
  footerVariant = 'floating',
  ...bodyProps
}: Props): ReactElement {
  const titles = (
    <>
      {overline ? (
        <AppText variant="overline" color="onSurfaceVariant">
          {overline}
        </AppText>
      ) : null}
      <View style={styles.titleLine}>
        <AppText role="heading" variant="tabTitle" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
        {titleAction && <Icon name="menu-down" color="onSurfaceVariant" />}
      </View>
    </>
  );
  const header = (
    <View style={styles.header}>
      {titleAction ? (
        <PressableScale aria-label={titleAction.label} onPress={titleAction.onPress} style={styles.titles}>
          {titles}
        </PressableScale>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      <View style={styles.actions}>{actions}</View>
    </View>
  );
  return <ScreenLayout {...bodyProps} header={header} footerVariant={footerVariant} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  actions: { flexDirection: 'row', gap: 2, marginRight: -2 },
});
