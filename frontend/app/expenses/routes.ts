import type { ScreenDefinitions } from '../navigation/ScreenDefinition';

export type ExpenseParamList = {
  Expenses: undefined;
};

export const EXPENSE_SCREENS = {} as ScreenDefinitions<ExpenseParamList>;
