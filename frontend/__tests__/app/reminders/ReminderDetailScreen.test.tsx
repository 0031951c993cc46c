import { screen, within } from '@testing-library/react-native';

import { navigationRef } from '../../../app/navigation/navigationRef';
import type { ReminderDraft } from '../../../domain/records/reminder';
import { HOUR_MS } from '../../../domain/time/dates';
import { deleteReminders } from '../../../store/deletionActions';
import { pauseReminder } from '../../../store/reminderActions';
import { buildChecklist, TORONTO } from '../../support/builders';
import { listAlertTimes, pressControl, renderWithReminders } from '../../support/reminderScreens';
import type { RenderAppOptions, RenderedApp } from '../../support/renderApp';

const DAILY = {
  title: 'Iron',
  recurrence: 'daily',
  times: ['07:30'],
  endDate: '2027-03-11',
} satisfies Partial<ReminderDraft>;

async function renderDetail(fields: Partial<ReminderDraft>, options?: RenderAppOptions) {
  const app = await renderWithReminders([fields], options);
  const reminderId = Object.keys(app.store.getState().data.reminders)[0]!;
  await app.navigate('ReminderDetail', { reminderId });
  return { app, reminderId };
}

async function chooseMenuAction(app: RenderedApp, name: string) {
  await pressControl(app, 'More options');
  await pressControl(app, name);
}

const getHero = () => within(screen.getByTestId('detail-hero'));

test('each occurrence has its own check marks', async () => {
  const { app } = await renderDetail({ ...DAILY, checklist: buildChecklist('Water') });
  await pressControl(app, 'Water', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Water' })).toBeChecked();

  await pressControl(app, 'Then, Tomorrow 07:30');

  expect(screen.getByRole('checkbox', { name: 'Water' })).not.toBeChecked();
});

test('the occurrence at the time of the next alert is not labelled as following it', async () => {
  const { app } = await renderDetail(DAILY);

  await app.advanceTime(HOUR_MS);

  expect(screen.getByRole('button', { name: 'Due, Tomorrow 07:30' })).toBeOnTheScreen();
});

test('a checklist of 1,000 items mounts a bounded number of rows', async () => {
  const texts = Array.from({ length: 1_000 }, (_, index) => `Page ${index}`);
  const { app } = await renderDetail({ checklist: buildChecklist(...texts) });

  await pressControl(app, /^Show all/);

  expect(screen.getByText('Page 15')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Page/).length).toBeLessThan(60);
});

test('a completed occurrence stays in the hero and can be corrected', async () => {
  const { app } = await renderDetail(DAILY);
  await pressControl(app, 'Done: Iron');

  await pressControl(app, 'Today 07:30, Done');
  await pressControl(app, 'Skipped', 'radio');

  expect(getHero().getByText('Skipped')).toBeOnTheScreen();
});

test('snoozes for the chosen duration', async () => {
  const { app } = await renderDetail(DAILY);

  await pressControl(app, 'Snooze: Iron');
  await pressControl(app, /^1\sh,/);

  expect(getHero().getByText('Snoozed · alert at 08:00')).toBeOnTheScreen();
  expect(listAlertTimes(app)).toContain('08:00');
});

describe('moving an occurrence', () => {
  test('leaves the rest of the series unchanged', async () => {
    const { app } = await renderDetail(DAILY);
    await chooseMenuAction(app, 'Move this one');
    await pressControl(app, 'Time, 07:30');
    await pressControl(app, '18:00', 'radio');

    await pressControl(app, 'Move');

    expect(getHero().getByText('Today 18:00')).toBeOnTheScreen();
    expect(listAlertTimes(app)).toEqual(['18:00', '2027-03-11 07:30']);
  });

  test('refuses a time that has passed', async () => {
    const { app } = await renderDetail({ times: ['06:00'] });
    await chooseMenuAction(app, 'Move this one');

    await pressControl(app, 'Move');

    expect(screen.getByText('That time has passed. Choose a later one.')).toBeOnTheScreen();
  });
});

test('a pause cancels the alerts until the series is resumed', async () => {
  const { app } = await renderDetail(DAILY);

  await chooseMenuAction(app, 'Pause');
  await pressControl(app, 'Until I resume it');
  expect(listAlertTimes(app)).toEqual([]);

  await pressControl(app, 'Resume');
  expect(listAlertTimes(app)).toEqual(['07:30', '2027-03-11 07:30']);
});

test('ending a series keeps its history', async () => {
  const { app } = await renderDetail(DAILY);
  await pressControl(app, 'Done: Iron');

  await chooseMenuAction(app, 'End series');
  await pressControl(app, 'End series');

  expect(getHero().getByText('Series ended')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Today 07:30, Done' })).toBeOnTheScreen();
  expect(listAlertTimes(app)).toEqual([]);
});

test('a health reminder without details still disclaims medical advice', async () => {
  await renderDetail({ ...DAILY, type: 'health' });

  expect(screen.getByText(/^Aviso gives no medical advice/)).toBeOnTheScreen();
});

test('Duplicate opens the Editor and saves nothing', async () => {
  const { app, reminderId } = await renderDetail(DAILY);

  await chooseMenuAction(app, 'Duplicate');

  expect(screen.getByDisplayValue('Iron')).toBeOnTheScreen();
  expect(Object.keys(app.store.getState().data.reminders)).toEqual([reminderId]);
});

test('editing a renewal after a lapse opens the Paywall', async () => {
  const { app } = await renderDetail({ type: 'renewal' }, { premium: 'expired' });

  await pressControl(app, 'Edit');

  expect(navigationRef.getCurrentRoute()?.name).toBe('Paywall');
});

test('says so when the reminder is deleted while open', async () => {
  const { app, reminderId } = await renderDetail(DAILY);

  await app.act(() => deleteReminders(app.store, [reminderId]));

  expect(screen.getByText('This reminder was deleted')).toBeOnTheScreen();
});

test('a health reminder that is resumed in another time zone asks which schedule to follow', async () => {
  const { app, reminderId } = await renderDetail({ ...DAILY, type: 'health' });
  await app.act(() => {
    pauseReminder(app.store, reminderId, undefined);
    app.services.device.setTimeZone(TORONTO);
    app.services.device.enterForeground();
  });

  await pressControl(app, 'Resume');

  expect(within(screen.getByTestId('detail-screen')).getByText('Your time zone changed')).toBeOnTheScreen();
});
