import { screen } from '@testing-library/react-native';

import { addReminder } from '../../../store/reminderActions';
import { buildDraft } from '../../support/builders';
import { pressControl } from '../../support/reminderScreens';
import { renderApp, type RenderedApp } from '../../support/renderApp';

/** "Rent" and "Gas" are in "Bills", and "Garage" is uncategorised. */
async function openCategory(name: string | undefined) {
  const app = await renderApp();
  const findCategoryId = (categoryName: string | undefined) =>
    app.store.getState().data.categories.find((category) => category.name === categoryName)?.id;
  await app.act(() => {
    addReminder(app.store, buildDraft({ title: 'Rent', categoryId: findCategoryId('Bills') }));
    addReminder(app.store, buildDraft({ title: 'Gas', categoryId: findCategoryId('Bills') }));
    addReminder(app.store, buildDraft({ title: 'Garage' }));
  });
  await app.navigate('Category', { categoryId: findCategoryId(name) });
  return app;
}

function listCategoryNames(app: RenderedApp) {
  const { reminders, categories } = app.store.getState().data;
  return Object.values(reminders).map(({ categoryId }) => categories.find(({ id }) => id === categoryId)?.name);
}

async function moveBillsToHome() {
  const app = await openCategory('Bills');
  await pressControl(app, 'More options');
  await pressControl(app, 'Move all reminders');
  await pressControl(app, 'Home');
  return app;
}

test('the reminders of a category move to the chosen one', async () => {
  const app = await moveBillsToHome();

  expect(listCategoryNames(app)).toEqual(['Home', 'Home', undefined]);
  expect(screen.getByText('2 reminders moved to “Home”')).toBeOnTheScreen();
});

test('Undo moves them back', async () => {
  const app = await moveBillsToHome();

  await pressControl(app, 'Undo');

  expect(listCategoryNames(app)).toEqual(['Bills', 'Bills', undefined]);
});

test('uncategorised reminders move to the chosen category', async () => {
  const app = await openCategory(undefined);

  await pressControl(app, 'Move all reminders');
  await pressControl(app, 'Home');

  expect(listCategoryNames(app)).toEqual(['Bills', 'Bills', 'Home']);
});

test('an empty category has nothing to move', async () => {
  const app = await openCategory('Home');

  await pressControl(app, 'More options');

  expect(screen.getByRole('button', { name: 'Move all reminders' })).toBeDisabled();
});
