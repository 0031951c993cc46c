import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportHero } from '../../components/backup/ExportHero';
import { ReplacedDataRow } from '../../components/backup/ReplacedDataRow';
import { RestoreSheet } from '../../components/backup/RestoreSheet';
import { SnapshotSection } from '../../components/backup/SnapshotSection';
import { useRestoreFlow } from '../../components/backup/useRestoreFlow';
import { Banner } from '../../components/Banner';
import { Note } from '../../components/Note';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { showToast } from '../../components/toast';
import { ValueRow } from '../../components/ValueRow';
import { MAX_BACKUP_SIZE_MB } from '../../constants/limits';
import { useAppState, useStore } from '../../hooks/useStore';
import { exportBackup } from '../../store/exportActions';
import { reportUnreadableData } from '../../store/loadStore';
import { UnreadableDataError } from '../../store/persistence/storedValues';
import type { RootScreenProps } from '../navigation/routes';

type ExportStep = { type: 'idle' | 'failed' | 'tooLarge' } | { type: 'exporting'; progress: number };

export function BackupScreen({ navigation }: RootScreenProps<'Backup'>): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const replacedDataAt = useAppState((state) => state.replacedDataAt);
  const restoreFlow = useRestoreFlow();
  const [exportStep, setExportStep] = useState<ExportStep>({ type: 'idle' });
  const isBusy = exportStep.type === 'exporting' || restoreFlow.isBusy;
  // Leaving would hide the outcome, and a failure with it.
  usePreventRemove(isBusy, () => showToast({ message: t('backup.busy') }));

  async function exportFile(): Promise<void> {
    const reportProgress = (progress: number): void => setExportStep({ type: 'exporting', progress });
    reportProgress(0);
    try {
      const { isRestorable } = await exportBackup(store, reportProgress);
      setExportStep({ type: isRestorable ? 'idle' : 'tooLarge' });
      // The share sheet does not report whether the user saved the file, so the message claims no success.
      if (isRestorable) showToast({ message: t('backup.export.verify') });
    } catch (error) {
      console.warn('Exporting the backup failed', error);
      setExportStep({ type: 'failed' });
      // History is read on demand, so an export can be the first to encounter unreadable data.
      if (error instanceof UnreadableDataError) reportUnreadableData(store, error);
    }
  }

  return (
    <StackScreen title={t('backup.title')} onBack={navigation.goBack}>
      <ExportHero
        progress={exportStep.type === 'exporting' ? exportStep.progress : null}
        disabled={isBusy}
        onExport={() => void exportFile()}
      />
      {(exportStep.type === 'failed' || exportStep.type === 'tooLarge') && (
        <Banner
          tone="error"
          icon="alert"
          title={t(`backup.export.${exportStep.type}Title`)}
          message={t(`backup.export.${exportStep.type}Message`, { size: MAX_BACKUP_SIZE_MB })}
        />
      )}
      <Note icon="lock-open-variant" message={t('backup.export.privacy')} />
      <Section title={t('backup.restore.section')}>
        <RowGroup>
          <ValueRow
            icon="file-restore"
            label={t('backup.restore.action')}
            hint={t('backup.restore.hint')}
            disabled={isBusy}
            onPress={() => void restoreFlow.pickFile()}
          />
          {replacedDataAt !== null && <ReplacedDataRow replacedAt={replacedDataAt} disabled={isBusy} />}
        </RowGroup>
      </Section>
      <SnapshotSection />
      <RestoreSheet flow={restoreFlow} />
    </StackScreen>
  );
}
