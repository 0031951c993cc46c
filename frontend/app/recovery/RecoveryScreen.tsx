import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { RestoreSheet } from '../../components/backup/RestoreSheet';
import { SnapshotRestoreRow } from '../../components/backup/SnapshotRestoreRow';
import { useRestoreFlow } from '../../components/backup/useRestoreFlow';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { RowGroup } from '../../components/RowGroup';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { showToast } from '../../components/toast';
import { ValueRow } from '../../components/ValueRow';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useAppState, useStore } from '../../hooks/useStore';
import { launchStore } from '../../store/startStore';
import { ResetButton } from './ResetButton';
import { useSnapshot } from './useSnapshot';

/** In a shorter window, the full illustration pushes the restore options out of view. */
const MIN_FULL_SIZE_HEIGHT = 800;

/** Replaces the navigator while the stored data is unreadable. */
export function RecoveryScreen(): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { isLargeText } = useAppTheme();
  const store = useStore();
  const cause = useAppState(({ loadStatus }) => (loadStatus.type === 'unreadable' ? loadStatus.cause : 'corrupt'));
  const snapshot = useSnapshot();
  const restoreFlow = useRestoreFlow();
  // An app update makes newer data readable, and the next snapshot would overwrite a usable one with the empty data.
  const canReset = cause === 'corrupt' && snapshot?.status !== 'valid' && snapshot?.status !== 'reading';

  async function retryLoad(): Promise<void> {
    await launchStore(store);
    if (store.getState().loadStatus.type === 'ready') return;
    showToast({ message: t('recovery.stillUnreadable'), tone: 'error' });
  }

  return (
    <ScreenLayout
      header={null}
      footer={
        <Button label={t('common.actions.retry')} disabled={restoreFlow.isBusy} onPress={() => void retryLoad()} />
      }
    >
      <ErrorState
        compact={isLargeText || height < MIN_FULL_SIZE_HEIGHT}
        icon={cause === 'corrupt' ? 'database-alert' : 'update'}
        title={t(`recovery.${cause}.title`)}
        message={t(`recovery.${cause}.message`)}
      />
      <Section title={t('recovery.restoreTitle')}>
        <RowGroup>
          {snapshot && (
            <SnapshotRestoreRow
              snapshot={snapshot}
              disabled={restoreFlow.isBusy}
              onSelect={restoreFlow.reviewSnapshot}
            />
          )}
          <ValueRow
            icon="file-restore"
            label={t('recovery.file.title')}
            hint={t('recovery.file.detail')}
            disabled={restoreFlow.isBusy}
            onPress={() => void restoreFlow.pickFile()}
          />
        </RowGroup>
      </Section>
      {canReset && <ResetButton />}
      <RestoreSheet flow={restoreFlow} />
    </ScreenLayout>
  );
}
