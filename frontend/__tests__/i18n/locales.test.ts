import en from '../../i18n/locales/en.json';
import es from '../../i18n/locales/es.json';
import fr from '../../i18n/locales/fr.json';

const LOCALES = { en, es, fr };
const AREAS = Object.keys(en) as (keyof typeof en)[];

function flattenTexts(node: unknown, path: string): [string, string][] {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node as object).flatMap(([key, child]) => flattenTexts(child, `${path}.${key}`));
}

/** Maps each key to its sorted placeholder names. A singular may spell its count out, so `count` is ignored there. */
function mapPlaceholders(area: unknown, areaName: string) {
  const entries = flattenTexts(area, areaName)
    // French and Spanish have a `many` plural category, which English lacks.
    .filter(([key]) => !key.endsWith('_many'))
    .map(([key, text]) => {
      const names = [...text.matchAll(/{{\s*(\w+)/g)].map((match) => match[1]);
      return [key, [...new Set(names)].filter((name) => name !== 'count' || !/_(one|zero)$/.test(key)).sort()];
    });
  return Object.fromEntries(entries);
}

describe.each(['fr', 'es'] as const)('%s', (language) => {
  test.each(AREAS)('%s has the keys and placeholders of English', (area) => {
    expect(mapPlaceholders(LOCALES[language][area], area)).toEqual(mapPlaceholders(en[area], area));
  });
});

describe.each(['en', 'fr', 'es'] as const)('%s', (language) => {
  test('has the areas of English', () => {
    expect(Object.keys(LOCALES[language])).toEqual(AREAS);
  });

  test('no text is empty', () => {
    expect(flattenTexts(LOCALES[language], language).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
