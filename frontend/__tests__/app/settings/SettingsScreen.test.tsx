import { fireEvent, screen } from '@testing-library/react-native';

import { deleteAllData, listReminderTitles } from '../../support/backupScreens';
import { pressControl, renderWithReminders } from '../../support/reminderScreens';
import { renderApp, type RenderedApp } from '../../support/renderApp';

async function openSettings(...args: Parameters<typeof renderWithReminders>): Promise<RenderedApp> {
  const app = await renderWithReminders(...args);
  await pressControl(app, 'Settings');
  return app;
}

describe('alerts', () => {
  test('the status shows the time of the last scheduled alert', async () => {
    await openSettings([{ recurrence: 'daily', times: ['08:00', '20:00'] }]);

    expect(screen.getByText('Scheduled until 8 April, 20:00')).toBeOnTheScreen();
  });

  test('the test alert is delivered', async () => {
    const app = await openSettings([]);

    await pressControl(app, 'Send a test alert');
    await app.advanceTime(5_000);

    expect(app.services.notifier.getState().displayed).toMatchObject([{ title: 'Test alert' }]);
  });

  test('a test alert that the system refuses is reported', async () => {
    const app = await openSettings([]);
    app.services.notifier.setSchedulingFails(true);

    await pressControl(app, 'Send a test alert');

    expect(screen.getByText(/^Your phone refused the test alert/)).toBeOnTheScreen();
  });

  test('granting the permission from the banner shows the schedule', async () => {
    const app = await openSettings([{}], { permission: 'undetermined' });

    await pressControl(app, 'Allow notifications');

    expect(screen.getByText('Scheduled until 10 March, 09:00')).toBeOnTheScreen();
  });

  test('the health switch changes the title of a pending alert', async () => {
    const app = await openSettings([{ type: 'health', title: 'Insulin' }]);
    expect(app.services.notifier.getState().pending[0]?.title).toBe('Health reminder');

    await app.act(() =>
      fireEvent(screen.getByRole('switch', { name: 'Health details in alerts' }), 'valueChange', true),
    );

    expect(app.services.notifier.getState().pending[0]?.title).toBe('Insulin');
  });

  test('the default snooze is stored', async () => {
    const app = await openSettings([]);

    await pressControl(app, /^Default snooze/);
    await pressControl(app, /^30/, 'radio');

    expect(app.store.getState().data.settings.snoozeMin).toBe(30);
  });
});

test('a new language applies to the screen and to the alert actions', async () => {
  const app = await openSettings([]);

  await pressControl(app, /^Language/);
  await pressControl(app, 'Español', 'radio');

  expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  expect(app.services.notifier.getState().labels?.snoozeAction).toBe('Posponer');
});

describe('appearance', () => {
  test('a locked theme opens a preview and is stored only after a purchase', async () => {
    const app = await renderApp({ themeId: 'green-dark' });
    await app.navigate('Appearance');
    await pressControl(app, 'Peach, requires Premium', 'radio');
    expect(screen.getByLabelText('Preview: Peach, Dark')).toBeOnTheScreen();
    await pressControl(app, 'Unlock with Premium');
    expect(app.store.getState().data.settings.themeId).toBe('green-dark');

    await pressControl(app, /^Buy for/);

    expect(app.store.getState().data.settings.themeId).toBe('peach-dark');
  });

  test('after a lapse the fallback is selected, and a mode change keeps the stored family', async () => {
    const app = await renderApp({ themeId: 'lavender-light', premium: 'expired' });
    await app.navigate('Appearance');

    await pressControl(app, 'Dark', 'radio');

    expect(screen.getByText('Lavender needs Premium')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Pink' })).toBeChecked();
    expect(app.store.getState().data.settings.themeId).toBe('lavender-dark');
  });
});

describe('deleting all data', () => {
  test('the button is disabled until the acknowledgement is checked, also on a second opening', async () => {
    const app = await openSettings([]);
    await pressControl(app, 'Delete all data');
    await pressControl(app, /^I understand/, 'checkbox');
    await pressControl(app, 'Cancel');

    await pressControl(app, 'Delete all data');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('it removes the records, signs out and keeps the subscription', async () => {
    const app = await renderWithReminders([{}], { premium: true, signedIn: true });
    expect(await app.services.tokenStore.readSession()).not.toBeNull();

    await deleteAllData(app);

    const { accountEmail, entitlement } = app.store.getState().local;
    expect(screen.getByText('Welcome to Aviso')).toBeOnTheScreen();
    expect(listReminderTitles(app)).toEqual([]);
    expect(accountEmail).toBeUndefined();
    expect(await app.services.tokenStore.readSession()).toBeNull();
    expect(entitlement?.premium).toBe(true);
  });
});
