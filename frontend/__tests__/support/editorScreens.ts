import { fireEvent, screen } from '@testing-library/react-native';

import type { Reminder } from '../../domain/records/reminder';
import { pressControl } from './reminderScreens';
import type { RenderedApp } from './renderApp';

export function typeText(app: RenderedApp, label: string, text: string): Promise<void> {
  return app.act(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function listReminders({ store }: RenderedApp): Reminder[] {
  return Object.values(store.getState().data.reminders);
}

/** Chooses `option`, such as `Daily`, in the Editor's Repeats sheet, and closes the sheet. */
export async function chooseRecurrence(app: RenderedApp, option: string): Promise<void> {
  await pressControl(app, /^Repeats/);
  await pressControl(app, option, 'radio');
  await pressControl(app, 'Done');
}

/** Opens Quick add from Radar and types `phrase`. */
export async function typePhrase(app: RenderedApp, phrase: string): Promise<void> {
  await pressControl(app, /^Quick add/);
  await typeText(app, 'What and when', phrase);
}
