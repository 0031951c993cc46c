import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { navigationRef } from '../../app/navigation/navigationRef';
import { MINUTE_MS } from '../../domain/time/dates';
import { typeText } from '../support/editorScreens';
import { pressControl, renderWithReminders } from '../support/reminderScreens';
import type { RenderedApp } from '../support/renderApp';

/** Leaves the Editor open, with a typed title, under a displayed alert. */
async function receiveAlertInEditor(): Promise<RenderedApp> {
  const app = await renderWithReminders([{ title: 'Rent', times: ['07:30'] }]);
  await pressControl(app, 'New reminder');
  await typeText(app, 'Title', 'Dentist');
  await app.advanceTime(30 * MINUTE_MS);
  return app;
}

function tapAlert(app: RenderedApp): Promise<void> {
  const { notifier } = app.services;
  return app.act(() => notifier.tapNotification(notifier.getState().displayed[0]!.id, 'open'));
}

test('a tapped alert opens its reminder above a form, which keeps its text', async () => {
  const app = await receiveAlertInEditor();

  await tapAlert(app);
  expect(navigationRef.getCurrentRoute()?.name).toBe('ReminderDetail');

  await pressControl(app, 'Back');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
});

test('a tapped alert dismisses the keyboard of the form under it', async () => {
  const app = await receiveAlertInEditor();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await tapAlert(app);

  expect(dismissKeyboard).toHaveBeenCalled();
});
