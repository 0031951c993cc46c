import { REMINDER_GROUPS, summarizeCategory } from '../../../domain/categories/summarizeCategory';
import { finishOccurrence, snoozeOccurrence } from '../../../store/occurrenceActions';
import { endReminder, pauseReminder } from '../../../store/reminderActions';
import { createTestId } from '../../support/builders';
import { getOccurrenceId, launchTestStore, type TestStore } from '../../support/launchTestStore';

function describeUncategorized({ store }: TestStore) {
  const { groups } = summarizeCategory(store.getState().data, null, store.getState());
  return REMINDER_GROUPS.flatMap((group) => groups[group].map(({ reminder }) => `${reminder.title}: ${group}`));
}

test('upcoming reminders are ordered by their next occurrence, at any distance', async () => {
  const app = await launchTestStore();
  app.addReminder({ title: 'Passport', startDate: '2035-01-01' });
  app.addReminder({ title: 'Rent' });

  expect(describeUncategorized(app)).toEqual(['Rent: upcoming', 'Passport: upcoming']);
});

test('a missed bill stays overdue, and a missed daily chore does not', async () => {
  const app = await launchTestStore();
  app.addReminder({ title: 'Rent', recurrence: 'monthly' });
  app.addReminder({ title: 'Plants', recurrence: 'daily', interval: 5 });

  await app.resumeAt('2027-03-13 07:00');

  expect(describeUncategorized(app)).toEqual(['Rent: overdue', 'Plants: upcoming']);
});

test('a snoozed dose does not hide a later overdue one', async () => {
  const app = await launchTestStore();
  const reminderId = app.addReminder({ title: 'Iron', recurrence: 'daily', times: ['08:00', '08:30'] });
  await app.resumeAt('08:40');

  snoozeOccurrence(app.store, getOccurrenceId(reminderId, '08:00'));

  expect(describeUncategorized(app)).toEqual(['Iron: overdue']);
});

test('paused, ended and completed reminders are listed', async () => {
  const app = await launchTestStore();
  pauseReminder(app.store, app.addReminder({ title: 'Gym', recurrence: 'weekly' }), '2027-06-01');
  endReminder(app.store, app.addReminder({ title: 'Club', recurrence: 'weekly' }));
  finishOccurrence(app.store, getOccurrenceId(app.addReminder({ title: 'Dentist' }), '09:00'), 'done');

  expect(describeUncategorized(app)).toEqual(['Gym: paused', 'Club: finished', 'Dentist: finished']);
});

test('a reminder is upcoming again once its pause has run out', async () => {
  const app = await launchTestStore();
  pauseReminder(app.store, app.addReminder({ title: 'Gym', recurrence: 'weekly' }), '2027-03-15');

  await app.resumeAt('2027-03-15 07:00');

  expect(describeUncategorized(app)).toEqual(['Gym: upcoming']);
});

test('a reminder whose category does not exist is uncategorised', async () => {
  const app = await launchTestStore();
  app.addReminder({ title: 'Rent', categoryId: createTestId() });

  expect(describeUncategorized(app)).toEqual(['Rent: upcoming']);
});
