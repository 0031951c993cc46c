import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { IconName } from '../../constants/icons';
import { EmptyState } from '../EmptyState';
import { PermissionBanner } from '../notifications/PermissionBanner';
import { ExportSuggestion } from './ExportSuggestion';

const SATELLITES: IconName[] = ['pill', 'receipt-text', 'calendar', 'home'];
/** In a shorter window, the full illustration pushes the create button out of view. */
const MIN_FULL_SIZE_HEIGHT = 720;

export function RadarEmptyState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  return (
    <>
      <PermissionBanner />
      <ExportSuggestion />
      <EmptyState
        compact={height < MIN_FULL_SIZE_HEIGHT}
        icon="radar"
        satellites={SATELLITES}
        title={t('radar.empty.title')}
        message={t('radar.empty.message')}
        action={{ label: t('radar.empty.create'), icon: 'plus', onPress: () => navigation.navigate('Editor') }}
        secondaryAction={{ label: t('radar.empty.import'), onPress: () => navigation.navigate('Import') }}
      />
    </>
  );
}
