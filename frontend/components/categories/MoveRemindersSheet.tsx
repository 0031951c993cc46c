import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveIconName } from '../../constants/icons';
import { listCategoryReminders } from '../../domain/categories/summarizeCategory';
import type { Category } from '../../domain/records/category';
import { useAppState, useStore } from '../../hooks/useStore';
import { moveReminders } from '../../store/categoryActions';
import { ActionSheet } from '../ActionSheet';
import { showToast } from '../toast';

interface Props {
  visible: boolean;
  /** Undefined for "Uncategorised". */
  sourceId: string | undefined;
  onClose: () => void;
}

/** Moves every reminder of the category `sourceId` to the category that the user chooses. */
export function MoveRemindersSheet({ visible, sourceId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const categories = useAppState((state) => state.data.categories);

  function moveToCategory({ id: targetId, name }: Category): void {
    const reminderIds = listCategoryReminders(store.getState().data, sourceId ?? null).map(({ id }) => id);
    if (!moveReminders(store, reminderIds, targetId)) return;
    showToast({
      message: t('categories.move.done', { count: reminderIds.length, name }),
      action: { label: t('common.actions.undo'), onPress: () => moveReminders(store, reminderIds, sourceId) },
    });
  }

  return (
    <ActionSheet
      visible={visible}
      title={t('categories.move.action')}
      subtitle={t('categories.move.hint')}
      onClose={onClose}
      actions={categories
        .filter(({ id }) => id !== sourceId)
        .map((target) => ({
          label: target.name,
          icon: resolveIconName(target.icon),
          onPress: () => moveToCategory(target),
        }))}
    />
  );
}
