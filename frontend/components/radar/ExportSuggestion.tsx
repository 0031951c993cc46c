import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { shouldSuggestExport } from '../../domain/radar/shouldSuggestExport';
import { useAppState, useStore } from '../../hooks/useStore';
import { dismissExportSuggestion } from '../../store/exportActions';
import { Banner } from '../Banner';

export function ExportSuggestion(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const isSuggested = useAppState(({ data, local, now }) => shouldSuggestExport(data, local, now));
  if (!isSuggested) return null;

  return (
    <Banner
      icon="content-save-outline"
      title={t('radar.exportSuggestion.title')}
      message={t('radar.exportSuggestion.message')}
      actions={[{ label: t('radar.exportSuggestion.action'), onPress: () => navigation.navigate('Backup') }]}
      onDismiss={() => dismissExportSuggestion(store)}
    />
  );
}
