import type { Money } from '../../domain/records/fields';
import type { ScreenDefinitions } from '../navigation/ScreenDefinition';

export type ExpenseParamList = {
  Expenses: undefined;
  ExpenseForm: { expenseId?: string; reminderId?: string; price?: Money } | undefined;
};

export const EXPENSE_SCREENS = {} as ScreenDefinitions<ExpenseParamList>;
