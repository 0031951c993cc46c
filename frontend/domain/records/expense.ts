import { z } from 'zod';

import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { createTextSchema, dateSchema, idSchema, moneySchema } from './fields';

export const EXPENSE_PERIODS = ['weekly', 'monthly', 'quarterly', 'yearly'] as const;

export const expenseSchema = z.strictObject({
  id: idSchema,
  name: createTextSchema(MAX_TITLE_LENGTH),
  price: moneySchema,
  period: z.enum(EXPENSE_PERIODS),
  /** Every due date derives from this one. */
  firstDueDate: dateSchema,
  icon: createTextSchema(64).optional(),
  reminderId: idSchema.optional(),
});

export type Expense = z.infer<typeof expenseSchema>;
export type ExpensePeriod = Expense['period'];
