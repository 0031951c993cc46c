import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_BACKUP_SIZE_MB } from '../../constants/limits';
import { SPACING } from '../../constants/tokens';
import { hasUserRecords } from '../../domain/records/appData';
import { useFormat } from '../../hooks/useFormat';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useAppState } from '../../hooks/useStore';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Note } from '../Note';
import { ProgressBar } from '../ProgressBar';
import type { SheetProps } from '../SheetPanel';
import { BackupContents } from './BackupContents';
import { formatInstantParts } from './describeBackup';
import { ReplacementNotice } from './ReplacementNotice';
import type { RejectionReason, RestoreFlow, RestoreStep } from './useRestoreFlow';

type VisibleStep = Exclude<RestoreStep, { type: 'idle' | 'picking' }>;
type SheetContent = Pick<SheetProps, 'title' | 'subtitle' | 'footer' | 'children'>;

interface Props {
  flow: RestoreFlow;
}

export function RestoreSheet({ flow }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useAppState((state) => state.timeZone);
  const replacesRecords = useAppState((state) => hasUserRecords(state.data));
  // On iOS an open sheet would cover the system's file picker.
  const visibleStep = flow.step.type === 'idle' || flow.step.type === 'picking' ? null : flow.step;
  const displayedStep = useRetainedValue(visibleStep);

  function renderButtons(label: string, onPress: () => void): ReactElement {
    return (
      <>
        <Button label={label} disabled={flow.isBusy} onPress={onPress} />
        <Button label={t('common.actions.cancel')} variant="text" onPress={flow.cancelRestore} />
      </>
    );
  }

  function getErrorContent(reason: RejectionReason | 'writeFailed', footer: ReactElement): SheetContent {
    return {
      title: t(`backup.errors.${reason}.title`),
      subtitle: t(`backup.errors.${reason}.message`, { size: MAX_BACKUP_SIZE_MB }),
      children: <Note icon="shield-check" message={t('backup.restore.unchanged')} />,
      footer,
    };
  }

  function getContent(step: VisibleStep): SheetContent {
    switch (step.type) {
      case 'reading':
      case 'restoring': {
        const title = t(`backup.restore.${step.type}`);
        return {
          title,
          subtitle: t(`backup.restore.${step.type}Hint`),
          children: <ProgressBar progress={step.progress} label={title} style={styles.progress} />,
        };
      }
      case 'reviewing':
        return {
          title: t('backup.restore.reviewTitle'),
          subtitle: t('backup.restore.savedAt', formatInstantParts(step.backup.exportedAt, timeZone, format)),
          children: (
            <>
              <ReplacementNotice />
              <BackupContents backup={step.backup} />
            </>
          ),
          footer: renderButtons(
            t(replacesRecords ? 'backup.restore.confirmReplace' : 'backup.restore.confirm'),
            () => void flow.confirmRestore(step.backup),
          ),
        };
      case 'rejected':
        return getErrorContent(
          step.reason,
          renderButtons(t('backup.restore.chooseAnother'), () => void flow.pickFile()),
        );
      case 'writeFailed':
        return getErrorContent(
          'writeFailed',
          renderButtons(t('common.actions.retry'), () => void flow.confirmRestore(step.backup)),
        );
    }
  }

  return (
    <BottomSheet
      {...(displayedStep ? getContent(displayedStep) : { title: t('backup.title') })}
      visible={visibleStep !== null}
      dismissible={!flow.isBusy}
      onClose={flow.cancelRestore}
    />
  );
}

const styles = StyleSheet.create({
  progress: { marginVertical: SPACING.xl },
});
