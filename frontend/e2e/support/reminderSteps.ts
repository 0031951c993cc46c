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

export async function swipeFirstRow(app: AppDriver): Promise<void> {
  const row = app.page.getByTestId('occurrence-row').first();
  await row.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await row.boundingBox())!;
  await app.page.mouse.move(x + width - 10, y + height / 2);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 10, y + height / 2, { steps: 8 });
  await app.page.mouse.up();
  await app.waitUntilSettled();
}
