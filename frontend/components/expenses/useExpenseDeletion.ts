import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Expense } from '../../domain/records/expense';
import { useStore } from '../../hooks/useStore';
import { deleteExpense, saveExpense } from '../../store/expenseActions';
import { showToast } from '../toast';

/** Returns a function that deletes an expense and offers Undo. It returns false when the write failed. */
export function useExpenseDeletion(): (expense: Expense) => boolean {
  const { t } = useTranslation();
  const store = useStore();
  return useCallback(
    (expense) => {
      if (!deleteExpense(store, expense.id)) return false;
      showToast({
        message: t('expenses.deleted', { name: expense.name }),
        action: { label: t('common.actions.undo'), onPress: () => saveExpense(store, expense) },
      });
      return true;
    },
    [store, t],
  );
}
