import assert from 'node:assert/strict';

import { dragFirstHandle } from '../support/listSteps';
import type { AppDriver } from '../support/openApp';
import { pressButton, pressRow } from '../support/pressSteps';
import { testFlow } from '../support/testFlow';

async function createList(app: AppDriver, pastedText: string) {
  await app.navigate('ShoppingLists');
  await pressButton(app, 'New list');
  await app.page.getByRole('textbox', { name: 'Name' }).fill('Market');
  await pressButton(app, 'Create');
  await app.page.getByRole('textbox', { name: 'Add an item' }).fill(pastedText);
  await app.waitUntilSettled();
}

function describeItems(app: AppDriver) {
  return app.evaluate(({ store }) =>
    store.getState().data.shoppingLists[0]!.items.map(({ text, done }) => (done ? `[x] ${text}` : text)),
  );
}

testFlow(
  'a shopping list is pasted, typed, reordered and checked, and survives a restart',
  { premium: true },
  async (app) => {
    await createList(app, '• Milk\n• Eggs');
    await app.page.keyboard.type('Bread\nTea\n', { delay: 20 });
    await pressButton(app, 'Edit');
    await dragFirstHandle(app, (startY) => startY + 115);
    await app.page.mouse.up();
    await pressButton(app, 'Finish');
    await app.page.getByRole('checkbox', { name: 'Tea' }).click();

    await app.restart();

    assert.deepEqual(await describeItems(app), ['Eggs', 'Bread', 'Milk', '[x] Tea']);
  },
);

testFlow('holding a dragged item at the edge scrolls it to the end of a long list', { premium: true }, async (app) => {
  await createList(app, Array.from({ length: 24 }, (_, index) => `Item ${index}`).join('\n'));
  await app.restart();
  await app.navigate('ShoppingLists');
  await pressRow(app, 'Market');
  await pressButton(app, 'Edit');

  await dragFirstHandle(app, (startY) => startY + 420);
  await app.page.waitForFunction(() => {
    const scrollers = Array.from(document.querySelectorAll('div')).filter((element) => element.scrollTop > 0);
    return scrollers.some(({ scrollTop, clientHeight, scrollHeight }) => scrollHeight - scrollTop - clientHeight < 30);
  });
  await app.waitUntilSettled();
  await app.page.mouse.up();
  await app.waitUntilSettled();

  assert.equal((await describeItems(app)).indexOf('Item 0'), 23);
});
