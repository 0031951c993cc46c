import type { Span } from '../fields';
import type { Term } from '../vocabulary/terms';
import {
  capture,
  either,
  literal,
  lookahead,
  memoize,
  numeral,
  optional,
  type Pattern,
  sequence,
  termValue,
  transform,
} from './combinators';

const MAX_COUNT = 999;
const MAX_SPAN_BY_UNIT = { day: MAX_COUNT, week: 520, month: 120, year: 50 };

export const digits = memoize(numeral(/^(\d{1,3})$/, ([text]) => ({ value: Number(text) })));

/** "twenty-five", "vingt et un", "twenty first". */
function buildCompoundNumber(unitsTerm: Term): Pattern {
  return transform(
    sequence(
      termValue('cardinal', 'count'),
      optional(literal('-')),
      'and?',
      optional(literal('-')),
      termValue(unitsTerm),
    ),
    ({ count = 0, value = 0 }) => (count >= 20 && count % 10 === 0 && value < 10 ? { value: count + value } : null),
  );
}

export const numberWord = memoize(either(termValue('cardinal'), buildCompoundNumber('cardinal')));
export const number = memoize(either(digits, numberWord));
export const ordinal = memoize(
  either(
    sequence(
      digits,
      lookahead((token) => token.isJoined || token.type === 'symbol'),
      'ordinalSuffix',
    ),
    termValue('ordinal'),
    buildCompoundNumber('ordinal'),
  ),
);
export const count = memoize(capture('count', either(number, termValue('quantifier')), 1, MAX_COUNT));

/** Reads the value of `term` as a number of `unit`. */
export function buildSpan(term: Term, unit: Span['unit']): Pattern {
  return transform(termValue(term), ({ value = 1 }) => ({ span: { unit, count: value } }));
}

export const calendarUnit = memoize(
  either(
    buildSpan('dayUnit', 'day'),
    buildSpan('weekUnit', 'week'),
    buildSpan('monthUnit', 'month'),
    buildSpan('yearUnit', 'year'),
  ),
);

/** Multiplies the `span` of `pattern` by its `count`, and rejects a result above `MAX_SPAN_BY_UNIT`. */
export function multiplySpan(pattern: Pattern): Pattern {
  return transform(pattern, ({ count: multiplier = 1, span, ...fields }) => {
    if (!span || span.count * multiplier > MAX_SPAN_BY_UNIT[span.unit]) return null;
    return { ...fields, span: { unit: span.unit, count: span.count * multiplier } };
  });
}

/** "3 days", "a fortnight", "les 10 prochains jours". */
export const calendarSpan = memoize(multiplySpan(sequence(count, 'next?', calendarUnit)));

const decimalCount = numeral(/^(\d{1,2})[.,](\d)$/, ([whole, tenths]) => ({ count: Number(`${whole}.${tenths}`) }));
const addedFraction = sequence('and', termValue('hourFraction', 'minute'));
const addedMinutes = sequence('and?', capture('minute', number, 1, 59), 'minuteUnit?');

const hours = either(
  sequence(count, 'hourUnit', optional(either(addedFraction, addedMinutes))),
  sequence(count, addedFraction, 'hourUnit'),
  sequence(decimalCount, 'hourUnit'),
);

/** "20 minutes", "1h30", "an hour and a half"; the total in minutes is `value`. */
export const minuteSpan = memoize(
  either(
    termValue('fixedDuration'),
    transform(sequence(count, 'minuteUnit'), (fields) => ({ value: fields.count })),
    transform(hours, ({ count: hourCount = 0, minute = 0 }) => ({ value: Math.round(hourCount * 60) + minute })),
  ),
);
