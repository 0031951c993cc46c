import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canMoveReminders, listCategoryReminders } from '../../domain/categories/summarizeCategory';
import type { Category } from '../../domain/records/category';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useAppState, useStore } from '../../hooks/useStore';
import { deleteCategory } from '../../store/categoryActions';
import { ActionSheet } from '../ActionSheet';
import { ConfirmSheet } from '../ConfirmSheet';
import { showToast } from '../toast';
import { CategoryFormSheet } from './CategoryFormSheet';
import { MoveRemindersSheet } from './MoveRemindersSheet';

interface Props {
  /** The category whose menu is open. Null closes the menu. */
  category: Category | null;
  onClose: () => void;
  onDeleted?: () => void;
}

/** The menu of a category, with the sheets that it leads to. */
export function CategoryMenu({ category: openCategory, onClose, onDeleted }: Props): ReactElement | null {
  const { t } = useTranslation();
  const store = useStore();
  const category = useRetainedValue(openCategory);
  const [openSheet, setOpenSheet] = useState<'form' | 'move' | 'deletion' | null>(null);
  // Counted when the confirmation opens, so that its text holds while it slides out.
  const [reminderCount, setReminderCount] = useState(0);
  const canMove = useAppState(({ data }) => category !== null && canMoveReminders(data, category.id));
  if (!category) return null;
  const { id: categoryId, name } = category;

  function requestDeletion(): void {
    setReminderCount(listCategoryReminders(store.getState().data, categoryId).length);
    setOpenSheet('deletion');
  }

  function confirmDeletion(): void {
    if (!deleteCategory(store, categoryId)) return;
    setOpenSheet(null);
    showToast({ message: t('categories.deletion.done', { name }) });
    onDeleted?.();
  }

  return (
    <>
      <ActionSheet
        visible={openCategory !== null}
        title={name}
        onClose={onClose}
        actions={[
          { label: t('categories.edit'), icon: 'pencil', onPress: () => setOpenSheet('form') },
          {
            label: t('categories.move.action'),
            icon: 'folder-move',
            disabled: !canMove,
            onPress: () => setOpenSheet('move'),
          },
          { label: t('categories.deletion.action'), icon: 'delete', destructive: true, onPress: requestDeletion },
        ]}
      />
      <CategoryFormSheet visible={openSheet === 'form'} category={category} onClose={() => setOpenSheet(null)} />
      <MoveRemindersSheet visible={openSheet === 'move'} sourceId={categoryId} onClose={() => setOpenSheet(null)} />
      <ConfirmSheet
        destructive
        visible={openSheet === 'deletion'}
        title={t('categories.deletion.title', { name })}
        message={
          reminderCount > 0
            ? t('categories.deletion.message', { count: reminderCount })
            : t('categories.deletion.emptyMessage')
        }
        confirmLabel={t('common.actions.delete')}
        onConfirm={confirmDeletion}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
