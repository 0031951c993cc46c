import type { ParseKeys } from 'i18next';

import type { AppDriver } from '../support/openApp';
import { pressRow } from '../support/pressSteps';
import type { Scene } from '../support/Scene';

const SUBSCRIBER = { premium: true, sampleData: true } as const;
const LAPSED = { premium: 'expired', sampleData: true } as const;

const openExpenses = (app: AppDriver): Promise<void> => app.navigate('Expenses');

async function openSampleBill(app: AppDriver, index = 2): Promise<void> {
  const expenseId = await app.evaluate(({ store }, arg) => store.getState().data.expenses[arg]?.id, index);
  await app.navigate('ExpenseForm', { expenseId });
}

/** Returns the scenes of a form's sheet as it opens, and after a search without a match. */
function createSheetScenes(name: string, rowKey: ParseKeys, searchKey: ParseKeys): Scene[] {
  async function openSheet(app: AppDriver): Promise<void> {
    await app.navigate('ExpenseForm');
    await pressRow(app, app.t(rowKey));
  }

  async function searchWithoutMatch(app: AppDriver): Promise<void> {
    await openSheet(app);
    await app.page.getByPlaceholder(app.t(searchKey)).fill('zzz');
  }

  return [
    { name, options: SUBSCRIBER, steps: openSheet },
    { name: `${name}-no-match`, options: SUBSCRIBER, steps: searchWithoutMatch },
  ];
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
  {
    name: 'form-move-reminder',
    options: SUBSCRIBER,
    steps: async (app) => {
      await openSampleBill(app, 0);
      await app.page.getByRole('radio', { name: app.t('expenses.form.periodUnit.quarterly') }).click();
      await app.page.getByText(app.t('expenses.form.icon'), { exact: true }).scrollIntoViewIfNeeded();
    },
  },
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
  ...createSheetScenes('currency-sheet', 'expenses.currency.title', 'expenses.currency.search'),
  ...createSheetScenes('reminder-sheet', 'expenses.reminder.label', 'expenses.reminder.search'),
  { name: 'income', options: SUBSCRIBER, steps: (app) => app.navigate('IncomeForm') },
  { name: 'income-read-only', options: LAPSED, steps: (app) => app.navigate('IncomeForm') },
  {
    name: 'income-only',
    options: { premium: true },
    steps: async (app) => {
      await app.evaluate(({ store, actions }) => actions.setMonthlyIncome(store, { amount: 240_000, currency: 'EUR' }));
      await openExpenses(app);
    },
  },
];
