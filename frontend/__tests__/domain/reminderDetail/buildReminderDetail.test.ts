import { buildReminderDetail } from '../../../domain/reminderDetail/buildReminderDetail';
import { finishOccurrence, snoozeOccurrence } from '../../../store/occurrenceActions';
import { endReminder, pauseReminder } from '../../../store/reminderActions';
import { formatDateTime, parseInstant, TODAY } from '../../support/builders';
import { getOccurrenceId, launchTestStore, type TestStore } from '../../support/launchTestStore';

function readDetail(app: TestStore, reminderId: string, selectedDateTime?: string) {
  const selectedId = selectedDateTime && getOccurrenceId(reminderId, selectedDateTime);
  return buildReminderDetail(app.getReminder(reminderId), selectedId, app.store.getState());
}

test('shows the next occurrence and lists the three after it', async () => {
  const app = await launchTestStore();

  const { shown, next } = readDetail(app, app.addReminder({ recurrence: 'weekly' }));

  expect(shown).toMatchObject({ date: TODAY });
  expect(next.map(({ date }) => date)).toEqual(['2027-03-17', '2027-03-24', '2027-03-31']);
});

test('still lists the first occurrence when a later one is selected', async () => {
  const app = await launchTestStore();

  const { shown, next } = readDetail(app, app.addReminder({ recurrence: 'weekly' }), '2027-03-17 09:00');

  expect(shown).toMatchObject({ date: '2027-03-17' });
  expect(formatDateTime(next[0]!)).toBe('09:00');
});

test('falls back to the next occurrence when an edit removed the selected one', async () => {
  const app = await launchTestStore();
  const reminderId = app.addReminder();

  app.editReminder(reminderId, { times: ['10:00'] });

  expect(readDetail(app, reminderId, '09:00').shown).toMatchObject({ time: '10:00' });
});

test('shows the oldest unresolved missed occurrence first', async () => {
  const app = await launchTestStore();
  const reminderId = app.addReminder({ recurrence: 'weekly' });

  await app.resumeAt('2027-03-20 12:00');

  expect(readDetail(app, reminderId).shown).toMatchObject({ date: TODAY, status: 'missed' });
});

test('shows the result of a finished one-off reminder', async () => {
  const app = await launchTestStore();
  const reminderId = app.addReminder();

  finishOccurrence(app.store, getOccurrenceId(reminderId, '09:00'), 'done');

  expect(readDetail(app, reminderId)).toMatchObject({ shown: { status: 'done' }, next: [], nextAlertAt: undefined });
});

test('leaves the hero to a pause, and lists the occurrences after it', async () => {
  const app = await launchTestStore();
  const reminderId = app.addReminder({ recurrence: 'daily' });

  pauseReminder(app.store, reminderId, '2027-04-01');

  const { shown, suspension, next } = readDetail(app, reminderId);
  expect(shown).toBeUndefined();
  expect(suspension).toEqual({ type: 'paused', untilDate: '2027-04-01' });
  expect(next[0]).toMatchObject({ date: '2027-04-01' });
});

test('keeps an overdue occurrence in the hero of an ended series', async () => {
  const app = await launchTestStore();
  const reminderId = app.addReminder({ recurrence: 'daily' });
  await app.resumeAt('10:00');

  endReminder(app.store, reminderId);

  expect(readDetail(app, reminderId)).toMatchObject({ shown: { status: 'overdue' }, suspension: { type: 'ended' } });
});

test('finds a next alert that belongs to a distant occurrence', async () => {
  const app = await launchTestStore();
  const reminderId = app.addReminder({ recurrence: 'daily', startDate: '2027-03-20', alertOffsetsMin: [10_080] });

  await app.resumeAt('2027-03-20 07:00');

  expect(readDetail(app, reminderId).nextAlertAt).toBe(parseInstant('2027-03-20 09:00'));
});

test('takes the end of a snooze as the next alert', async () => {
  const app = await launchTestStore();
  const reminderId = app.addReminder();
  await app.resumeAt('09:05');

  snoozeOccurrence(app.store, getOccurrenceId(reminderId, '09:00'), 30);

  expect(readDetail(app, reminderId).nextAlertAt).toBe(parseInstant('09:35'));
});
