import { countDaysInMonth, getWeekday } from '../../time/dates';
import { type DateFields, type Fields, LAST, type Requirement, type Span } from '../fields';
import { resolveDate } from '../resolveDate';
import {
  assign,
  capture,
  either,
  type GrammarInput,
  literal,
  lookahead,
  memoize,
  numeral,
  optional,
  type Pattern,
  requiring,
  sequence,
  skip,
  termValue,
  transform,
} from './combinators';
import { calendarSpan, calendarUnit, digits, number, numberWord, ordinal } from './quantities';

const LEAP_YEAR = 2000;
const FRIDAY = 5;
const SATURDAY = 6;

const comma = optional(literal(','));
const dot = optional(literal('.'));
const notFirstName = lookahead((token, { terms }, index) => token.letterCase === 'lower' || !terms[index]?.firstName);
const notAcronym = lookahead((token) => token.letterCase !== 'upper');

const notName = lookahead((token, { traits }) => traits.capitalizesMonths || token.letterCase === 'lower');
const articleIntroducesDate = lookahead((_, { traits }) => traits.articleIntroducesDate);

/** Applies `requirement` in the languages where `pattern` may qualify the next noun. */
export function requireIfModifier(requirement: Requirement, pattern: Pattern): Pattern {
  return transform(pattern, (fields, { traits }) =>
    traits.hasPrenominalModifiers ? { ...fields, requirement } : fields,
  );
}

export const fullWeekday = termValue('weekday', 'weekday');
const weekdayAbbreviation = sequence(termValue('weekdayAbbreviation', 'weekday'), dot);
const weekdayHomonym = sequence(termValue('weekdayHomonym', 'weekday'), dot);
/** Any spelling, for contexts that leave no doubt. */
export const anyWeekday = memoize(
  either(fullWeekday, termValue('weekdayPlural', 'weekday'), weekdayAbbreviation, weekdayHomonym),
);
export const shortWeekday = memoize(
  either(sequence(notAcronym, weekdayAbbreviation), sequence(notFirstName, weekdayHomonym)),
);
const weekday = memoize(either(fullWeekday, shortWeekday));

const fullMonth = termValue('month', 'month');
export const month = memoize(either(fullMonth, sequence(termValue('monthAbbreviation', 'month'), dot)));
const year = sequence(
  comma,
  'of?',
  numeral(/^(20\d\d)$/, ([text]) => ({ year: Number(text) })),
);
const ordinalDay = capture('day', ordinal, 1, 31);
const digitDay = capture('day', digits, 1, 31);
export const day = memoize(either(ordinalDay, capture('day', number, 1, 31)));

function keepValidDate(fields: Fields): Fields | null {
  const { day: dayOfMonth = 0, month: monthOfYear = 0, year: fullYear = LEAP_YEAR } = fields;
  const isValid =
    monthOfYear >= 1 && monthOfYear <= 12 && dayOfMonth >= 1 && dayOfMonth <= countDaysInMonth(fullYear, monthOfYear);
  return isValid ? fields : null;
}

function readNumericDate([first = '', second = '', yearText]: string[], input: GrammarInput): Fields | null {
  const [dayText, monthText] = input.isMonthFirst ? [second, first] : [first, second];
  const fields: Fields = yearText ? { year: 2000 + (Number(yearText) % 100) } : {};
  // Two single digits may be a fraction: "3/4 inch".
  if (!yearText && first.length + second.length === 2) fields.requirement = 'clauseEnd';
  return (
    keepValidDate({ ...fields, day: Number(dayText), month: Number(monthText) }) ??
    keepValidDate({ ...fields, day: Number(monthText), month: Number(dayText) })
  );
}

export const numericDate = memoize(
  either(
    numeral(/^(\d\d?)\/(\d\d?)$/, readNumericDate),
    numeral(/^(\d\d?)[/.-](\d\d?)[/.-]((?:20)?\d\d)$/, readNumericDate),
    numeral(/^(20\d\d)[/.-](\d\d?)[/.-](\d\d?)$/, ([yearText, monthText, dayText]) =>
      keepValidDate({ year: Number(yearText), month: Number(monthText), day: Number(dayText) }),
    ),
  ),
);

const dateSeparator = optional(either('of', literal('-', '/')));
const yearSuffix = optional(either(year, 'next'));
const namedMonthDate = transform(
  either(
    sequence(either(ordinalDay, digitDay), dateSeparator, month, yearSuffix),
    sequence(day, 'of', month, yearSuffix),
    // "Un Mars" is a quantity.
    sequence(capture('day', numberWord, 2, 31), notName, month, yearSuffix),
    sequence(month, 'article?', day, year),
    requiring('clauseEdge', notName, month, either(day, sequence('article', ordinalDay))),
  ),
  keepValidDate,
);
export const calendarDate = memoize(either(namedMonthDate, numericDate));

function toOffset({ unit, count }: Span): DateFields {
  if (unit === 'day' || unit === 'week') return { dayOffset: unit === 'week' ? count * 7 : count };
  return { monthOffset: unit === 'year' ? count * 12 : count };
}

function buildOffset(pattern: Pattern): Pattern {
  return transform(pattern, ({ span, ...fields }) =>
    span ? { ...fields, ...toOffset(span), isAdverbial: true } : null,
  );
}

/** Matches `pattern` with "next" on either side: "next week", "la semaine prochaine". */
function buildNext(pattern: Pattern): Pattern {
  return assign(sequence('article?', either(sequence('next', pattern), sequence(pattern, 'next'))), {
    isAdverbial: true,
  });
}

const weekSpan = transform(calendarSpan, (fields) => (fields.span?.unit === 'week' ? fields : null));
const nextUnit = buildOffset(buildNext(calendarUnit));

const relativeWeek = memoize(
  either(
    assign(buildNext(sequence('weekUnit')), { weekOffset: 1 }),
    assign(sequence('this', 'weekUnit'), { weekOffset: 0 }),
    transform(sequence('in', weekSpan), ({ span }) => ({ weekOffset: span?.count })),
  ),
);
const relativeMonth = memoize(
  either(
    assign(buildNext(sequence('monthUnit')), { monthOffset: 1 }),
    assign(sequence('this', 'monthUnit'), { monthOffset: 0 }),
  ),
);
const specificMonth = either(sequence(month, optional(year)), relativeMonth);

/** "first Monday", "dernier jour": a position within a month. */
export const positionInMonth = memoize(
  either(
    sequence(either(capture('ordinal', ordinal, 1, 4), assign('last', { ordinal: LAST })), anyWeekday),
    assign(sequence('last', 'dayUnit'), { day: LAST }),
    sequence(ordinalDay, 'dayUnit'),
  ),
);

/** "The first Monday of May". "The 31st day of April" is no date. */
const positionInSpecificMonth = transform(
  sequence('article?', positionInMonth, either('of', 'monthPreposition'), specificMonth),
  (fields) => (fields.month !== undefined && (fields.day ?? LAST) !== LAST ? keepValidDate(fields) : fields),
);

const relativeDay = assign(termValue('relativeDay', 'dayOffset'), { isAdverbial: true });
const dayArticle = assign('dayArticle', { isAdverbial: true });

const relativeDate = either(
  relativeDay,
  sequence(relativeDay, comma, either(skip(fullWeekday), skip(sequence(optional(fullWeekday), calendarDate)))),
  buildOffset(sequence('in', calendarSpan, 'fromNow?')),
  buildOffset(sequence(calendarSpan, 'fromNow')),
  buildOffset(sequence(weekSpan, 'countedFrom', weekday)),
  transform(sequence(weekSpan, 'countedFrom?', relativeDay), ({ span, dayOffset = 0 }) => ({
    dayOffset: dayOffset + (span?.count ?? 0) * 7,
  })),
  nextUnit,
);

const weekend = assign('weekend', { weekday: SATURDAY, canBeToday: true });

const weekdayDate = memoize(
  either(
    requireIfModifier('clauseEdge', fullWeekday),
    requiring('clauseEnd', notAcronym, weekdayAbbreviation),
    requiring('adjacentMatch', notFirstName, weekdayHomonym),
    assign(sequence(articleIntroducesDate, 'dayArticle', either(fullWeekday, weekdayAbbreviation, weekend)), {
      isAdverbial: true,
    }),
    assign(sequence('this', weekday), { canBeToday: true, isAdverbial: true }),
    buildNext(weekday),
    sequence('this', buildNext(weekday)),
    requiring('clauseEnd', 'article?', weekday, termValue('weekdayDelay', 'dayOffset')),
    sequence('article?', weekday, 'of?', relativeWeek),
    sequence(relativeWeek, comma, 'datePreposition?', 'article?', weekday),
    sequence('this', weekend),
    requiring('clauseEdge', either('at', 'datePreposition'), 'article', weekend),
    assign(buildNext(sequence('weekend')), { weekday: SATURDAY }),
    transform(
      sequence('article?', termValue('monthPosition'), 'of', either('article?', 'this'), 'weekUnit'),
      ({ value }) => (value === LAST ? { weekday: FRIDAY, canBeToday: true } : null),
    ),
  ),
);

/** "Lundi 15" is a date only when the next 15th is a Monday; otherwise the number may be an hour or a quantity. */
const weekdayWithDay = transform(sequence(weekday, digitDay), (fields, { today }) => {
  const date = resolveDate({ day: fields.day }, { today, earliestDate: today });
  return getWeekday(date) === fields.weekday ? fields : null;
});

const weekdayPrefix = sequence(optional(either(dayArticle, 'this', sequence('article?', 'next'))), weekday, comma);

const dayWithArticle = either(
  requiring('clauseEdge', dayArticle, either(ordinalDay, digitDay)),
  requiring('clauseEnd', dayArticle, day),
);

const absoluteDate = memoize(
  either(
    calendarDate,
    sequence(either(dayArticle, 'this', sequence('article?', 'next')), calendarDate),
    requiring('none', weekdayPrefix, 'dayArticle?', calendarDate),
    requiring('clauseEdge', dayArticle, numeral(/^(\d\d?)\.(\d\d)$/, readNumericDate)),
    requiring('clauseEdge', dayArticle, numericDate),
    sequence(articleIntroducesDate, dayWithArticle),
    requiring(
      'clauseEnd',
      dayArticle,
      lookahead((token) => token.type === 'number'),
      ordinalDay,
    ),
    requiring('clauseEdge', weekdayPrefix, either(ordinalDay, sequence('dayArticle', day))),
    requiring('clauseEdge', optional(either(dayArticle, 'this')), weekdayWithDay),
    sequence('dayArticle?', day, 'of?', relativeMonth),
    sequence(relativeMonth, 'datePreposition?', 'dayArticle', day),
    positionInSpecificMonth,
    requiring(
      'clauseEnd',
      'article?',
      termValue('monthPosition', 'day'),
      dateSeparator,
      either(specificMonth, sequence('article?', 'monthUnit')),
    ),
    transform(
      requiring(
        'clauseEnd',
        'article?',
        termValue('monthPosition', 'day'),
        'of?',
        either('article?', 'this'),
        'yearUnit',
      ),
      (fields) => (fields.day === LAST ? { ...fields, month: 12 } : null),
    ),
  ),
);

export const date = memoize(either(relativeDate, weekdayDate, absoluteDate));

export const holiday = transform(sequence('article?', termValue('holiday')), ({ value = 0 }) => ({
  month: Math.floor(value / 100),
  day: value % 100,
}));

/** The date after "from" or "until", where the preposition resolves every ambiguity. */
export const boundDate = memoize(
  either(
    requiring('none', date),
    dayWithArticle,
    holiday,
    sequence('article?', anyWeekday),
    requiring('clauseEnd', either(ordinalDay, digitDay)),
    requiring('clauseEdge', month, optional(year)),
  ),
);

/** Moves the date fields of `pattern` into the field `key`. */
export function nestDate(key: 'date' | 'start' | 'end', pattern: Pattern): Pattern {
  return transform(pattern, (fields) => {
    const { requirement, isAdverbial, isTopic, ...dateFields } = fields;
    return { requirement, isAdverbial, isTopic, [key]: dateFields };
  });
}

const preposition = assign('datePreposition', { isAdverbial: true });

export const datePhrase = nestDate(
  'date',
  either(
    date,
    requiring('none', preposition, either(fullWeekday, namedMonthDate)),
    sequence(preposition, either(date, dayWithArticle)),
    requiring('clauseEdge', preposition, either(ordinalDay, numericDate, holiday, weekdayAbbreviation)),
    requiring('clauseEnd', articleIntroducesDate, preposition, digitDay),
    requiring('previousMatchAndClauseEnd', either(ordinalDay, sequence(preposition, digitDay))),
    assign(
      either(
        sequence('topicPreposition', notName, either(relativeDay, nextUnit, weekdayDate, absoluteDate)),
        sequence('of', either(relativeDay, namedMonthDate, requiring('adjacentMatch', notName, fullWeekday))),
        sequence('of', weekdayPrefix, calendarDate),
        requiring('clauseEnd', 'monthPreposition', notName, fullMonth, optional(year)),
      ),
      { isTopic: true, isAdverbial: true },
    ),
  ),
);
