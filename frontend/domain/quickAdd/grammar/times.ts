import type { Fields } from '../fields';
import { MAX_ABBREVIATION_LENGTH, type Token } from '../tokenizePhrase';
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
  repeat,
  requiring,
  sequence,
  skip,
  termValue,
  transform,
} from './combinators';
import { minuteSpan, number, numberWord } from './quantities';

/** Above the limit of daily times, so that an overlong list is read whole and then refused. */
const MAX_LIST_LENGTH = 24;
const COMMON_DURATION_HOURS = ['1', '2', '3', '24'];

function readClock([hourText = '', minuteText = '0']: string[]): Fields | null {
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  return hour <= 24 && minute < 60 ? { hour, minute, isExact: hourText.startsWith('0') } : null;
}

const joined = lookahead((token) => token.isJoined);
const digitHour = numeral(/^(\d\d?)$/, readClock);
const hour = memoize(either(digitHour, capture('hour', numberWord, 1, 24)));
const colonClock = numeral(/^(\d\d?):(\d\d)(?::00)?$/, readClock);
const dotClock = numeral(/^(\d\d?)[.,](\d\d)$/, readClock);
const compactClock = numeral(/^(\d\d?)([0-5][05])$/, readClock);
const namedHour = assign(termValue('namedHour', 'hour'), { isExact: true });

const digitMinute = numeral(/^([0-5]\d)$/, ([text]) => ({ minute: Number(text) }));
const minute = either(digitMinute, capture('minute', numberWord, 5, 59));
const minuteAmount = either(
  termValue('hourFraction', 'minute'),
  sequence(capture('minute', number, 1, 59), 'minuteUnit?'),
);

function applySign(pattern: Pattern): Pattern {
  return transform(pattern, ({ value = 1, minute: amount = 0 }) => ({ minute: value * amount }));
}

// People round spoken minutes, so "a las 9 y 21" is two hours.
const minutesAfterHour = transform(applySign(sequence(termValue('minutesAfterHour'), minuteAmount)), (fields) =>
  (fields.minute ?? 0) % 5 === 0 ? fields : null,
);
const minutesBeforeHour = applySign(sequence(minuteAmount, termValue('minutesBeforeHour')));
const hourWithoutMinute = transform(either(hour, namedHour), ({ minute: _, ...fields }) => fields);

const hourWithSuffix = sequence(hour, either('hourSuffix', assign('exactHourSuffix', { isExact: true })));

/** A clock reading whose notation is enough to recognise it. */
const markedClock = memoize(
  either(
    colonClock,
    sequence(either(colonClock, dotClock), either('hourSuffix', 'exactHourSuffix')),
    sequence(
      hourWithSuffix,
      optional(either(assign(sequence(joined, digitMinute, 'minuteUnit?'), { isExact: true }), minutesAfterHour)),
    ),
    requiring('clauseEnd', hourWithSuffix, minute),
    sequence(namedHour, optional(either(minutesAfterHour, requiring('clauseEnd', minute)))),
  ),
);

/** A clock reading that could be a quantity or a price. */
const bareClock = memoize(
  either(
    hour,
    dotClock,
    sequence(hour, minutesAfterHour),
    sequence(hour, optional(literal('-')), minute),
    sequence(minutesBeforeHour, hourWithoutMinute),
    // British "half 7" is 07:30.
    sequence(capture('minute', termValue('hourFraction'), 30, 30), hourWithoutMinute),
  ),
);

const dayPart = termValue('dayPart', 'dayPart');
const hourQualifier = either(termValue('meridiem', 'meridiem'), sequence('dayPartConnector', dayPart));

const explicitClock = memoize(
  either(
    sequence(markedClock, 'timeSuffix?'),
    requiring('none', either(markedClock, bareClock, compactClock), hourQualifier, 'timeSuffix?'),
    sequence(
      applySign(sequence(termValue('hourFraction', 'minute'), termValue('minutesBeforeHour'))),
      hourWithoutMinute,
    ),
  ),
);

const anyPreposition = either('hourPreposition', 'at', 'timePreposition');

const introducedClock = memoize(
  assign(
    either(
      sequence(anyPreposition, explicitClock),
      sequence('hourPreposition', bareClock, 'timeSuffix?'),
      requiring('clauseEdge', 'at', either(bareClock, compactClock), 'timeSuffix?'),
      requiring('previousMatchAndClauseEnd', 'atAfterDate', bareClock),
    ),
    { isAdverbial: true },
  ),
);

/** "courir 1h", "dormir 8 heures". */
function canBeDuration(token: Token, { tokens, terms }: GrammarInput, index: number): boolean {
  if (!terms[index + 1]?.hourUnit) return false;
  return COMMON_DURATION_HOURS.includes(token.text) || (tokens[index + 1]?.text.length ?? 0) > MAX_ABBREVIATION_LENGTH;
}

const unintroducedClock = either(
  sequence(
    lookahead((token, input, index) => !canBeDuration(token, input, index)),
    explicitClock,
  ),
  transform(sequence(lookahead(canBeDuration), explicitClock), (fields) =>
    fields.dayPart === undefined ? { ...fields, requirement: 'previousMatch' } : fields,
  ),
  requiring('previousMatch', dotClock),
  requiring('previousMatchAndClauseEnd', bareClock),
);

/** Moves the time fields of `pattern` into a one-element `times` list. */
function nestTime(pattern: Pattern): Pattern {
  return transform(pattern, ({ requirement = 'none', isAdverbial, ...time }) => ({
    requirement,
    ...(isAdverbial && { isAdverbial }),
    times: [time],
  }));
}

const introducedDayPart = assign(
  either(sequence('dayPartPreposition', dayPart), termValue('dayPartAdverbial', 'dayPart')),
  { isAdverbial: true },
);
const clockAfterDayPart = optional(either(introducedClock, explicitClock));

export const dayPartTime = memoize(nestTime(sequence(dayPart, clockAfterDayPart)));
export const recurringDayPartTime = nestTime(sequence(termValue('dayPartRecurring', 'dayPart'), clockAfterDayPart));

const time = memoize(
  nestTime(
    either(introducedClock, unintroducedClock, sequence(requiring('clauseEdge', introducedDayPart), clockAfterDayPart)),
  ),
);

const separator = either(sequence(optional(literal(',')), 'and'), literal(',', '/'));

/** Within a list, "14 y 20" is two hours. */
const listedClock = either(
  hour,
  dotClock,
  transform(bareClock, (fields) => ((fields.hour ?? 0) <= 12 ? fields : null)),
);

const laterTime = memoize(
  either(
    nestTime(either(introducedClock, explicitClock, requiring('clauseEnd', listedClock))),
    nestTime(sequence(introducedDayPart, clockAfterDayPart)),
    sequence('every?', dayPartTime),
    recurringDayPartTime,
  ),
);

/** The rest of a list of times: ", 14h et 20h". */
export const laterTimes = repeat(
  either(sequence(separator, laterTime), nestTime(explicitClock), sequence(dayPartTime, separator, dayPartTime)),
  MAX_LIST_LENGTH,
);

/** "2-4pm", "de 14h à 16h". A reminder has no end time, so only the start is read. */
const timeRange = transform(
  either(
    sequence(
      optional(either('rangeStart', anyPreposition)),
      nestTime(either(explicitClock, hour, dotClock)),
      either('rangeEnd', 'until', literal('-', '–')),
      nestTime(explicitClock),
    ),
    requiring(
      'previousMatchAndClauseEnd',
      'rangeStart',
      nestTime(either(explicitClock, hour)),
      'rangeEnd',
      nestTime(hour),
    ),
  ),
  ({ times: [first, last] = [], requirement }) => {
    if (first?.hour === undefined || last?.hour === undefined) return null;
    const inherited = first.hour % 12 <= last.hour % 12 ? { meridiem: last.meridiem, dayPart: last.dayPart } : {};
    return { times: [{ ...inherited, ...first }], requirement, isPartial: true };
  },
);

export const timePhrase = either(
  timeRange,
  time,
  sequence(time, laterTimes),
  requiring('previousMatch', nestTime(dayPart)),
  transform(sequence(nestTime(dayPart), laterTimes), (fields) =>
    fields.times?.every((item) => item.dayPart !== undefined || item.hour === 12) ? fields : null,
  ),
  transform(either(sequence('in', minuteSpan, 'fromNow?'), sequence(minuteSpan, 'fromNow')), ({ value }) => ({
    minuteOffset: value,
    isAdverbial: true,
  })),
);

/** "tonight", "ce matin". */
export const dayPartTodayPhrase = assign(
  sequence(
    optional(either('datePreposition', assign('topicPreposition', { isTopic: true }))),
    nestTime(either(termValue('dayPartToday', 'dayPart'), sequence('this', dayPart))),
  ),
  { date: { dayOffset: 0 }, isAdverbial: true },
);

/** Durations that contain something like a time: "pendant 2h", "2h de route". */
export const durationPhrase = skip(
  either(
    sequence('during', capture('count', minuteSpan, 1, 6 * 60)),
    sequence(capture('count', minuteSpan, 1, 6 * 60), 'of'),
  ),
);
