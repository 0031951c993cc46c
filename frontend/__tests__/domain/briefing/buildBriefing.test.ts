import { buildBriefing } from '../../../domain/briefing/buildBriefing';
import type { Expense } from '../../../domain/records/expense';
import { deleteReminders } from '../../../store/deletionActions';
import { saveExpense } from '../../../store/expenseActions';
import { finishOccurrence } from '../../../store/occurrenceActions';
import { buildExpense } from '../../support/builders';
import { getOccurrenceId, launchTestStore, type TestStore } from '../../support/launchTestStore';

const PRICE = { amount: 5_000, currency: 'EUR' };
const NOTICE_PERIOD = { amount: 3, unit: 'months' } as const;

let app: TestStore;

beforeEach(async () => {
  app = await launchTestStore();
});

function addBill(fields: Partial<Expense>) {
  saveExpense(app.store, buildExpense({ price: PRICE, ...fields }));
}

function getBriefing() {
  const state = app.store.getState();
  return buildBriefing(state.data, state);
}

function describeEntries() {
  return getBriefing().days.flatMap(({ date, entries }) => entries.map(({ type }) => `${date} ${type}`));
}

test('the briefing covers today and the six days after it', () => {
  for (const firstDueDate of ['2027-03-09', '2027-03-10', '2027-03-16', '2027-03-17']) addBill({ firstDueDate });

  expect(describeEntries()).toEqual(['2027-03-10 payment', '2027-03-16 payment']);
});

test('totals are kept apart by currency', () => {
  addBill({});
  addBill({ price: { amount: 3_000, currency: 'USD' } });
  addBill({ firstDueDate: '2027-03-12' });

  expect(getBriefing().dueTotals).toEqual([
    { amount: 10_000, currency: 'EUR' },
    { amount: 3_000, currency: 'USD' },
  ]);
});

test.each(['2027-03-15', '2027-03-12'])('a bill with a reminder on %s appears and counts once', (startDate) => {
  addBill({ firstDueDate: '2027-03-15', reminderId: app.addReminder({ startDate, recurrence: 'monthly' }) });

  expect(describeEntries()).toEqual([`${startDate} occurrence`]);
  expect(getBriefing()).toMatchObject({ reminderCount: 0, billCount: 1, dueTotals: [PRICE] });
});

test('a bill on the second Wednesday is due on that weekday in a later month', () => {
  const monthlyRule = { ordinal: 2, weekday: 3 } as const;
  const reminderId = app.addReminder({ startDate: '2026-12-09', recurrence: 'monthly', monthlyRule });

  addBill({ firstDueDate: '2026-12-09', reminderId });

  expect(getBriefing().days[0]).toMatchObject({ date: '2027-03-10', dueTotals: [PRICE] });
});

test('a bill with a daily reminder counts once', () => {
  addBill({ firstDueDate: '2027-03-15', reminderId: app.addReminder({ recurrence: 'daily' }) });

  expect(getBriefing()).toMatchObject({ reminderCount: 6, billCount: 1, dueTotals: [PRICE] });
});

test('a weekly bill due today is not moved to the reminder for next week', () => {
  addBill({ period: 'weekly', reminderId: app.addReminder({ startDate: '2027-03-16', recurrence: 'weekly' }) });

  expect(describeEntries()).toEqual(['2027-03-10 payment', '2027-03-16 occurrence']);
});

test('a bill whose reminder is done is no longer due', () => {
  const reminderId = app.addReminder({ recurrence: 'monthly' });
  addBill({ reminderId });

  finishOccurrence(app.store, getOccurrenceId(reminderId, '09:00'), 'done');

  expect(getBriefing()).toMatchObject({ billCount: 0, dueTotals: [] });
});

test('a bill stays when its reminder is deleted', () => {
  const reminderId = app.addReminder({ recurrence: 'monthly' });
  addBill({ reminderId });

  deleteReminders(app.store, [reminderId]);

  expect(describeEntries()).toEqual(['2027-03-10 payment']);
});

test('a renewal with a price and a linked bill counts once', () => {
  addBill({ reminderId: app.addReminder({ type: 'renewal', recurrence: 'yearly', renewal: { price: PRICE } }) });

  expect(getBriefing()).toMatchObject({ billCount: 1, dueTotals: [PRICE] });
});

test('nothing is due on the last day to cancel', () => {
  const renewal = { price: PRICE, noticePeriod: NOTICE_PERIOD };
  app.addReminder({ type: 'renewal', startDate: '2027-06-12', recurrence: 'yearly', renewal });

  expect(describeEntries()).toEqual(['2027-03-12 occurrence']);
  expect(getBriefing().dueTotals).toEqual([]);
});

test('a renewal with a notice period is due on the day that it renews', () => {
  const renewal = { price: PRICE, noticePeriod: NOTICE_PERIOD };
  app.addReminder({ type: 'renewal', startDate: '2027-03-12', recurrence: 'yearly', renewal });

  expect(describeEntries()).toEqual(['2027-03-12 payment']);
  expect(getBriefing().dueTotals).toEqual([PRICE]);
});

test('the busiest day is the one with the most to do', () => {
  app.addReminder({ recurrence: 'daily' });
  addBill({ firstDueDate: '2027-03-15' });

  expect(getBriefing().busiestDate).toBe('2027-03-15');
});

test('equal days have no busiest one', () => {
  app.addReminder({ recurrence: 'daily', times: ['08:00', '20:00'] });

  expect(getBriefing().busiestDate).toBeUndefined();
});
