import type { AppDriver } from './openApp';

/** Presses the last match, which is in the topmost sheet when one is open. A string `name` must match exactly. */
export async function pressButton(app: AppDriver, name: string | RegExp): Promise<void> {
  await app.page.getByRole('button', { name, exact: true }).last().click();
  await app.waitUntilSettled();
}

/** Presses the button whose accessible name starts with `label`; a row's name continues with its value and hint. */
export function pressRow(app: AppDriver, label: string): Promise<void> {
  return pressButton(app, new RegExp(`^${label}`));
}
