import { findOccurrence } from '../../../domain/occurrences/findOccurrences';
import { canSnooze } from '../../../domain/radar/canSnooze';
import { getOccurrenceId, launchTestStore } from '../../support/launchTestStore';

test.each([
  ['over an hour ahead', 'none', '07:59', false],
  ['an hour ahead', 'none', '08:00', true],
  ['overdue', 'none', '15:00', true],
  ['missed and still on Radar', 'none', '2027-03-12 09:00', true],
  ['missed and gone from Radar', 'daily', '2027-03-12 09:00', false],
] as const)('an occurrence at 09:00 that is %s', async (_state, recurrence, now, expected) => {
  const app = await launchTestStore();
  const reminderId = app.addReminder({ recurrence });
  await app.resumeAt(now);
  const state = app.store.getState();
  const reminder = app.getReminder(reminderId);

  const occurrence = findOccurrence(reminder, getOccurrenceId(reminderId, '09:00'), state)!;

  expect(canSnooze(reminder, occurrence, state.now)).toBe(expected);
});
