import { listNewSuggestions } from '../../../domain/ai/tripSuggestions';

function listNewTexts(suggestedTexts: string[], itemTexts: string[]) {
  const suggestions = suggestedTexts.map((text) => ({ text, reason: '' }));
  const items = itemTexts.map((text) => ({ text }));
  return listNewSuggestions(suggestions, items).map(({ text }) => text);
}

test.each([
  ['Écharpe', 'echarpe'],
  ['Walking shoes', 'walking  shoe.'],
  ['T-shirts', 't shirt'],
])('leaves out %j when the list has %j', (suggestedText, itemText) => {
  expect(listNewTexts([suggestedText], [itemText])).toEqual([]);
});

test('keeps a suggestion that only shares a word with an item', () => {
  expect(listNewTexts(['Sun hat'], ['Hat'])).toEqual(['Sun hat']);
});

test('keeps the first of two equal suggestions', () => {
  expect(listNewTexts(['Jumper', 'jumpers'], [])).toEqual(['Jumper']);
});
