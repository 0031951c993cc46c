import type { Fields } from '../fields';
import { assign, either, literal, numeral, optional, type Pattern, sequence, skip, transform } from './combinators';
import { anyWeekday, boundDate, calendarDate, datePhrase, day, month, nestDate, numericDate } from './dates';
import { calendarSpan, calendarUnit, minuteSpan } from './quantities';
import { recurrencePhrase } from './recurrences';
import { dayPartTodayPhrase, durationPhrase, timePhrase } from './times';

export type RangeKind = 'date' | 'time' | 'recurrence' | 'end';

export interface Rule {
  /** A `title` match shields words that only look like a date or a time. */
  kind: RangeKind | 'title';
  pattern: Pattern;
}

/** In "from 3 to 10 May" the start takes the month of the end. */
function completeRangeStart(fields: Fields): Fields {
  const { start, end } = fields;
  const lacksMonth = start?.day !== undefined && start.month === undefined && start.day <= (end?.day ?? 0);
  return lacksMonth ? { ...fields, start: { ...start, month: end?.month, year: end?.year } } : fields;
}

const dateRange = transform(
  either(
    sequence(
      'rangeStart',
      nestDate('start', boundDate),
      either('rangeEnd', 'and'),
      nestDate('end', boundDate),
      'inclusive?',
    ),
    sequence('rangeStart', 'dayArticle?', nestDate('start', day), 'until', nestDate('end', boundDate), 'inclusive?'),
    sequence(nestDate('start', either(calendarDate, day)), literal('-', '–'), nestDate('end', calendarDate)),
  ),
  (fields) => {
    // Without a day this is a range of weekdays, and with two bare numbers it may be a range of hours.
    const isDateRange = fields.end?.month !== undefined || fields.start?.dayOffset !== undefined;
    return isDateRange ? completeRangeStart(fields) : null;
  },
);

const startPhrase = assign(sequence('starting', nestDate('start', boundDate)), { isAdverbial: true });

const endPhrase = assign(
  either(
    sequence('until', nestDate('end', boundDate), 'inclusive?'),
    transform(sequence('during', either(calendarSpan, calendarUnit)), ({ span }) => ({ duration: span })),
  ),
  { isAdverbial: true },
);

/** "2027-03-15T14:00". */
const timestamp = transform(sequence(nestDate('date', numericDate), literal('t'), timePhrase), ({ date, times }) => ({
  date,
  times,
}));

const titlePhrase = skip(
  either(
    sequence(optional(either('topicPreposition', 'datePreposition', 'of')), 'article?', 'idiom'),
    sequence('of', 'namedHour'),
    durationPhrase,
    // A date rule takes the valid dates, so this shields only "until the 30th of February".
    sequence(either('until', 'starting'), 'article?', day, 'dayUnit?', 'of?', month),
    sequence('street', 'of?', day, 'of?', month),
    sequence(
      'numberLabel',
      numeral(/^\d+[:./]\d+$/, () => ({})),
    ),
    sequence('past', anyWeekday),
    sequence(optional(either('article', 'of')), anyWeekday, 'past'),
    sequence('every', minuteSpan),
    sequence('until', timePhrase),
  ),
);

/** Of two matches of equal length, that of the earlier rule is taken. */
export const RULES: Rule[] = [
  { kind: 'recurrence', pattern: recurrencePhrase },
  { kind: 'date', pattern: either(dateRange, startPhrase, datePhrase, dayPartTodayPhrase, timestamp) },
  { kind: 'end', pattern: endPhrase },
  { kind: 'title', pattern: titlePhrase },
  { kind: 'time', pattern: timePhrase },
];
