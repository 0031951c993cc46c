import type { AppDriver } from '../support/openApp';
import type { Scene } from '../support/Scene';

const SUBSCRIBER = { premium: true, sampleData: true } as const;
const LAPSED = { premium: 'expired', sampleData: true } as const;

const openExpenses = (app: AppDriver): Promise<void> => app.navigate('Expenses');

async function openSampleBill(app: AppDriver): Promise<void> {
  const expenseId = await app.evaluate(({ store }) => store.getState().data.expenses[2]?.id);
  await app.navigate('ExpenseForm', { expenseId });
}

export const scenes: Scene[] = [
  { name: 'list', options: SUBSCRIBER, steps: openExpenses },
  { name: 'empty', options: { premium: true }, steps: openExpenses },
  { name: 'read-only', options: LAPSED, steps: openExpenses },
  {
    name: 'no-income',
    options: SUBSCRIBER,
    steps: async (app) => {
      await app.evaluate(({ store, actions }) => actions.setMonthlyIncome(store, null));
      await openExpenses(app);
    },
  },
  {
    name: 'over-income-long-name',
    options: SUBSCRIBER,
    steps: async (app) => {
      await app.evaluate(({ store, actions }) =>
        actions.saveExpense(store, {
          ...store.getState().data.expenses[0]!,
          name: 'Mortgage on the house by the lake, with the borrower’s insurance and the land tax',
          price: { amount: 99_999_999_900, currency: 'EUR' },
        }),
      );
      await openExpenses(app);
    },
  },
  { name: 'form-edit', options: SUBSCRIBER, steps: openSampleBill },
  { name: 'form-read-only', options: LAPSED, steps: openSampleBill },
  {
    name: 'form-errors',
    options: { premium: true },
    steps: async (app) => {
      await app.navigate('ExpenseForm');
      await app.page.getByRole('textbox', { name: app.t('expenses.form.amount') }).fill('1,2,3');
      await app.page.getByRole('button', { name: app.t('common.actions.save') }).click();
    },
  },
  {
    name: 'currency-sheet',
    options: SUBSCRIBER,
    steps: async (app) => {
      await app.navigate('ExpenseForm');
      await app.page.getByRole('button', { name: app.t('expenses.currency.title') }).click();
    },
  },
  {
    name: 'reminder-sheet',
    options: SUBSCRIBER,
    steps: async (app) => {
      await app.navigate('ExpenseForm');
      await app.page
        .getByRole('button', { name: `${app.t('expenses.reminder.label')}, ` })
        .last()
        .click();
    },
  },
  { name: 'income', options: SUBSCRIBER, steps: (app) => app.navigate('IncomeForm') },
];
