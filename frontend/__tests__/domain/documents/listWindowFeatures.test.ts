import { findTerms } from '../../../domain/documents/findTerms';
import { getTermCountFeature, listWindowFeatures } from '../../../domain/documents/listWindowFeatures';
import { tokenizeText } from '../../../domain/documents/tokenizeText';

function listWindows(text: string) {
  const tokens = tokenizeText(text);
  return listWindowFeatures(tokens, findTerms(tokens));
}

describe('listWindowFeatures', () => {
  it('describes a word by its stem, its letterhead position and its n-grams', () => {
    expect(listWindows('rent')[0]).toEqual(
      new Set(['!', '=rent', '^rent', '_ren', 'rent', 'ent_', getTermCountFeature('ordinary', 1)]),
    );
  });

  it('counts a repeated term once', () => {
    expect(listWindows('knee knee')[0]).not.toContain(getTermCountFeature('suggestive', 2));
  });

  it('counts distinct terms of one kind', () => {
    expect(listWindows('knee neck')[0]).toContain(getTermCountFeature('suggestive', 2));
  });

  it.each([1, 159, 160, 199, 200, 239, 1000])('puts the last of %i words in the last window', (wordCount) => {
    const lastWindow = listWindows(`${'word '.repeat(wordCount - 1)}knee`).pop()!;
    expect([...lastWindow]).toEqual(expect.arrayContaining(['=knee', getTermCountFeature('suggestive', 1)]));
  });

  it('gives a letterhead only to the first window', () => {
    const windows = listWindows('word '.repeat(320));
    expect(windows.map((features) => features.has('^word'))).toEqual([true, false, false]);
  });
});
