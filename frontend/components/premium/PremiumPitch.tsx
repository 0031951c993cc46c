import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useIsAiVisible } from '../../hooks/useIsAiVisible';
import { useIsSpaceLimited } from '../../hooks/useIsSpaceLimited';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconIllustration } from '../IconIllustration';

/** In a shorter window, the illustration would push the second plan out of view. */
const MIN_ILLUSTRATED_HEIGHT = 830;

interface Props {
  /** Leaves out the illustration, to make room for a message. */
  compact: boolean;
  /** The plans, or what stands in their place. They come before the benefits when room is short. */
  children: ReactNode;
}

export function PremiumPitch({ compact, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isAiVisible = useIsAiVisible();
  const hasRoom = !useIsSpaceLimited();
  const benefits = ['expenses', 'lists', isAiVisible ? 'renewalsAndScan' : 'renewals', 'themes'] as const;
  return (
    <View style={styles.container}>
      {hasRoom && !compact && height >= MIN_ILLUSTRATED_HEIGHT && (
        <IconIllustration
          icon="seal-variant"
          satellites={['wallet', 'basket', 'bag-suitcase', 'palette']}
          size={height / 5}
        />
      )}
      <AppText role="heading" variant="tabTitle" align="center">
        {t('premium.productName')}
      </AppText>
      {!hasRoom && children}
      <View style={styles.benefits}>
        {benefits.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="check-circle" size={22} color="primary" />
            <AppText>{t(`premium.paywall.benefits.${benefit}`)}</AppText>
          </View>
        ))}
      </View>
      {hasRoom && children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: SPACING.md },
  benefits: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
