import { openTab } from '../support/browseSteps';
import type { AppDriver } from '../support/openApp';
import { pressButton } from '../support/pressSteps';
import { addReminder } from '../support/reminderSteps';
import type { Scene } from '../support/Scene';

function createScene(name: string, steps?: (app: AppDriver) => Promise<unknown>, sampleData = true): Scene {
  return {
    name,
    options: { sampleData },
    async steps(app) {
      await openTab(app, 'categories');
      await steps?.(app);
    },
  };
}

/** Returns the ID of the second default category, which holds the bills. */
async function openBills(app: AppDriver): Promise<string> {
  const categoryId = await app.evaluate(({ store }) => store.getState().data.categories[1]!.id);
  await app.navigate('Category', { categoryId });
  return categoryId;
}

async function chooseMenuAction(app: AppDriver, label: string): Promise<void> {
  await openBills(app);
  await pressButton(app, app.t('common.actions.more'));
  await pressButton(app, label);
}

export const scenes: Scene[] = [
  createScene('tiles'),
  createScene(
    'long-name',
    async (app) => {
      await addReminder(app, { title: 'Garage' });
      await app.evaluate(({ store, actions }) =>
        actions.saveCategory(store, { name: 'Copropriété et résidence secondaire 2027', color: 'green', icon: 'bank' }),
      );
    },
    false,
  ),
  createScene(
    'empty',
    (app) =>
      app.evaluate(({ store, actions }) =>
        store.getState().data.categories.forEach(({ id }) => actions.deleteCategory(store, id)),
      ),
    false,
  ),
  createScene('reminders', async (app) => {
    const categoryId = await openBills(app);
    const ids = {
      paused: await addReminder(app, { title: 'Netflix', categoryId, recurrence: 'monthly' }),
      ended: await addReminder(app, { title: 'Club', categoryId, recurrence: 'weekly' }),
    };
    await app.evaluate(({ store, actions }, { paused, ended }) => {
      actions.pauseReminder(store, paused, '2027-06-01');
      actions.endReminder(store, ended);
    }, ids);
  }),
  createScene(
    'uncategorized',
    async (app) => {
      await addReminder(app, { title: 'Garage' });
      await app.navigate('Category', {});
    },
    false,
  ),
  createScene('no-reminders', openBills, false),
  createScene('form-error', async (app) => {
    await pressButton(app, app.t('categories.create'));
    await pressButton(app, app.t('common.actions.save'));
  }),
  createScene('form-edit', (app) => chooseMenuAction(app, app.t('categories.edit'))),
  createScene('menu', async (app) => {
    await openBills(app);
    await pressButton(app, app.t('common.actions.more'));
  }),
  createScene('move', (app) => chooseMenuAction(app, app.t('categories.move.action'))),
  createScene('deletion', (app) => chooseMenuAction(app, app.t('categories.deletion.action'))),
];
