import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../constants/icons';
import { useIsSpaceLimited } from '../../hooks/useIsSpaceLimited';
import { useAppState } from '../../hooks/useStore';
import { EmptyState } from '../EmptyState';
import { needsPermissionBanner, PermissionBanner } from '../notifications/PermissionBanner';
import { ExportSuggestion } from './ExportSuggestion';

const RING_ICONS: IconName[] = ['pill', 'receipt-text', 'calendar', 'home'];

export function RadarEmptyState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSpaceLimited = useIsSpaceLimited();
  const hasPermissionBanner = useAppState(({ permission }) => needsPermissionBanner(permission));
  return (
    <>
      <PermissionBanner />
      <ExportSuggestion />
      <EmptyState
        compact={isSpaceLimited || hasPermissionBanner}
        icon="radar"
        ringIcons={RING_ICONS}
        title={t('radar.empty.title')}
        message={t('radar.empty.message')}
        action={{ label: t('radar.empty.create'), icon: 'plus', onPress: () => navigation.navigate('Editor') }}
        secondaryAction={{ label: t('radar.empty.import'), onPress: () => navigation.navigate('Import') }}
      />
    </>
  );
}
