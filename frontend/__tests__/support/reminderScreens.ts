import { fireEvent, screen } from '@testing-library/react-native';

import type { ReminderDraft } from '../../domain/records/reminder';
import { addReminder } from '../../store/reminderActions';
import { buildDraft, formatInstant } from './builders';
import { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';

/** Renders the app at 07:00 on `TODAY` with one reminder for each element of `reminders`. See `buildDraft`. */
export function renderWithReminders(
  reminders: Partial<ReminderDraft>[],
  options?: RenderAppOptions,
): Promise<RenderedApp> {
  return renderApp({
    now: '2027-03-10T07:00',
    seed: (store) => reminders.forEach((fields) => addReminder(store, buildDraft(fields))),
    ...options,
  });
}

export function pressControl(app: RenderedApp, name: string | RegExp, role = 'button'): Promise<void> {
  return app.act(() => fireEvent.press(screen.getByRole(role, { name })));
}

/** Lists the accessible names of the mounted occurrence rows, such as `Rent, 09:00, Today`. */
export function listRowLabels(): string[] {
  return screen.queryAllByTestId('occurrence-row').map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

/** Lists the times of the pending notifications that belong to an occurrence, soonest first. */
export function listAlertTimes({ services }: RenderedApp): string[] {
  const alerts = services.notifier.getState().pending.filter(({ occurrenceId }) => occurrenceId);
  return alerts.map(({ fireAt }) => formatInstant(fireAt));
}
