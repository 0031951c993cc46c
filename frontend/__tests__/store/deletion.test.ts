import { commit } from '../../store/commit';
import { deleteReminders, purgeDeletedReminders, undoDeletion } from '../../store/deletionActions';
import { finishOccurrence } from '../../store/occurrenceActions';
import { buildChecklist, buildExpense, createTestId } from '../support/builders';
import { getOccurrenceId, launchTestStore, type TestStore } from '../support/launchTestStore';
import { exportText } from '../support/storedRecords';

let app: TestStore;
let reminderId: string;

beforeEach(async () => {
  app = await launchTestStore();
  reminderId = app.addReminder({ recurrence: 'daily', endDate: '2027-03-11' });
  finishOccurrence(app.store, getOccurrenceId(reminderId, '09:00'), 'done');
  const items = buildChecklist('Send the form').map((item) => ({ ...item, reminderId }));
  const procedures = [{ id: createTestId(), title: 'Moving house', items }];
  commit(app.store, () => ({ data: { expenses: [buildExpense({ reminderId })], procedures } }));
  await app.waitForRefresh();
  deleteReminders(app.store, [reminderId]);
});

function isReminderStored() {
  return JSON.stringify(app.services.storage.getEntries()).includes(reminderId);
}

test('deleting hides the reminder and cancels its alerts', async () => {
  expect(app.describeRadar()).toEqual({ overdue: [], today: [], upcoming: [] });
  expect(await app.listPendingTimes()).toEqual([]);
});

test('Undo brings back the reminder with its History and alerts', async () => {
  await app.waitForRefresh();
  undoDeletion(app.store);

  expect(app.describeHistory(reminderId)).toEqual(['09:00 done']);
  expect(await app.listPendingTimes()).toEqual(['2027-03-11 09:00']);
});

test('one Undo brings back two quick deletes', () => {
  deleteReminders(app.store, [app.addReminder()]);
  undoDeletion(app.store);

  expect(Object.keys(app.store.getState().data.reminders)).toHaveLength(2);
});

test('the purge removes the reminder, its History and the links to it', async () => {
  await purgeDeletedReminders(app.store);

  expect(isReminderStored()).toBe(false);
});

test('the purge keeps the linked records and the History of other reminders', async () => {
  const otherId = app.addReminder();
  finishOccurrence(app.store, getOccurrenceId(otherId, '09:00'), 'done');
  await purgeDeletedReminders(app.store);

  expect(app.store.getState().data).toMatchObject({ expenses: [{ name: 'Internet' }], procedures: [{ items: [{}] }] });
  expect(app.describeHistory(otherId)).toEqual(['09:00 done']);
});

test.each([
  [5_999, true],
  [6_000, false],
])('after a restart %i ms later, the reminder being stored is %s', async (elapsedMs, expected) => {
  app.services.device.advanceClock(elapsedMs);
  await app.restart();

  expect(isReminderStored()).toBe(expected);
});

test('an export leaves out a reminder that waits for Undo', async () => {
  expect(await exportText(app)).not.toContain(reminderId);
});
