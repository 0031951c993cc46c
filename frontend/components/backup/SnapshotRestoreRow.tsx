import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Backup, BackupParseResult } from '../../domain/backup/backupFormat';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';
import { describeInstant, joinDetails } from '../../i18n/describeOccurrence';
import { ValueRow } from '../ValueRow';
import { describeRecords } from './describeBackup';

export type SnapshotView = BackupParseResult | { status: 'reading' };

interface Props {
  snapshot: SnapshotView;
  disabled: boolean;
  onSelect: (backup: Backup) => void;
}

export function SnapshotRestoreRow({ snapshot, disabled, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useAppState((state) => state.timeZone);
  const label = t('recovery.snapshot.title');
  if (snapshot.status !== 'valid') {
    return <ValueRow icon="history" label={label} hint={t(`recovery.snapshot.${snapshot.status}`)} />;
  }

  const { backup } = snapshot;
  return (
    <ValueRow
      icon="history"
      label={label}
      hint={joinDetails(describeInstant(backup.exportedAt, timeZone, format), describeRecords(backup.data, t, format))}
      disabled={disabled}
      onPress={() => onSelect(backup)}
    />
  );
}
