import { MAX_CHECKLIST_ITEM_COUNT } from '../../../constants/limits';
import {
  copyItems,
  getProgress,
  moveItem,
  removeItems,
  restoreItems,
  toggleItem,
} from '../../../domain/checklist/checklistRules';
import { findDropIndex } from '../../../domain/checklist/findDropIndex';
import type { ChecklistItem } from '../../../domain/records/checklist';
import { buildChecklist, createTestId } from '../../support/builders';

const ITEMS = [...'abcd'].map((text) => ({ id: text, text, done: false }));

function joinTexts(items: ChecklistItem[] | null) {
  return items?.map(({ text }) => text).join('');
}

test('an empty checklist is not complete', () => {
  expect(getProgress([])).toEqual({ doneCount: 0, totalCount: 0, ratio: 0, isComplete: false });
});

test('toggling an item keeps the identity of the others', () => {
  const result = toggleItem(ITEMS, 'b');

  expect(result.filter((item) => !ITEMS.includes(item))).toEqual([{ id: 'b', text: 'b', done: true }]);
});

test.each([
  ['a', 2, 'bcad'],
  ['d', 0, 'dabc'],
  ['b', -1, 'bacd'],
  ['b', 9, 'acdb'],
  ['unknown', 0, 'abcd'],
])('moving %s to index %i gives %s', (itemId, toIndex, expected) => {
  expect(joinTexts(moveItem(ITEMS, itemId, toIndex))).toBe(expected);
});

describe('restoreItems', () => {
  test('puts items back at their indexes, and keeps an item added since', () => {
    const items = [...removeItems(ITEMS, ['a', 'c']), ...buildChecklist('e')];

    expect(joinTexts(restoreItems(items, ITEMS, ['a', 'c']))).toBe('abcde');
  });

  test('does not duplicate an item that is present', () => {
    expect(joinTexts(restoreItems(ITEMS, ITEMS, ['a']))).toBe('abcd');
  });

  test('refuses to exceed the item limit', () => {
    const fullItems = buildChecklist(...Array(MAX_CHECKLIST_ITEM_COUNT).fill('x'));

    expect(restoreItems(fullItems, ITEMS, ['a'])).toBeNull();
  });
});

test('a copy is unchecked and unlinked, and keeps the AI mark', () => {
  const item = { id: createTestId(), text: 'Hat', done: true, fromAi: true, reminderId: createTestId() };

  expect(copyItems([item], () => 'new')).toEqual([{ id: 'new', text: 'Hat', done: false, fromAi: true }]);
});

describe('findDropIndex', () => {
  const layouts = [
    { y: 0, height: 50 },
    { y: 50, height: 50 },
    { y: 100, height: 200 },
    { y: 300, height: 50 },
  ];

  test.each([
    [-500, 0],
    [24, 0],
    [26, 1],
    [149, 1],
    [151, 2],
    [900, 3],
  ])('the second row dragged to y = %i belongs at index %i', (y, expected) => {
    expect(findDropIndex(1, { y, height: 50 }, (index) => layouts[index])).toBe(expected);
  });

  test('a row that has just passed a taller one does not move back', () => {
    const swappedLayouts = [layouts[0], { y: 50, height: 200 }, { y: 250, height: 50 }, layouts[3]];

    expect(findDropIndex(2, { y: 151, height: 50 }, (index) => swappedLayouts[index])).toBe(2);
  });
});
