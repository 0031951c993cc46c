import { listNextOccurrences } from '../../domain/occurrences/listPendingOccurrences';
import type { ReminderDraft } from '../../domain/records/reminder';
import { describeDeadline, describeTimeUntil } from '../../i18n/describeOccurrence';
import { getLocalization } from '../../store/localization';
import { parseDateTime } from '../support/builders';
import { launchTestStore } from '../support/launchTestStore';

async function createFirstOccurrence(fields: Partial<ReminderDraft>) {
  const app = await launchTestStore({ now: '22:00' });
  const reminder = app.getReminder(app.addReminder(fields));
  const state = app.store.getState();
  return {
    reminder,
    occurrence: listNextOccurrences(reminder, 1, state)[0]!,
    now: state.now,
    ...getLocalization(state),
  };
}

test.each([
  ['22:00', 'now'],
  ['22:25', 'in 25 min'],
  ['20:30', '1 h 30 min ago'],
  ['2027-03-11 06:10', 'in 8 h'],
  ['2027-03-11 23:00', 'in 1 day'],
  ['2027-06-01 09:00', 'in 83 days'],
])('at 22:00, an occurrence at %s is "%s"', async (dateTime, expected) => {
  const { date, time } = parseDateTime(dateTime);
  const { occurrence, now, t, format } = await createFirstOccurrence({ startDate: date, times: [time] });

  expect(describeTimeUntil(occurrence, now, t, format).replace(/\s/g, ' ')).toBe(expected);
});

test.each<[Partial<ReminderDraft>, string | undefined]>([
  [{ type: 'standard' }, undefined],
  [{ type: 'renewal' }, 'Renewal day'],
  [{ type: 'renewal', renewal: { noticePeriod: { amount: 3, unit: 'months' } } }, 'Last day to cancel'],
  [{ type: 'purchase', purchase: { warrantyEnd: '2027-09-01' } }, 'Warranty ends on 1 September'],
  [{ type: 'purchase', purchase: { warrantyEnd: '2029-09-01' } }, undefined],
])('the first deadline of %j is %s', async (fields, expected) => {
  const { reminder, occurrence, t, format } = await createFirstOccurrence({ startDate: '2027-09-01', ...fields });

  expect(describeDeadline(reminder, occurrence, t, format)).toBe(expected);
});
