import { listNextOccurrences } from '../../domain/occurrences/listPendingOccurrences';
import { finishOccurrence } from '../../store/occurrenceActions';
import { launchTestStore, type TestStore } from '../support/launchTestStore';

let app: TestStore;

beforeEach(async () => {
  app = await launchTestStore();
});

function listNext(id: string) {
  return listNextOccurrences(app.getReminder(id), 2, app.store.getState());
}

test('a renewal falls on the last day to cancel, every year', () => {
  const renewal = { noticePeriod: { amount: 3, unit: 'months' as const } };
  const id = app.addReminder({ type: 'renewal', recurrence: 'yearly', startDate: '2027-09-01', renewal });

  expect(listNext(id)).toMatchObject([
    { date: '2027-06-01', renewsOn: '2027-09-01' },
    { date: '2028-06-01', renewsOn: '2028-09-01' },
  ]);
});

test('a last day to cancel that a short month clamps can be completed', () => {
  const renewal = { noticePeriod: { amount: 3, unit: 'months' as const } };
  const id = app.addReminder({ type: 'renewal', recurrence: 'yearly', startDate: '2028-05-31', renewal });
  finishOccurrence(app.store, listNext(id)[0]!.id, 'done');

  expect(app.describeHistory(id)).toEqual(['2028-02-29 09:00 done']);
});

test('a renewal without a notice period falls on its date', () => {
  const id = app.addReminder({ type: 'renewal', startDate: '2027-09-01', renewal: {} });

  expect(listNext(id)).toMatchObject([{ date: '2027-09-01' }]);
});

test('a warranty end adds an occurrence 30 days before it', () => {
  const id = app.addReminder({ type: 'purchase', purchase: { warrantyEnd: '2029-03-31' } });

  expect(listNext(id)).toMatchObject([{ date: '2027-03-10' }, { date: '2029-03-01', isWarranty: true }]);
});
