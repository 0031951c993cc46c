import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '../../support/reminderScreens';
import { renderApp, type RenderedApp } from '../../support/renderApp';

let app: RenderedApp;

function typeItems(text: string) {
  return app.act(() => fireEvent.changeText(screen.getByLabelText('Add an item'), text));
}

async function saveChecklist() {
  await pressControl(app, 'Done');
  await pressControl(app, 'Save');
  return Object.values(app.store.getState().data.reminders)[0]?.checklist;
}

beforeEach(async () => {
  app = await renderApp();
  await app.navigate('Editor', { draft: { title: 'Eye drops' } });
  await pressControl(app, /^Checklist/);
});

test('Done adds the text that is still in the field', async () => {
  await typeItems('Wash hands');

  expect(await saveChecklist()).toMatchObject([{ text: 'Wash hands' }]);
});

test('a pasted check mark leaves the template unchecked', async () => {
  await typeItems('☑ Wash hands\n☐ Two drops');

  expect(await saveChecklist()).toMatchObject([{ done: false }, { done: false }]);
});

test('undoing a removal keeps an item added in between', async () => {
  await typeItems('Wash hands\n');
  await pressControl(app, 'Remove Wash hands');
  await typeItems('Two drops\n');

  await pressControl(app, 'Undo');

  expect(await saveChecklist()).toMatchObject([{ text: 'Wash hands' }, { text: 'Two drops' }]);
});
