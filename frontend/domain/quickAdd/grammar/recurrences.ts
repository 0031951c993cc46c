import { type Fields, LAST } from '../fields';
import {
  assign,
  capture,
  either,
  type Element,
  literal,
  memoize,
  optional,
  type Pattern,
  repeat,
  requiring,
  sequence,
  termValue,
  transform,
} from './combinators';
import {
  anyWeekday,
  calendarDate,
  day,
  fullWeekday,
  month,
  nestDate,
  positionInMonth,
  requireIfModifier,
  shortWeekday,
} from './dates';
import { buildSpan, calendarUnit, count, digits, multiplySpan, number, ordinal } from './quantities';
import { dayPartTime, laterTimes, recurringDayPartTime } from './times';

const WORKDAYS = { weekdays: [1, 2, 3, 4, 5] };
const WEEKEND = { weekdays: [6, 7] };
const DAILY: Fields = { period: { unit: 'day', count: 1 } };
const MONTHLY: Fields = { period: { unit: 'month', count: 1 } };
const YEARLY: Fields = { period: { unit: 'year', count: 1 } };

function buildPeriod(...elements: Element[]): Pattern {
  return transform(multiplySpan(sequence(...elements)), ({ span, ...fields }) => ({ ...fields, period: span }));
}

const every = assign('every', { isAdverbial: true });
const other = assign('other', { count: 2 });
const interval = either(count, other, capture('count', ordinal, 2, 31));
const one = capture('count', number, 1, 1);

const everyPeriod = memoize(buildPeriod(every, optional(interval), calendarUnit));
const periodAdverb = memoize(
  buildPeriod(
    either(
      buildSpan('daily', 'day'),
      buildSpan('weekly', 'week'),
      buildSpan('monthly', 'month'),
      buildSpan('yearly', 'year'),
    ),
  ),
);
const frequency = either(
  termValue('frequency', 'frequency'),
  sequence(capture('frequency', number, 1, 24), 'frequencyUnit'),
);

const period = either(
  requireIfModifier('clauseEnd', periodAdverb),
  everyPeriod,
  buildPeriod(one, calendarUnit, 'outOf', count),
  buildPeriod(frequency, 'per', optional(interval), calendarUnit),
  sequence(frequency, periodAdverb),
  sequence(every, capture('hourInterval', number, 1, 999), 'hourUnit'),
);

function listWeekdays(pattern: Pattern): Pattern {
  return transform(pattern, ({ weekday = 1 }) => ({ weekdays: [weekday] }));
}

const singleWeekday = memoize(listWeekdays(anyWeekday));
const weekdayRange = transform(
  sequence('rangeStart?', 'article?', singleWeekday, either('rangeEnd', literal('-', '–')), 'article?', singleWeekday),
  ({ weekdays: [first = 1, last = 1] = [] }) => ({
    weekdays: Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, index) => ((first + index - 1) % 7) + 1),
  }),
);
const weekdayGroup = either(assign('workdays', WORKDAYS), assign('weekends', WEEKEND));
const weekdayItem = memoize(either(weekdayRange, singleWeekday, weekdayGroup));
const listSeparator = sequence(
  either(sequence(literal(',', '/', '-'), 'and?'), 'and'),
  optional(either('habitualArticle', 'article', 'datePreposition', every)),
);
const laterWeekdays = repeat(sequence(optional(listSeparator), weekdayItem), 6);

/** Without "every", the days must be spelt alike or have separators: "acheter un jeu samedi" lists none. */
const bareWeekdayList = either(
  sequence(listWeekdays(fullWeekday), repeat(listWeekdays(fullWeekday), 6), optional(laterWeekdays)),
  sequence(listWeekdays(shortWeekday), repeat(listWeekdays(shortWeekday), 6), optional(laterWeekdays)),
  sequence(listWeekdays(either(fullWeekday, shortWeekday)), listSeparator, weekdayItem, optional(laterWeekdays)),
);
const weekdayList = memoize(sequence(weekdayItem, optional(laterWeekdays)));
const weekdaySet = either(weekdayList, assign('workday', WORKDAYS), assign('weekend', WEEKEND));

const weekly = either(
  sequence(every, weekdaySet),
  sequence('datePreposition?', weekdayRange, optional(laterWeekdays)),
  sequence(optional(assign(either('datePreposition', 'article'), { isAdverbial: true })), bareWeekdayList),
  requiring('clauseEdge', 'habitualArticle', weekdaySet),
  requiring(
    'clauseEdge',
    'datePreposition?',
    either(weekdayGroup, listWeekdays(termValue('weekdayPlural', 'weekday'))),
    optional(laterWeekdays),
  ),
  transform(
    either(
      sequence(every, either(count, other), weekdaySet),
      sequence(one, weekdaySet, 'outOf', count),
      sequence('datePreposition?', assign('alternate', { count: 2 }), weekdaySet),
      sequence(optional(either('habitualArticle', one)), weekdaySet, assign('alternate', { count: 2 })),
    ),
    (fields) => ({ weekdays: fields.weekdays, period: { unit: 'week', count: fields.count ?? 1 } }),
  ),
  transform(sequence('except', optional(either('habitualArticle', 'article')), weekdaySet), ({ weekdays }) => ({
    excludedWeekdays: weekdays,
  })),
);

const dayInMonth = nestDate(
  'date',
  either(positionInMonth, day, termValue('monthPosition', 'day'), assign('last', { day: LAST })),
);
const monthlyPeriod = transform(either(everyPeriod, periodAdverb), (fields) =>
  fields.period?.unit === 'month' ? fields : null,
);
const ofTheMonth = assign(sequence(either('of', 'monthPreposition'), 'article?', 'monthUnit'), MONTHLY);
const dayPrefix = sequence('datePreposition?', optional(either('dayArticle', 'habitualArticle')));

const monthly = either(
  sequence(dayPrefix, dayInMonth, either('of', 'monthPreposition'), monthlyPeriod),
  sequence(dayPrefix, nestDate('date', positionInMonth), monthlyPeriod),
  sequence(dayPrefix, nestDate('date', either(positionInMonth, day)), ofTheMonth),
  sequence(
    every,
    optional(either('dayArticle', 'dayUnit')),
    dayInMonth,
    either(ofTheMonth, sequence('of?', monthlyPeriod)),
  ),
  sequence(monthlyPeriod, optional(literal(',')), dayPrefix, nestDate('date', positionInMonth), optional(ofTheMonth)),
  requiring('clauseEnd', monthlyPeriod, dayPrefix, dayInMonth),
  assign(sequence(every, nestDate('date', positionInMonth)), MONTHLY),
  assign(
    requiring('clauseEnd', every, 'dayArticle?', nestDate('date', capture('day', either(ordinal, digits), 1, 31))),
    MONTHLY,
  ),
);

const yearly = either(
  assign(sequence(every, nestDate('date', calendarDate)), YEARLY),
  assign(requiring('clauseEnd', every, nestDate('date', month)), YEARLY),
  sequence(
    dayPrefix,
    nestDate('date', calendarDate),
    'of',
    requiring(
      'none',
      transform(everyPeriod, (fields) => (fields.period?.unit === 'year' ? fields : null)),
    ),
  ),
);

const dailyAtDayPart = assign(
  sequence(
    either(sequence(every, dayPartTime), requiring('clauseEdge', 'dayPartPreposition?', recurringDayPartTime)),
    optional(laterTimes),
  ),
  DAILY,
);

/** "Every other night", "un soir sur deux". */
const intervalAtDayPart = transform(
  either(sequence(every, either(count, other), dayPartTime), sequence(one, dayPartTime, 'outOf', count)),
  (fields) => ({ times: fields.times, period: { unit: 'day', count: fields.count ?? 1 } }),
);

// `weekly` precedes `monthly` so that "every second Tuesday" is fortnightly; "every 2nd Tuesday" is monthly.
export const recurrencePhrase = either(period, weekly, monthly, yearly, dailyAtDayPart, intervalAtDayPart);
