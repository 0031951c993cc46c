import { findSaveQuestion } from '../../../domain/editor/findSaveQuestion';
import type { Reminder, ReminderDraft } from '../../../domain/records/reminder';
import type { Settings } from '../../../domain/records/settings';
import { buildDraft, buildExpense, createTestId } from '../../support/builders';

const REMINDER_ID = createTestId();
const PRICE = { amount: 61_200, currency: 'EUR' };
const RENEWAL = { type: 'renewal', renewal: { price: PRICE } } as const;

type Context = Parameters<typeof findSaveQuestion>[1];

function findQuestion(
  fields: Partial<ReminderDraft>,
  context: Partial<Context> = {},
  data: Partial<Context['data']> = {},
) {
  const reminder = { id: REMINDER_ID, ...buildDraft(fields) } as Reminder;
  const defaultData = { settings: {} as Settings, expenses: [] };
  return findSaveQuestion(reminder, { canEditExpenses: true, data: { ...defaultData, ...data }, ...context });
}

test('a health reminder asks about the lock screen while there is no answer', () => {
  expect(findQuestion({ type: 'health' })).toMatchObject({ type: 'healthPrivacy' });
});

test('a refusal to show health details is not asked about again', () => {
  expect(
    findQuestion({ type: 'health' }, {}, { settings: { showsHealthDetailsInAlerts: false } as Settings }),
  ).toBeNull();
});

test('the price of a new renewal is offered as an expense', () => {
  expect(findQuestion(RENEWAL)).toMatchObject({ type: 'expense', action: 'add', price: PRICE });
});

test('an amount from a document is offered as an expense', () => {
  expect(findQuestion({}, { offeredPrice: PRICE })).toMatchObject({ action: 'add', price: PRICE });
});

test('an amount from a document is not offered for a purchase', () => {
  expect(findQuestion({ type: 'purchase' }, { offeredPrice: PRICE })).toBeNull();
});

test('an unchanged price is not offered again', () => {
  expect(findQuestion(RENEWAL, { previousPrice: PRICE })).toBeNull();
});

test('a new price is offered for the linked expense', () => {
  const expenses = [buildExpense({ reminderId: REMINDER_ID })];

  expect(findQuestion(RENEWAL, {}, { expenses })).toMatchObject({ action: 'update' });
});

test('no expense is offered without Premium', () => {
  expect(findQuestion({}, { offeredPrice: PRICE, canEditExpenses: false })).toBeNull();
});
