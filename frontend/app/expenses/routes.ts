import type { Money } from '../../domain/records/fields';
import { SLIDE_UP_OPTIONS, type ScreenDefinitions } from '../navigation/ScreenDefinition';
import { ExpenseFormScreen } from './ExpenseFormScreen';
import { ExpensesScreen } from './ExpensesScreen';
import { IncomeFormScreen } from './IncomeFormScreen';

export type ExpenseParamList = {
  Expenses: undefined;
  ExpenseForm:
    | {
        /** The expense to edit. Without it, the form creates one. */
        expenseId?: string;
        /** The reminder that the expense is for. Its title and schedule prefill the form. */
        reminderId?: string;
        price?: Money;
      }
    | undefined;
  IncomeForm: undefined;
};

export const EXPENSE_SCREENS: ScreenDefinitions<ExpenseParamList> = {
  Expenses: { component: ExpensesScreen },
  ExpenseForm: { component: ExpenseFormScreen, options: SLIDE_UP_OPTIONS },
  IncomeForm: { component: IncomeFormScreen, options: SLIDE_UP_OPTIONS },
};
