import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportedRecords } from '../../domain/import/applyImport';
import type { FileRefusal, ImportableEntry, ImportEntry } from '../../domain/import/ImportEntry';
import { useStore } from '../../hooks/useStore';
import { importEntries, pickImportFile, undoImport } from '../../store/importActions';
import { showToast } from '../toast';

/** Two frames, in which the busy state is rendered before the write blocks the JavaScript thread. */
const WRITE_DELAY_MS = 32;

type ImportStep =
  | { type: 'start' }
  | { type: 'reading'; progress: number }
  | { type: 'refused'; cause: FileRefusal }
  | { type: 'preview'; fileName: string; entries: ImportEntry[]; entriesToSave?: ImportableEntry[] }
  | { type: 'done'; imported: ImportedRecords };

interface ImportFlow {
  step: ImportStep;
  pickFile: () => void;
  saveEntries: (entries: ImportableEntry[]) => void;
  removeImported: () => void;
  resetFlow: () => void;
}

export function useImportFlow(): ImportFlow {
  const { t } = useTranslation();
  const store = useStore();
  const [step, setStep] = useState<ImportStep>({ type: 'start' });
  const [isPicking, setIsPicking] = useState(false);

  useEffect(() => {
    if (step.type !== 'preview' || !step.entriesToSave) return undefined;
    const { entriesToSave, ...preview } = step;
    const timer = setTimeout(() => {
      const imported = importEntries(store, entriesToSave);
      setStep(imported ? { type: 'done', imported } : preview);
    }, WRITE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [step, store]);

  async function pickFile(): Promise<void> {
    if (isPicking) return;
    setIsPicking(true);
    const pick = await pickImportFile(store, (progress) => setStep({ type: 'reading', progress }));
    setIsPicking(false);
    if (pick.status === 'refused') setStep({ type: 'refused', cause: pick.cause });
    if (pick.status === 'read') setStep({ type: 'preview', fileName: pick.fileName, entries: pick.entries });
  }

  function removeImported(): void {
    if (step.type !== 'done' || !undoImport(store, step.imported)) return;
    setStep({ type: 'start' });
    showToast({ message: t('import.done.undone') });
  }

  return {
    step,
    pickFile: () => void pickFile(),
    saveEntries: (entriesToSave) =>
      setStep((current) => (current.type === 'preview' ? { ...current, entriesToSave } : current)),
    removeImported,
    resetFlow: () => setStep({ type: 'start' }),
  };
}
