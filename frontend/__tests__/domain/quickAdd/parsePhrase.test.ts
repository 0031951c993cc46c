import { MAX_PHRASE_LENGTH, parsePhrase, type PhraseOptions } from '../../../domain/quickAdd/parsePhrase';

// A Wednesday.
const OPTIONS: PhraseOptions = { language: 'en', locale: 'en-GB', now: '2027-03-10T10:00' };

function listParts(text: string, options: Partial<PhraseOptions> = {}) {
  return parsePhrase(text, { ...OPTIONS, ...options }).ranges.map(({ start, end, kind }) => [
    kind,
    text.slice(start, end),
  ]);
}

function parseIgnoring(text: string, ignoredText: string) {
  const start = text.indexOf(ignoredText);
  return parsePhrase(text, { ...OPTIONS, ignoredRanges: [{ start, end: start + ignoredText.length }] });
}

describe('ranges', () => {
  test('cover each part with its preposition, in phrase order', () => {
    expect(listParts('remind me to swim every monday at 7pm from 5 April until 28 June')).toEqual([
      ['recurrence', 'every monday'],
      ['time', 'at 7pm'],
      ['date', 'from 5 April'],
      ['end', 'until 28 June'],
    ]);
  });

  test('are offsets into the original text when folding changes its length', () => {
    expect(listParts('🥚 œufs  apre\u0300s-demain à 9h', { language: 'fr' })).toEqual([
      ['date', 'apre\u0300s-demain'],
      ['time', 'à 9h'],
    ]);
  });

  test('omit a date that stays in the title', () => {
    expect(listParts('buy tickets for Saturday tomorrow')).toEqual([['date', 'tomorrow']]);
  });
});

describe('ignoredRanges', () => {
  test('return their words to the title', () => {
    expect(parseIgnoring('call mum tomorrow at 6pm', 'tomorrow')).toMatchObject({
      title: 'call mum tomorrow',
      startDate: '2027-03-10',
      times: ['18:00'],
      ranges: [{ kind: 'time' }],
    });
  });

  test('keep a neighbouring part that the ignored one disambiguated', () => {
    expect(parseIgnoring('pay the cleaner on the 25th 9am', '9am')).toMatchObject({
      title: 'pay the cleaner 9am',
      startDate: '2027-03-25',
    });
  });

  test('return the end bound to the title with an ignored recurrence', () => {
    expect(parseIgnoring('drops every day at 6pm for 5 days', 'every day')).toMatchObject({
      title: 'drops every day for 5 days',
      recurrence: 'none',
    });
  });
});

describe('numeric dates', () => {
  test.each([
    ['en-US', '2027-05-04'],
    ['en-GB', '2027-04-05'],
    ['es-US', '2027-04-05'],
  ])('reads 5/4 in %s as %s', (locale, startDate) => {
    expect(parsePhrase('dentist 5/4', { ...OPTIONS, locale }).startDate).toBe(startDate);
  });

  test('uses the other order when only that one is a date', () => {
    expect(parsePhrase('dentist 25/4', { ...OPTIONS, locale: 'en-US' }).startDate).toBe('2027-04-25');
  });
});

describe('a day that February lacks', () => {
  const options = { ...OPTIONS, now: '2027-02-10T10:00' };

  test('is clamped in a monthly rule, which keeps the day', () => {
    expect(parsePhrase('rent every month on the 30th', options)).toMatchObject({
      startDate: '2027-02-28',
      monthlyRule: { monthDay: 30 },
    });
  });

  test('moves a one-off date to March', () => {
    expect(parsePhrase('rent on the 30th', options).startDate).toBe('2027-03-30');
  });
});

test.each([
  ['en', 'rent on the 31st day of April'],
  ['en', 'drops until the 30th day of February'],
  ['en', 'drops from 30 February'],
  ['fr', 'loyer le 31e jour de juin'],
] as const)('a day that the named month lacks stays in the title (%s: %s)', (language, text) => {
  expect(parsePhrase(text, { ...OPTIONS, language })).toMatchObject({ title: text, startDate: null });
});

test('an end date that does not exist stays in the title', () => {
  const { title, endDate } = parsePhrase('drops every day until the 30th day of February', OPTIONS);

  expect(title).toBe('drops until the 30th day of February');
  expect(endDate).toBeUndefined();
});

describe('limits', () => {
  test('an empty phrase has no title and no date', () => {
    expect(parsePhrase('  ', OPTIONS)).toMatchObject({ title: '', startDate: null, ranges: [] });
  });

  test('a phrase of the maximum length is read', () => {
    expect(parsePhrase(' tomorrow'.padStart(MAX_PHRASE_LENGTH, 'x'), OPTIONS).startDate).toBe('2027-03-11');
  });

  test('a longer phrase is all title', () => {
    const text = ' tomorrow'.padStart(MAX_PHRASE_LENGTH + 1, 'x');
    expect(parsePhrase(text, OPTIONS)).toMatchObject({ title: text, startDate: null });
  });

  test('thirteen daily times stay in the title', () => {
    const times = `at ${Array.from({ length: 13 }, (_, index) => `${index + 10}:00`).join(', ')}`;
    expect(parsePhrase(`drops every day ${times}`, OPTIONS)).toMatchObject({ title: `drops ${times}`, times: [] });
  });
});
