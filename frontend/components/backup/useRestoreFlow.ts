import { useState } from 'react';

import type { Backup } from '../../domain/backup/backupFormat';
import { setOnboardingCompleted } from '../../domain/backup/setOnboardingCompleted';
import { useStore } from '../../hooks/useStore';
import { initializeLastExport } from '../../store/exportActions';
import { getLocalization } from '../../store/localization';
import { pickBackup, restoreBackup } from '../../store/restoreActions';
import { hideToast, showToast } from '../toast';

export type RejectionReason = 'unreadable' | 'newerVersion' | 'tooLarge' | 'pickerFailed';

export type RestoreStep =
  | { type: 'idle' }
  | { type: 'picking' }
  | { type: 'reading'; progress: number }
  | { type: 'rejected'; reason: RejectionReason }
  | { type: 'reviewing'; backup: Backup }
  | { type: 'restoring'; progress: number }
  | { type: 'writeFailed'; backup: Backup };

export interface RestoreFlow {
  step: RestoreStep;
  /** True while a file is being picked, read or restored. */
  isBusy: boolean;
  pickFile: () => Promise<void>;
  reviewSnapshot: (backup: Backup) => void;
  confirmRestore: (backup: Backup) => Promise<void>;
  cancelRestore: () => void;
}

interface Options {
  /** When set, a restore leaves Onboarding incomplete and calls this function instead of showing the success toast. */
  continueOnboarding?: () => void;
}

/** The steps from choosing a backup to restoring it. `RestoreSheet` displays them. */
export function useRestoreFlow({ continueOnboarding }: Options = {}): RestoreFlow {
  const store = useStore();
  const [step, setStep] = useState<RestoreStep>({ type: 'idle' });
  const [source, setSource] = useState<'file' | 'snapshot'>('file');

  async function pickFile(): Promise<void> {
    setSource('file');
    setStep({ type: 'picking' });
    try {
      const result = await pickBackup(store, (progress) => setStep({ type: 'reading', progress }));
      if (result.status === 'valid') setStep({ type: 'reviewing', backup: result.backup });
      else if (result.status === 'cancelled') setStep({ type: 'idle' });
      else setStep({ type: 'rejected', reason: result.status });
    } catch (error) {
      console.warn('Picking the backup file failed', error);
      setStep({ type: 'rejected', reason: 'pickerFailed' });
    }
  }

  function reviewSnapshot(backup: Backup): void {
    setSource('snapshot');
    setStep({ type: 'reviewing', backup });
  }

  async function confirmRestore(backup: Backup): Promise<void> {
    const reportProgress = (progress: number): void => setStep({ type: 'restoring', progress });
    reportProgress(0);
    if (!(await restoreBackup(store, setOnboardingCompleted(backup, !continueOnboarding), reportProgress))) {
      // The sheet replaces the generic write failure toast.
      hideToast();
      setStep({ type: 'writeFailed', backup });
      return;
    }
    if (source === 'file') initializeLastExport(store, backup.exportedAt);
    setStep({ type: 'idle' });
    // The backup may have changed the language since this render.
    const { t } = getLocalization(store.getState());
    if (continueOnboarding) continueOnboarding();
    else showToast({ message: t('backup.restore.succeeded'), tone: 'success' });
  }

  return {
    step,
    isBusy: step.type === 'picking' || step.type === 'reading' || step.type === 'restoring',
    pickFile,
    reviewSnapshot,
    confirmRestore,
    cancelRestore: () => setStep({ type: 'idle' }),
  };
}
