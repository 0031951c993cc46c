import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { usePremiumAccess } from '../../hooks/usePremiumAccess';
import { Banner } from '../Banner';

interface Props {
  style?: StyleProp<ViewStyle>;
}

/** Explains why Premium records cannot be edited. It renders nothing for a subscriber. */
export function ReadOnlyBanner({ style }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = usePremiumAccess();
  if (status === 'active') return null;
  return (
    <Banner
      testID="read-only-banner"
      icon="lock"
      title={t('premium.readOnly.title')}
      message={t(`premium.readOnly.${status}`)}
      actions={[{ label: t(`premium.subscribe.${status}`), onPress: () => navigation.navigate('Paywall') }]}
      style={style}
    />
  );
}
