import { splitIntoBlocks } from '../../../domain/ai/previewBlocks';
import type { TextSegment } from '../../../domain/documents/maskPersonalData';

const MASK: TextSegment = { text: '[IBAN hidden]', maskKind: 'iban' };

const listBlockTexts = (segments: TextSegment[]) =>
  splitIntoBlocks(segments).map((block) => block.map(({ text }) => text).join(''));

test('a short text is one block that keeps its masks', () => {
  const segments = [{ text: 'Pay to ', maskKind: null }, MASK];
  expect(splitIntoBlocks(segments)).toEqual([segments]);
});

describe.each([
  ['ordinary lines', 'Total to pay by 30 March 2027: £84.60\n\n'.repeat(500)],
  ['one character a line', '1\n'.repeat(10_000)],
  ['one line', 'payment '.repeat(2_500)],
  ['no space', `a${'😀'.repeat(9_999)}`],
])('%s', (_, text) => {
  const blockTexts = listBlockTexts([MASK, { text, maskKind: null }]);

  test('loses no character', () => {
    expect(blockTexts.join('')).toBe(MASK.text + text);
  });

  test('bounds the height of each block', () => {
    expect(Math.max(...blockTexts.map((blockText) => blockText.length))).toBeLessThanOrEqual(2_400);
    expect(Math.max(...blockTexts.map((blockText) => blockText.split('\n').length))).toBeLessThanOrEqual(31);
  });

  test('splits no surrogate pair', () => {
    expect(blockTexts.filter((blockText) => /[\ud800-\udbff]$/.test(blockText))).toEqual([]);
  });
});
