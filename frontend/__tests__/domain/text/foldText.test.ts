import { foldText } from '../../../domain/text/foldText';

test.each([
  ['Électricité', 'electricite'],
  ['Cumpleaños', 'cumpleanos'],
  ['ŒUFS', 'oeufs'],
  ['l’été', "l'ete"],
  ['e\u0301te\u0301', 'ete'],
])('foldText(%j) is %j', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
