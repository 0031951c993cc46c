import { shiftRanges } from '../../../domain/quickAdd/shiftRanges';

const TEXT = 'call April at 9';
const APRIL = { start: 5, end: 10 };

test.each([
  ['typing after it', 'call April at 9:30'],
  ['typing before it', 'please call April at 9'],
  ['deleting before it', 'April at 9'],
  ['inserting a word that starts like it', 'call Aunt April at 9'],
  ['replacing a later word', 'call April by 9'],
])('a range keeps its words on %s', (_, nextText) => {
  const ranges = shiftRanges([APRIL], TEXT, nextText);

  expect(ranges.map(({ start, end }) => nextText.slice(start, end))).toEqual(['April']);
});

test.each([
  ['editing inside it', 'call Apil at 9'],
  ['deleting it', 'call  at 9'],
  ['clearing the text', ''],
])('a range is dropped on %s', (_, nextText) => {
  expect(shiftRanges([APRIL], TEXT, nextText)).toEqual([]);
});
