import { buildRadar } from '../../../domain/radar/buildRadar';
import { getHeroView } from '../../../domain/radar/getHeroView';
import { finishOccurrence } from '../../../store/occurrenceActions';
import { getOccurrenceId, launchTestStore, type TestStore } from '../../support/launchTestStore';

function readHeroView({ store }: TestStore) {
  const state = store.getState();
  return getHeroView(buildRadar(state.data.reminders, state), state.data.reminders, state);
}

test('shows the next occurrence of today', async () => {
  const app = await launchTestStore();
  app.addReminder();

  expect(readHeroView(app)).toMatchObject({ type: 'occurrence', occurrence: { time: '09:00' } });
});

test.each(['done', 'skipped'] as const)('is all done once the last occurrence of today is %s', async (state) => {
  const app = await launchTestStore();
  const reminderId = app.addReminder({ recurrence: 'daily' });

  finishOccurrence(app.store, getOccurrenceId(reminderId, '09:00'), state);

  expect(readHeroView(app)).toMatchObject({ type: 'allDone', next: { date: '2027-03-11' } });
});

test('prefers an occurrence just after midnight to all done', async () => {
  const app = await launchTestStore({ now: '23:30' });
  finishOccurrence(app.store, getOccurrenceId(app.addReminder({ times: ['23:40'] }), '23:40'), 'done');
  app.addReminder({ startDate: '2027-03-11', times: ['00:15'] });

  expect(readHeroView(app)).toMatchObject({ type: 'occurrence', occurrence: { time: '00:15' } });
});

test('names the next occurrence beyond the week when the week is clear', async () => {
  const app = await launchTestStore();
  app.addReminder({ startDate: '2027-06-01' });
  app.addReminder({ startDate: '2027-05-14' });

  expect(readHeroView(app)).toMatchObject({ type: 'clear', next: { date: '2027-05-14' } });
});

test('shows an earlier occurrence when nothing else is due', async () => {
  const app = await launchTestStore({ now: '12:00' });
  app.addReminder({ recurrence: 'monthly' });

  expect(readHeroView(app)).toMatchObject({ type: 'occurrence', occurrence: { status: 'earlier' } });
});
