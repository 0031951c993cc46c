import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toLocalDate } from '../../domain/time/timeZones';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { ValueRow } from '../ValueRow';

export function DataSettings(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const timeZone = useAppState((state) => state.timeZone);
  const lastExportAt = useAppState((state) => state.local.lastExportAt);
  const hasSnapshotFailed = useAppState((state) => state.hasSnapshotFailed);
  return (
    <Section title={t('settings.data.title')}>
      <RowGroup>
        <ValueRow
          icon="content-save"
          label={t('settings.data.backup')}
          hint={
            lastExportAt === undefined
              ? t('settings.data.neverExported')
              : t('settings.data.lastExport', { date: format.formatMediumDate(toLocalDate(lastExportAt, timeZone)) })
          }
          error={hasSnapshotFailed ? t('backup.snapshot.failedTitle') : undefined}
          onPress={() => navigation.navigate('Backup')}
        />
        <ValueRow
          icon="calendar-import"
          label={t('settings.data.import')}
          hint={t('settings.data.importHint')}
          onPress={() => navigation.navigate('Import')}
        />
      </RowGroup>
    </Section>
  );
}
