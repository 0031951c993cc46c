import { buildRadar, type Radar } from '../../../domain/radar/buildRadar';
import { createRadarBuilder } from '../../../domain/radar/createRadarBuilder';
import { deleteReminders } from '../../../store/deletionActions';
import { finishOccurrence, snoozeOccurrence } from '../../../store/occurrenceActions';
import { TOKYO } from '../../support/builders';
import { getOccurrenceId, launchTestStore, type TestStore } from '../../support/launchTestStore';
import { exportText, restoreText } from '../../support/storedRecords';

let app: TestStore;
let doseId: string;
let choreId: string;
let buildIncrementally: typeof buildRadar;

function buildCurrentRadar(build: typeof buildRadar): Radar {
  const state = app.store.getState();
  return build(state.data.reminders, state);
}

beforeEach(async () => {
  app = await launchTestStore({ now: '07:00' });
  doseId = app.addReminder({ recurrence: 'daily', times: ['08:00', '20:00'] });
  choreId = app.addReminder({ recurrence: 'daily', times: ['12:00'] });
  await app.resumeAt('08:30');
  buildIncrementally = createRadarBuilder();
});

test.each<[string, () => unknown]>([
  ['a completion', () => finishOccurrence(app.store, getOccurrenceId(doseId, '08:00'), 'done')],
  ['a new reminder', () => app.addReminder({ times: ['15:00'] })],
  ['an edit', () => app.editReminder(choreId, { title: 'Renamed' })],
  ['a deletion', () => deleteReminders(app.store, [choreId])],
  ['a due time', () => app.resumeAt('12:00')],
  ['midnight', () => app.resumeAt('2027-03-11 00:00')],
  ['a clock change backwards', () => app.resumeAt('07:30')],
  ['a time zone change', () => app.travelTo(TOKYO)],
])('the result after %s equals a full build', async (_, applyChange) => {
  const previous = buildCurrentRadar(buildIncrementally);
  await applyChange();

  const radar = buildCurrentRadar(buildIncrementally);

  expect(radar).toEqual(buildCurrentRadar(buildRadar));
  expect(radar).not.toEqual(previous);
});

test('an occurrence is overdue again when its snooze ends', async () => {
  snoozeOccurrence(app.store, getOccurrenceId(doseId, '08:00'), 10);
  buildCurrentRadar(buildIncrementally);
  await app.resumeAt('08:40');

  expect(buildCurrentRadar(buildIncrementally).overdue).toMatchObject([{ time: '08:00', status: 'overdue' }]);
});

test('an Earlier occurrence in another zone ends at midnight in that zone', async () => {
  const id = app.addReminder({ recurrence: 'weekly', times: ['15:00'], timezone: TOKYO, timezoneMode: 'fixed' });
  const listStatuses = (): string[] =>
    buildCurrentRadar(buildIncrementally).today.flatMap(({ reminderId, status }) =>
      reminderId === id ? [status] : [],
    );
  expect(listStatuses()).toEqual(['earlier']);

  await app.resumeAt('16:00');

  expect(listStatuses()).toEqual([]);
});

test('a restore of older History makes a completed occurrence overdue again', async () => {
  const backupText = await exportText(app);
  finishOccurrence(app.store, getOccurrenceId(doseId, '08:00'), 'done');
  buildCurrentRadar(buildIncrementally);
  await restoreText(app, backupText);

  expect(buildCurrentRadar(buildIncrementally).overdue).toMatchObject([{ time: '08:00', status: 'overdue' }]);
});

test('a completion reuses the occurrences of other reminders', () => {
  const findChore = ({ today }: Radar) => today.find(({ reminderId }) => reminderId === choreId)!;
  const previousChore = findChore(buildCurrentRadar(buildIncrementally));
  finishOccurrence(app.store, getOccurrenceId(doseId, '08:00'), 'done');

  expect(findChore(buildCurrentRadar(buildIncrementally))).toBe(previousChore);
});
