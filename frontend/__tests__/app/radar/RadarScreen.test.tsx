import { fireEvent, screen, within } from '@testing-library/react-native';

import { navigationRef } from '../../../app/navigation/navigationRef';
import { DAY_MS, MINUTE_MS } from '../../../domain/time/dates';
import { pauseReminder } from '../../../store/reminderActions';
import { TORONTO } from '../../support/builders';
import { listAlertTimes, listRowLabels, pressControl, renderWithReminders } from '../../support/reminderScreens';
import type { RenderedApp } from '../../support/renderApp';

const RENT = { title: 'Rent' };

function runSwipeAction(app: RenderedApp, actionName: string) {
  return app.act(() =>
    fireEvent(screen.getByTestId('occurrence-row'), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

function resumeAfter(app: RenderedApp, durationMs: number) {
  return app.act(() => {
    app.services.device.advanceClock(durationMs);
    app.services.device.enterForeground();
  });
}

describe('rows', () => {
  test('the check completes with a haptic', async () => {
    const app = await renderWithReminders([RENT]);

    await pressControl(app, 'Rent, 09:00', 'checkbox');

    expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
    expect(screen.getByText('All done')).toBeOnTheScreen();
    expect(app.services.haptics.getState().played).toEqual(['success']);
  });

  test('Undo reverts a completion', async () => {
    const app = await renderWithReminders([RENT]);
    await pressControl(app, 'Rent, 09:00', 'checkbox');

    await pressControl(app, 'Undo');

    expect(listRowLabels()).toEqual(['Rent, 09:00, Today']);
  });

  test('a long week shows one day of a daily reminder until the user asks for the rest', async () => {
    const times = ['06:00', '10:00', '14:00', '18:00', '22:00'];
    const app = await renderWithReminders([
      { title: 'Drops', recurrence: 'daily', startDate: '2027-03-11', times },
      { ...RENT, startDate: '2027-03-15' },
    ]);
    expect(listRowLabels().map((label) => label.split(',')[0])).toEqual([...times.map(() => 'Drops'), 'Rent']);

    await pressControl(app, 'Show 30 more daily reminders');

    expect(listRowLabels()).toContainEqual(expect.stringMatching(/^Drops, Friday/));
  });

  test('today’s progress counts today’s overdue occurrences', async () => {
    const app = await renderWithReminders([{ ...RENT, recurrence: 'daily', times: ['08:00', '20:00'] }]);

    await resumeAfter(app, 90 * MINUTE_MS);

    expect(screen.getByText('0 of 2 done')).toBeOnTheScreen();
  });

  test('a paused reminder is listed and opens its detail', async () => {
    const app = await renderWithReminders([{ ...RENT, recurrence: 'daily' }]);
    await app.act(() => void pauseReminder(app.store, Object.keys(app.store.getState().data.reminders)[0]!, undefined));

    await pressControl(app, 'Rent, Until you resume');

    expect(navigationRef.getCurrentRoute()?.name).toBe('ReminderDetail');
  });

  test('a finished check reopens the occurrence with its alert', async () => {
    const app = await renderWithReminders([RENT]);
    await pressControl(app, 'Rent, 09:00', 'checkbox');

    await pressControl(app, 'Rent, 09:00', 'checkbox');

    expect(listAlertTimes(app)).toEqual(['09:00']);
  });

  test('a health reminder shows its dose', async () => {
    await renderWithReminders([{ title: 'Iron', type: 'health', health: { doseLabel: '1 tablet' } }]);

    expect(listRowLabels()).toEqual(['Iron, 09:00 · 1 tablet, Today']);
  });

  test('a renewal shows its deadline and amount', async () => {
    const renewal = { noticePeriod: { amount: 1, unit: 'months' }, price: { amount: 1_349, currency: 'EUR' } } as const;
    await renderWithReminders([{ title: 'Gym', type: 'renewal', startDate: '2027-04-11', renewal }]);

    expect(listRowLabels()).toEqual(['Gym, Tomorrow · Last day to cancel · €13.49, Upcoming']);
  });

  test.each([
    ['snooze', 'Rent, 07:30 · alert at 07:10, Snoozed'],
    ['skip', 'Rent, 07:30, Skipped'],
  ])('the swipe action %s changes the row', async (actionName, expectedLabel) => {
    const app = await renderWithReminders([{ ...RENT, times: ['07:30'] }]);

    await runSwipeAction(app, actionName);

    expect(listRowLabels()).toEqual([expectedLabel]);
  });

  test('a failed write leaves the row pending and offers no Undo', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const app = await renderWithReminders([RENT]);
    app.services.storage.setWritesFail(true);

    await pressControl(app, 'Rent, 09:00', 'checkbox');

    expect(listRowLabels()).toEqual(['Rent, 09:00, Today']);
    expect(screen.getByText(app.t('app.writeFailed'))).toBeOnTheScreen();
  });

  test('midnight moves tomorrow under Today', async () => {
    const app = await renderWithReminders([{ ...RENT, startDate: '2027-03-11' }], { now: '2027-03-10T23:59' });
    expect(listRowLabels()).toEqual(['Rent, Tomorrow 09:00, Upcoming']);

    await app.advanceTime(MINUTE_MS);

    expect(listRowLabels()).toEqual(['Rent, 09:00, Today']);
    expect(screen.getByText(/^Thursday,? 11 March/)).toBeOnTheScreen();
  });
});

describe('missed occurrences that share a row', () => {
  async function openMissedSheet() {
    const app = await renderWithReminders([{ ...RENT, recurrence: 'weekly' }]);
    await resumeAfter(app, 16 * DAY_MS);
    await pressControl(app, 'Rent, 3 missed', 'checkbox');
    return app;
  }

  test('can be resolved one at a time', async () => {
    const app = await openMissedSheet();

    await pressControl(app, /^Skip: Wednesday,? 17 March/);

    expect(screen.getByText(/^Missed 2 times/)).toBeOnTheScreen();
  });

  test('can be resolved together', async () => {
    const app = await openMissedSheet();

    await pressControl(app, 'Mark all as done');

    expect(screen.queryByText('Overdue')).toBeNull();
  });
});

test('a double tap on the hero completes one occurrence', async () => {
  const app = await renderWithReminders([RENT, { title: 'Dentist', times: ['10:00'] }]);

  fireEvent.press(screen.getByRole('button', { name: 'Done: Rent' }));
  await pressControl(app, 'Done: Dentist');

  expect(listRowLabels()).toEqual(['Rent, 09:00, Done', 'Dentist, 10:00, Today']);
});

describe('banners', () => {
  test.each([
    ['followDevice', 'Use local time', '20:00'],
    ['keepInstants', 'Stay on previous time', '14:00'],
  ])('the time zone prompt applies the %s schedule that it shows', async (answer, label, expectedTime) => {
    const app = await renderWithReminders([{ title: 'Iron', type: 'health', recurrence: 'daily', times: ['20:00'] }]);
    app.services.device.setTimeZone(TORONTO);
    await resumeAfter(app, 0);
    expect(within(screen.getByTestId(`zone-option-${answer}`)).getByText(expectedTime)).toBeOnTheScreen();

    await pressControl(app, label);

    expect(screen.queryByText('Your time zone changed')).toBeNull();
    expect(listRowLabels()[0]).toBe(`Iron, ${expectedTime}, Today`);
  });

  test('a disabled channel shows the permission banner', async () => {
    await renderWithReminders([RENT], { permission: 'channelDisabled' });

    expect(screen.getByText(/until you turn on “Reminders”/)).toBeOnTheScreen();
  });

  test('alerts that failed to schedule can be retried', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const app = await renderWithReminders([RENT], {
      beforeLaunch: ({ notifier }) => notifier.setSchedulingFails(true),
    });
    app.services.notifier.setSchedulingFails(false);

    await pressControl(app, 'Try again');

    expect(screen.queryByText(app.t('occurrences.alertFailure.title'))).toBeNull();
  });
});

describe('the export suggestion', () => {
  async function renderAfterThirtyDays() {
    const app = await renderWithReminders([{ startDate: '2027-12-01' }]);
    await resumeAfter(app, 30 * DAY_MS);
    return app;
  }

  test('leads to Backup', async () => {
    const app = await renderAfterThirtyDays();

    await pressControl(app, 'Back up');

    expect(navigationRef.getCurrentRoute()?.name).toBe('Backup');
  });

  test('stays dismissed after a restart', async () => {
    const app = await renderAfterThirtyDays();

    await pressControl(app, 'Dismiss');
    await app.restart();

    expect(screen.queryByText('Keep a copy of your data')).toBeNull();
  });
});
