import { useMemo } from 'react';

import { summarizeExpenses, type CurrencySummary } from '../domain/expenses/summarizeExpenses';
import { useFormat } from './useFormat';
import { useAppState } from './useStore';

export function useExpenseSummaries(): CurrencySummary[] {
  const { today } = useFormat();
  const expenses = useAppState((state) => state.data.expenses);
  const monthlyIncome = useAppState((state) => state.data.monthlyIncome);
  return useMemo(() => summarizeExpenses({ expenses, monthlyIncome }, today), [expenses, monthlyIncome, today]);
}
