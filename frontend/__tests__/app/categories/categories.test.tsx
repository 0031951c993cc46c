import { fireEvent, screen } from '@testing-library/react-native';

import { addReminder } from '../../../store/reminderActions';
import { buildDraft } from '../../support/builders';
import { typeText } from '../../support/editorScreens';
import { pressControl } from '../../support/reminderScreens';
import { renderApp } from '../../support/renderApp';

/** "Bills" holds one reminder, which is overdue. */
async function openCategories() {
  const app = await renderApp({
    seed: (store) => {
      const categoryId = store.getState().data.categories.find(({ name }) => name === 'Bills')!.id;
      addReminder(store, buildDraft({ title: 'Rent', categoryId }));
    },
  });
  await pressControl(app, /^Categories$/);
  return app;
}

test('a new category gets its name, colour and icon', async () => {
  const app = await openCategories();

  await pressControl(app, 'New category');
  await typeText(app, 'Name', 'Pets');
  await pressControl(app, 'Green', 'radio');
  await pressControl(app, 'Paw', 'radio');
  await pressControl(app, 'Save');

  expect(screen.getByRole('button', { name: 'Pets, 0, No reminders' })).toBeOnTheScreen();
  expect(app.store.getState().data.categories.at(-1)).toMatchObject({ color: 'green', icon: 'paw' });
});

test('a duplicate name is refused beside the field', async () => {
  const app = await openCategories();

  await pressControl(app, 'New category');
  await typeText(app, 'Name', ' bills');
  await pressControl(app, 'Save');

  expect(screen.getByText('A category already has this name.')).toBeOnTheScreen();
});

test('a failed write keeps the form open with its text', async () => {
  const app = await openCategories();
  await pressControl(app, 'New category');
  await typeText(app, 'Name', 'Pets');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  app.services.storage.setWritesFail(true);

  await pressControl(app, 'Save');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pets');
});

test('closing the form with a typed name asks first', async () => {
  const app = await openCategories();
  await pressControl(app, 'New category');
  await typeText(app, 'Name', 'Pets');

  await pressControl(app, 'Close panel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a category can be renamed to its own name in another letter case', async () => {
  const app = await openCategories();

  await app.act(() => fireEvent(screen.getByRole('button', { name: /^Bills/ }), 'longPress'));
  await pressControl(app, 'Edit category');
  await typeText(app, 'Name', 'BILLS');
  await pressControl(app, 'Save');

  expect(screen.getByRole('button', { name: 'BILLS, 1, 1 overdue' })).toBeOnTheScreen();
});

test('deleting a category moves its reminders to Uncategorised', async () => {
  const app = await openCategories();
  await pressControl(app, /^Bills/);

  await pressControl(app, 'More options');
  await pressControl(app, 'Delete category');
  await pressControl(app, 'Delete');
  expect(screen.queryByRole('button', { name: /^Bills/ })).toBeNull();

  await pressControl(app, /^Uncategorised, 1/);
  expect(screen.getByTestId('reminder-row')).toHaveAccessibleName('Rent, Today 09:00, Overdue');
});
