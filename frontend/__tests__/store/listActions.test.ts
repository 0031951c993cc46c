import { MAX_CHECKLIST_ITEM_COUNT } from '../../constants/limits';
import { toggleItem } from '../../domain/checklist/checklistRules';
import { deleteReminders } from '../../store/deletionActions';
import { addTripItem, deleteList, saveList, updateListItems } from '../../store/listActions';
import { createTestId } from '../support/builders';
import { launchTestStore, type TestStore } from '../support/launchTestStore';
import { buildItems, buildProcedure, buildShoppingList, buildTripRecord } from '../support/listBuilders';

let app: TestStore;

function getData() {
  return app.store.getState().data;
}

function saveLinkedProcedure(reminderId: string) {
  const items = buildItems(0, 'Photos').map((item) => ({ ...item, reminderId }));
  saveList(app.store, 'procedures', buildProcedure({ items }));
}

beforeEach(async () => {
  app = await launchTestStore({ now: '07:00' });
});

test('a check mark survives a restart', async () => {
  const list = buildShoppingList({ items: buildItems(0, 'Milk') });
  saveList(app.store, 'shoppingLists', list);
  updateListItems(app.store, 'shoppingLists', list.id, (items) => toggleItem(items, list.items[0]!.id));

  await app.restart();

  expect(getData().shoppingLists).toMatchObject([{ items: [{ text: 'Milk', done: true }] }]);
});

test('an item that an edit makes invalid is not stored', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const list = buildShoppingList({ items: buildItems(0, 'Milk', 'Eggs') });
  saveList(app.store, 'shoppingLists', list);

  updateListItems(app.store, 'shoppingLists', list.id, ([milk, eggs]) => [milk!, { ...eggs!, text: '' }]);

  expect(getData().shoppingLists).toEqual([list]);
});

test('a deleted list returns to its index', () => {
  const lists = [buildShoppingList(), buildShoppingList(), buildShoppingList()];
  lists.forEach((list) => saveList(app.store, 'shoppingLists', list));
  deleteList(app.store, 'shoppingLists', lists[1]!.id);

  saveList(app.store, 'shoppingLists', lists[1]!, 1);

  expect(getData().shoppingLists).toEqual(lists);
});

test('updating a deleted list does not bring it back', () => {
  expect(updateListItems(app.store, 'trips', createTestId(), () => buildItems(0, 'Hat'))).toBe(false);
  expect(getData().trips).toEqual([]);
});

test('a step is saved without its link to a purged reminder', () => {
  saveLinkedProcedure(createTestId());

  expect(getData().procedures[0]?.items[0]?.reminderId).toBeUndefined();
});

test('a step keeps its link while the deletion of its reminder can be undone', () => {
  const reminderId = app.addReminder();
  deleteReminders(app.store, [reminderId]);

  saveLinkedProcedure(reminderId);

  expect(getData().procedures[0]?.items[0]?.reminderId).toBe(reminderId);
});

describe('addTripItem', () => {
  test('appends an unchecked line that keeps its AI mark', () => {
    const trip = buildTripRecord();
    saveList(app.store, 'trips', trip);

    addTripItem(app.store, trip.id, { text: ' Rain\njacket ', fromAi: true });

    expect(getData().trips[0]?.items).toMatchObject([{ text: 'Rain jacket', done: false, fromAi: true }]);
  });

  test.each([
    ['blank text', ' ', 0],
    ['text over the length limit', 'a'.repeat(201), 0],
    ['an item over the count limit', 'Hat', MAX_CHECKLIST_ITEM_COUNT],
  ])('refuses %s', (_name, text, itemCount) => {
    const trip = buildTripRecord({ items: buildItems(0, ...Array(itemCount).fill('x')) });
    saveList(app.store, 'trips', trip);

    expect(addTripItem(app.store, trip.id, { text })).toBe(false);
    expect(getData().trips).toEqual([trip]);
  });
});
