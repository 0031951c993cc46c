import fc from 'fast-check';
import { z } from 'zod';

import { MAX_PHRASE_LENGTH, parsePhrase } from '../../../domain/quickAdd/parsePhrase';
import { scheduleShape } from '../../../domain/records/schedule';
import { listScheduleDates } from '../../../domain/recurrence/listScheduleDates';
import { readPhraseCases } from './phraseCases';

const RUN_PARAMETERS = { seed: 20270310, numRuns: 600 };

const caseWords = readPhraseCases('quickAddEdgeCases.jsonl').map(({ text }) => text.split(' '));
const fragment = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.tuple(fc.constantFrom(...caseWords), fc.nat(3)).map(([words, start]) => words.slice(start).join(' ')),
  },
  { weight: 3, arbitrary: fc.constantFrom(...new Set(caseWords.flat())) },
  { weight: 1, arbitrary: fc.stringMatching(/^\d{1,4}([:/.h-]\d{1,2}){0,2}$/) },
);
const phrase = fc.array(fragment, { maxLength: 4 }).map((fragments) => fragments.join(' '));
const options = fc.record({
  language: fc.constantFrom('en', 'fr', 'es'),
  locale: fc.constantFrom('en-US', 'fr-FR'),
  now: fc.constantFrom('2027-01-31T23:59', '2027-03-10T10:00', '2028-02-29T00:00', '2027-12-31T18:30'),
});

test('no text throws', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: MAX_PHRASE_LENGTH, size: 'medium' }),
      options,
      (text, phraseOptions) => {
        expect(parsePhrase(text, phraseOptions).title.length).toBeLessThanOrEqual(text.length);
      },
    ),
    RUN_PARAMETERS,
  );
});

test('the schedule is valid and occurs on its start date', () => {
  const schema = z.object(scheduleShape);
  fc.assert(
    fc.property(phrase, options, (text, phraseOptions) => {
      const { startDate, times, endDate, ...rule } = parsePhrase(text, phraseOptions);
      fc.pre(startDate !== null);
      schema.parse({ ...rule, startDate, endDate, times: times.length > 0 ? times : ['09:00'], timezone: 'UTC' });
      expect(rule.recurrence === 'daily' || times.length <= 1).toBe(true);
      expect(listScheduleDates({ ...rule, startDate }, { fromDate: startDate, toDate: startDate })).toEqual([
        startDate,
      ]);
    }),
    RUN_PARAMETERS,
  );
});

test('ranges are sorted, disjoint and within the text', () => {
  fc.assert(
    fc.property(phrase, options, (text, phraseOptions) => {
      const offsets = [
        0,
        ...parsePhrase(text, phraseOptions).ranges.flatMap(({ start, end }) => [start, end]),
        text.length,
      ];
      expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
    }),
    RUN_PARAMETERS,
  );
});

test('ignoring the whole phrase makes all of it the title', () => {
  fc.assert(
    fc.property(phrase, options, (text, phraseOptions) => {
      const result = parsePhrase(text, { ...phraseOptions, ignoredRanges: [{ start: 0, end: text.length }] });
      expect(result).toMatchObject({ title: text.replace(/ +/g, ' ').trim(), startDate: null, ranges: [] });
    }),
    RUN_PARAMETERS,
  );
});
