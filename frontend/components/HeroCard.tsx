import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { PressableScale } from './PressableScale';
import { joinLabels } from './RowLabel';

const RING_RADII = [50, 86, 118];
const RING_CENTER = { right: 50, top: 50 };

interface Props {
  overline: string;
  /** The 40 dp figure: a time or an amount. */
  figure?: string;
  /** Beside `figure` when there is one; the card's headline otherwise. */
  title?: string;
  detail?: string;
  /** Static content under the detail. Its text is `onHero`, and its fills are `heroOverlay`. */
  children?: ReactNode;
  /** `HeroButton`s. They are outside the area that `onPress` covers. */
  actions?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function HeroCard({
  overline,
  figure,
  title,
  detail,
  children,
  actions,
  onPress,
  accessibilityLabel,
  style,
  testID,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const content = (
    <>
      <AppText variant="overline" color="onHero">
        {overline}
      </AppText>
      <View style={styles.headline}>
        {figure ? (
          <AppText variant="heroFigure" color="onHero">
            {figure}
          </AppText>
        ) : null}
        {title ? (
          <AppText variant={figure ? 'barTitle' : 'figure'} color="onHero" numberOfLines={3}>
            {title}
          </AppText>
        ) : null}
      </View>
      {detail ? (
        <AppText variant="secondary" color="onHero">
          {detail}
        </AppText>
      ) : null}
      {children ? <View style={styles.children}>{children}</View> : null}
    </>
  );
  return (
    <View testID={testID} style={[styles.shadow, style]}>
      <Gradient variant="hero" style={styles.card}>
        {RING_RADII.map((radius) => (
          <View
            key={radius}
            style={[
              styles.ring,
              {
                width: radius * 2,
                height: radius * 2,
                top: RING_CENTER.top - radius,
                right: RING_CENTER.right - radius,
                borderColor: colors.heroLine,
              },
            ]}
          />
        ))}
        {onPress ? (
          <PressableScale
            aria-label={accessibilityLabel ?? joinLabels(overline, figure, title, detail)}
            onPress={onPress}
          >
            {content}
          </PressableScale>
        ) : (
          <View>{content}</View>
        )}
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: RADIUS.hero, boxShadow: SHADOWS.raised },
  card: { padding: 20, gap: SPACING.md, borderRadius: RADIUS.hero, overflow: 'hidden' },
  ring: { position: 'absolute', borderWidth: 1.5, borderRadius: RADIUS.pill, pointerEvents: 'none' },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.md, marginTop: 2 },
  children: { marginTop: SPACING.md, gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
