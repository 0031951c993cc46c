import type { AppDriver } from './openApp';

export async function openTab(app: AppDriver, tab: 'calendar' | 'categories'): Promise<void> {
  await app.page.getByRole('tab', { name: app.t(`app.tabs.${tab}`) }).click();
  await app.waitUntilSettled();
}

/** `name` is a part of the accessible name. */
export async function chooseOption(
  app: AppDriver,
  name: string | RegExp,
  role: 'radio' | 'checkbox' = 'radio',
): Promise<void> {
  await app.page.getByRole(role, { name }).last().click();
  await app.waitUntilSettled();
}

export async function searchFor(app: AppDriver, query: string): Promise<void> {
  await app.navigate('Search');
  await app.page.getByRole('searchbox').fill(query);
  await app.waitUntilSettled();
}
