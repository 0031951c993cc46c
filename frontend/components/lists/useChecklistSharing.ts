import { useTranslation } from 'react-i18next';

import { formatChecklist } from '../../domain/checklist/checklistText';
import type { ChecklistItem } from '../../domain/records/checklist';
import { useServices } from '../../hooks/useStore';
import { showToast } from '../toast';

/** Returns a function that opens the system's share sheet with a checklist as plain text. */
export function useChecklistSharing(): (heading: string, items: readonly ChecklistItem[]) => void {
  const { t } = useTranslation();
  const { files } = useServices();
  return (heading, items) => {
    files.shareText(formatChecklist(heading, items)).catch((error: unknown) => {
      console.warn('Files.shareText failed', error);
      showToast({ tone: 'error', message: t('checklist.errors.shareFailed') });
    });
  };
}
