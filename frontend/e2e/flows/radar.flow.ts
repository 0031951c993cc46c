import assert from 'node:assert/strict';

import { MINUTE_MS } from '../../domain/time/dates';
import type { AppDriver } from '../support/openApp';
import { pressButton } from '../support/pressSteps';
import { addReminder, resumeAfter, swipeFirstRow } from '../support/reminderSteps';
import { testFlow } from '../support/testFlow';

function waitForRow({ page }: AppDriver, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).waitFor();
}

async function tapAlert(app: AppDriver, expectedTitle: string, type: 'done' | 'snooze'): Promise<void> {
  const displayed = await app.evaluate(({ services }) => services.notifier.getState().displayed);
  assert.deepEqual(
    displayed.map(({ title }) => title),
    [expectedTitle],
  );
  await app.evaluate(({ services }, tap) => services.notifier.tapNotification(tap.id, tap.type), {
    id: displayed[0]!.id,
    type,
  });
}

testFlow(
  'a new user creates a reminder, handles its alerts and finds it after a restart',
  { onboarded: false },
  async (app) => {
    await pressButton(app, 'Continue');
    await pressButton(app, 'Continue');
    await pressButton(app, 'Allow notifications');

    await pressButton(app, 'Create a reminder');
    await app.page.getByRole('textbox', { name: 'Title' }).fill('Call the plumber');
    await pressButton(app, 'Save');
    await waitForRow(app, 'Call the plumber, 13:00, Today');

    await resumeAfter(app, 55 * MINUTE_MS);
    await tapAlert(app, 'Call the plumber', 'snooze');
    await app.restart();
    await waitForRow(app, 'Call the plumber, 13:00 · alert at 13:10, Snoozed');

    await resumeAfter(app, 10 * MINUTE_MS);
    await tapAlert(app, 'Call the plumber', 'done');
    await waitForRow(app, 'Call the plumber, 13:00, Done');

    await app.restart();
    await waitForRow(app, 'Call the plumber, 13:00, Done');
    assert.deepEqual(await app.evaluate(({ services }) => services.notifier.listScheduledIds()), []);
  },
);

testFlow('a swipe skips an occurrence, and Undo brings it back', {}, async (app) => {
  await addReminder(app, { title: 'Yoga', times: ['18:00'] });

  await swipeFirstRow(app);
  await pressButton(app, 'Skip');
  await waitForRow(app, 'Yoga, 18:00, Skipped');

  await pressButton(app, 'Undo');
  await waitForRow(app, 'Yoga, 18:00, Today');
});
