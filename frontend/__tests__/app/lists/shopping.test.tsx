import { act, fireEvent, screen } from '@testing-library/react-native';

import { ItemLabel } from '../../../components/checklist/ItemLabel';
import { MAX_CHECKLIST_ITEM_COUNT } from '../../../constants/limits';
import { saveList } from '../../../store/listActions';
import { buildItems, buildShoppingList } from '../../support/listBuilders';
import { pressControl } from '../../support/reminderScreens';
import { renderApp, type RenderedApp } from '../../support/renderApp';

jest.mock('../../../components/checklist/ItemLabel', () => {
  const actual = jest.requireActual('../../../components/checklist/ItemLabel');
  return { ...actual, ItemLabel: jest.fn(actual.ItemLabel) };
});

const MAX_MOUNTED_ROW_COUNT = 40;

let app: RenderedApp;

async function openList(items = buildItems(1, 'Milk', 'Eggs', 'Bread'), premium: true | 'expired' = true) {
  const list = buildShoppingList({ items });
  app = await renderApp({
    premium,
    locale: { regionCode: 'US' },
    seed: (store) => saveList(store, 'shoppingLists', list),
  });
  await app.navigate('ShoppingLists');
  await pressControl(app, /^Groceries/);
}

function buildNumberedItems(itemCount: number) {
  return buildItems(0, ...Array.from({ length: itemCount }, (_, index) => `Item ${index}`));
}

function getLists() {
  return app.store.getState().data.shoppingLists;
}

function describeItems() {
  return getLists()[0]?.items.map(({ text, done }) => (done ? `[x] ${text}` : text));
}

function typeText(label: string, text: string) {
  return app.act(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

function runAccessibilityAction(role: string, name: string, actionName: string) {
  return app.act(() =>
    fireEvent(screen.getByRole(role, { name }), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

afterEach(() => jest.restoreAllMocks());

describe('a new list', () => {
  beforeEach(async () => {
    app = await renderApp({ premium: true });
    await app.navigate('ShoppingLists');
    await pressControl(app, 'New list');
  });

  test('a blank name is refused at its field', async () => {
    await typeText('Name', '  ');

    await pressControl(app, 'Create');

    expect(screen.getByText('Type at least one character.')).toBeOnTheScreen();
    expect(getLists()).toEqual([]);
  });

  test('a second Return while the sheet closes creates no second list', async () => {
    await typeText('Name', 'Market');
    const input = screen.getByLabelText('Name');
    // `app.act` would run the timer that unmounts the sheet.
    await act(async () => fireEvent(input, 'submitEditing'));

    await app.act(() => input.props.onSubmitEditing());

    expect(getLists()).toHaveLength(1);
  });

  test('closing the sheet with a typed name asks first', async () => {
    await typeText('Name', 'Market');

    await pressControl(app, 'Close panel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('adding', () => {
  test('the return key adds the item, empties the field and keeps the keyboard', async () => {
    await openList([]);
    await typeText('Add an item', 'Tea');

    await app.act(() => fireEvent(screen.getByLabelText('Add an item'), 'submitEditing'));

    expect(describeItems()).toEqual(['Tea']);
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Add an item')).toHaveProp('submitBehavior', 'submit');
  });

  test('a pasted line that is too long stays in the field with a message', async () => {
    await openList([]);

    await typeText('Add an item', `1. Tea\n${'a'.repeat(201)}\n3. Rice`);

    expect(describeItems()).toEqual(['Tea', 'Rice']);
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('a'.repeat(201));
    expect(screen.getByText('This line is over 200 characters. Shorten it to add it.')).toBeOnTheScreen();
  });

  test('the lines beyond the item limit stay in the field with a message', async () => {
    await openList(buildNumberedItems(MAX_CHECKLIST_ITEM_COUNT - 1));

    await typeText('Add an item', 'Tea\nRice\nSalt');

    expect(describeItems()?.at(-1)).toBe('Tea');
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('Rice\nSalt');
    expect(screen.getByText(/^A list holds up to 1,000 items/)).toBeOnTheScreen();
  });

  test('a failed write keeps the text', async () => {
    await openList([]);
    jest.spyOn(console, 'warn').mockImplementation();
    app.services.storage.setWritesFail(true);

    await typeText('Add an item', 'Tea\nRice');

    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('Tea\nRice');
  });

  test('leaving with unsent text asks first', async () => {
    await openList([]);
    await typeText('Add an item', 'Tea');

    await pressControl(app, 'Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a list', () => {
  beforeEach(() => openList());

  test('checking an item plays a haptic', async () => {
    await pressControl(app, 'Eggs', 'checkbox');

    expect(describeItems()).toEqual(['[x] Milk', '[x] Eggs', 'Bread']);
    expect(app.services.haptics.getState().played).toEqual(['selection']);
  });

  test('undoing Reset keeps an item checked in between', async () => {
    await pressControl(app, 'Reset');
    expect(describeItems()).toEqual(['Milk', 'Eggs', 'Bread']);
    await pressControl(app, 'Bread', 'checkbox');

    await pressControl(app, 'Undo');

    expect(describeItems()).toEqual(['[x] Milk', 'Eggs', '[x] Bread']);
  });

  test('Undo puts a removed item back at its index', async () => {
    await runAccessibilityAction('checkbox', 'Eggs', 'remove');
    expect(describeItems()).toEqual(['[x] Milk', 'Bread']);

    await pressControl(app, 'Undo');

    expect(describeItems()).toEqual(['[x] Milk', 'Eggs', 'Bread']);
  });

  test('an item can be reworded', async () => {
    await runAccessibilityAction('checkbox', 'Eggs', 'edit');
    await typeText('Text', '6 eggs');

    await pressControl(app, 'Save');

    expect(describeItems()).toEqual(['[x] Milk', '6 eggs', 'Bread']);
  });

  test('a screen reader moves an item twice in a row', async () => {
    await pressControl(app, 'Edit');

    await runAccessibilityAction('button', 'Bread', 'moveUp');
    await runAccessibilityAction('button', 'Bread', 'moveUp');

    expect(describeItems()).toEqual(['Bread', '[x] Milk', 'Eggs']);
  });

  test('renaming keeps the items', async () => {
    const [list] = getLists();
    await pressControl(app, 'More options');
    await pressControl(app, 'Rename');
    await typeText('Name', ' Market ');

    await pressControl(app, 'Save');

    expect(getLists()).toEqual([{ ...list, name: 'Market' }]);
  });

  test('Undo brings a deleted list back', async () => {
    const expected = getLists();
    await pressControl(app, 'More options');
    await pressControl(app, 'Delete');
    expect(screen.getByText('One list, every week')).toBeOnTheScreen();

    await pressControl(app, 'Undo');

    expect(getLists()).toEqual(expected);
  });
});

describe('after a lapse', () => {
  beforeEach(() => openList(undefined, 'expired'));

  test('nothing can be added, edited or renamed', async () => {
    await pressControl(app, 'More options');

    expect(screen.queryByLabelText('Add an item')).toBeNull();
    expect(screen.queryByRole('button', { name: /^(Edit|Rename)$/ })).toBeNull();
  });

  test('an item can be checked', async () => {
    await pressControl(app, 'Bread', 'checkbox');

    expect(describeItems()).toEqual(['[x] Milk', 'Eggs', '[x] Bread']);
  });

  test('the list can be shared', async () => {
    await pressControl(app, 'Share');

    expect(app.services.files.getState().sharedTexts).toEqual(['Groceries\n\n☑ Milk\n☐ Eggs\n☐ Bread']);
  });
});

describe('a list of 500 items', () => {
  beforeEach(() => openList(buildNumberedItems(500)));

  test('mounts a bounded number of rows', () => {
    expect(screen.getAllByRole('checkbox').length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  });

  test('checking an item renders no other row', async () => {
    jest.mocked(ItemLabel).mockClear();

    await pressControl(app, 'Item 3', 'checkbox');

    expect(jest.mocked(ItemLabel).mock.calls.map(([{ item }]) => item.text)).toEqual(['Item 3']);
  });
});
