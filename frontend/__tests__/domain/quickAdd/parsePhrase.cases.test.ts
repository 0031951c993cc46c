import { parsePhrase } from '../../../domain/quickAdd/parsePhrase';
import { foldText } from '../../../domain/text/foldText';
import { readPhraseCases } from './phraseCases';

const samples = readPhraseCases('quickAddSamples.jsonl');

describe.each(['quickAddSamples.jsonl', 'quickAddPhrases.jsonl', 'quickAddEdgeCases.jsonl'])('%s', (fileName) => {
  test.each(readPhraseCases(fileName))('$locale: $text', ({ text, expected, ...options }) => {
    expect(parsePhrase(text, options)).toStrictEqual({ ...expected, ranges: expect.any(Array) });
  });
});

describe.each(['en', 'fr', 'es'] as const)('with the interface in %s', (language) => {
  test('reads every sample, whatever its language', () => {
    for (const { text, expected, locale, now } of samples) {
      expect(parsePhrase(text, { language, locale, now })).toMatchObject(expected);
    }
  });
});

test.each([
  ['uppercase', (text: string) => text.toUpperCase()],
  ['title case', (text: string) => text.replace(/(^|[ '’])./g, (initial) => initial.toUpperCase())],
  ['lowercase without accents', foldText],
  ['decomposed accents', (text: string) => text.normalize('NFD')],
])('reads every dated sample in %s', (_, convertText) => {
  for (const { text, expected, ...options } of samples.filter((sample) => sample.expected.startDate)) {
    expect(parsePhrase(convertText(text), options)).toMatchObject({ ...expected, title: convertText(expected.title) });
  }
});
