import type { ReminderDraft } from '../../domain/records/reminder';
import { createDraft } from '../../domain/reminders/reminderDrafts';
import type { AppDriver } from './openApp';

/** Returns the new reminder's ID. */
export async function addReminder(app: AppDriver, fields: Partial<ReminderDraft>): Promise<string> {
  const { now, timeZone } = await app.evaluate(({ services: { device } }) => ({
    now: device.getNow(),
    timeZone: device.getTimeZone(),
  }));
  const draft = createDraft(fields, now, timeZone);
  const reminderId = await app.evaluate(
    ({ store, actions }, pageDraft) => actions.addReminder(store, pageDraft),
    draft,
  );
  if (reminderId === null) throw new Error(`addReminder refused the fields ${JSON.stringify(fields)}`);
  return reminderId;
}

/** Advances the clock, then brings the app to the foreground. */
export async function resumeAfter(app: AppDriver, durationMs: number): Promise<void> {
  await app.evaluate(({ services: { device } }, pageDurationMs) => {
    device.advanceClock(pageDurationMs);
    device.enterForeground();
  }, durationMs);
  await app.waitUntilSettled();
}

/** `name` is the whole accessible name when it is a string. */
export async function pressButton(app: AppDriver, name: string | RegExp): Promise<void> {
  await app.page.getByRole('button', { name, exact: true }).last().click();
  await app.waitUntilSettled();
}
