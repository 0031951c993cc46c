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
  /** Omits the illustration, so that a message above it fits. */
  compact: boolean;
  /** The plans or a status message. Rendered before the benefits when `useIsSpaceLimited` returns true. */
  children: ReactNode;
}

export function PremiumPitch({ compact, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isAiVisible = useIsAiVisible();
  const isSpaceLimited = useIsSpaceLimited();
  const benefits = ['expenses', 'lists', isAiVisible ? 'renewalsAndScan' : 'renewals', 'themes'] as const;
  return (
    <View style={styles.container}>
      {!isSpaceLimited && !compact && height >= MIN_ILLUSTRATED_HEIGHT && (
        <IconIllustration
          icon="seal-variant"
          ringIcons={['wallet', 'basket', 'bag-suitcase', 'palette']}
          size={height / 5}
        />
      )}
      <AppText role="heading" variant="tabTitle" align="center">
        {t('premium.productName')}
      </AppText>
      {isSpaceLimited && children}
      <View style={styles.benefits}>
        {benefits.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="check-circle" size={22} color="primary" />
            <AppText>{t(`premium.paywall.benefits.${benefit}`)}</AppText>
          </View>
        ))}
      </View>
      {!isSpaceLimited && children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: SPACING.md },
  benefits: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
