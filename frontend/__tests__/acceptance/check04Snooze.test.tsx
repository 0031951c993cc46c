import { MINUTE_MS } from '../../domain/time/dates';
import { formatInstant } from '../support/builders';
import { listRowLabels, renderWithReminders } from '../support/reminderScreens';

test('Snooze on an alert shows the occurrence as snoozed and alerts again 10 min later', async () => {
  const app = await renderWithReminders([{ title: 'Dentist', times: ['07:30'] }]);
  const { notifier } = app.services;
  await app.advanceTime(30 * MINUTE_MS);

  await app.act(() => notifier.tapNotification(notifier.getState().displayed[0]!.id, 'snooze'));
  expect(listRowLabels()).toEqual(['Dentist, 07:30 · alert at 07:40, Snoozed']);

  await app.advanceTime(10 * MINUTE_MS);
  expect(notifier.getState().deliveryLog.map(({ deliveredAt }) => formatInstant(deliveredAt))).toEqual([
    '07:30',
    '07:40',
  ]);
  expect(listRowLabels()).toEqual(['Dentist, 07:30, Overdue']);
});
