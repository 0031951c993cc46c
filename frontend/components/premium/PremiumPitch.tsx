import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsAiVisible } from '../../hooks/useIsAiVisible';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconIllustration } from '../IconIllustration';

/** In a shorter window, the illustration would push the plans out of view. */
const MIN_ILLUSTRATED_HEIGHT = 720;

export function PremiumPitch(): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useAppTheme();
  const { height } = useWindowDimensions();
  const isAiVisible = useIsAiVisible();
  const benefits = ['expenses', 'lists', isAiVisible ? 'renewalsAndScan' : 'renewals', 'themes'] as const;
  return (
    <View style={styles.container}>
      {height >= MIN_ILLUSTRATED_HEIGHT && !isLargeText && (
        <IconIllustration
          icon="seal-variant"
          satellites={['wallet', 'basket', 'bag-suitcase', 'palette']}
          size={height / 5}
        />
      )}
      <AppText role="heading" variant="tabTitle" align="center">
        {t('premium.productName')}
      </AppText>
      <View style={styles.benefits}>
        {benefits.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="check-circle" size={22} color="primary" />
            <AppText>{t(`premium.paywall.benefits.${benefit}`)}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, marginBottom: SPACING.xs },
  benefits: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
