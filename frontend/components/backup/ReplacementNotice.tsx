import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasUserRecords } from '../../domain/records/appData';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';
import { Banner } from '../Banner';
import { Note } from '../Note';
import { describeRecords } from './describeBackup';

/** Says what a restore would replace. Empty on a fresh install. */
export function ReplacementNotice(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const data = useAppState((state) => state.data);
  const isUnreadable = useAppState((state) => state.loadStatus.type === 'unreadable');
  const hasReplacedData = useAppState((state) => state.replacedDataAt !== null);
  if (isUnreadable) return <Note message={t('backup.restore.replacesUnreadable')} />;

  const hasRecords = hasUserRecords(data);
  return (
    <>
      {hasRecords && (
        <Banner
          tone="error"
          icon="swap-horizontal"
          title={t('backup.restore.replacesTitle')}
          message={t('backup.restore.replacesRecords', { records: describeRecords(data, t, format) })}
        />
      )}
      {!hasRecords && data.settings.hasCompletedOnboarding && <Note message={t('backup.restore.replacesSettings')} />}
      {hasReplacedData && <Note icon="alert" message={t('backup.restore.dropsReplaced')} />}
    </>
  );
}
