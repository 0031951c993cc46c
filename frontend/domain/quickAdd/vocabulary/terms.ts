/** Expressions separated by `|`. Case, accents, apostrophes and hyphens are ignored when they are looked up. */
type Expressions = string;
type ExpressionsByValue = Record<number, Expressions>;

export interface LanguageTraits {
  /** A date word may qualify the noun after it: "Sunday roast", "weekly report". */
  hasPrenominalModifiers: boolean;
  /** An article is enough to introduce a date: "el domingo" and "le 25" are dates, and "the 25" is not. */
  articleIntroducesDate: boolean;
  /** Where months are lowercase, a capital marks a name: "Julio". */
  capitalizesMonths: boolean;
}

/** The words of one language, by their role in the grammar. An empty string or object disables a role. */
export interface Vocabulary {
  traits: LanguageTraits;

  // Numbers
  cardinal: ExpressionsByValue;
  ordinal: ExpressionsByValue;
  ordinalSuffix: Expressions;
  /** Quantities that only precede a unit: "a week", "a couple of days". */
  quantifier: ExpressionsByValue;

  // Units. The value is a multiplier: a fortnight is 2 weeks.
  minuteUnit: Expressions;
  hourUnit: Expressions;
  /** Value in minutes. */
  fixedDuration: ExpressionsByValue;
  dayUnit: ExpressionsByValue;
  weekUnit: ExpressionsByValue;
  monthUnit: ExpressionsByValue;
  yearUnit: ExpressionsByValue;

  // Dates
  /** Value in days from today. */
  relativeDay: ExpressionsByValue;
  /** ISO weekday, as in the next four. */
  weekday: ExpressionsByValue;
  weekdayPlural: ExpressionsByValue;
  weekdayAbbreviation: ExpressionsByValue;
  /** Abbreviations that are also common words or names: "mer", "Sam". */
  weekdayHomonym: ExpressionsByValue;
  /** The homonyms that are a name when they have a capital. */
  firstName: Expressions;
  weekend: Expressions;
  month: ExpressionsByValue;
  monthAbbreviation: ExpressionsByValue;
  /** Day of the month, -1 being the last: "end of", "mid". */
  monthPosition: ExpressionsByValue;
  /** Value is month * 100 + day. */
  holiday: ExpressionsByValue;
  article: Expressions;
  /** Introduces a day of the month: "the 5th", "el día 5". */
  dayArticle: Expressions;
  datePreposition: Expressions;
  /** Introduces a date that may describe the title instead: "tickets for Friday". */
  topicPreposition: Expressions;
  monthPreposition: Expressions;
  this: Expressions;
  next: Expressions;
  last: Expressions;
  past: Expressions;
  /** Precedes a delay: "in 3 days". */
  in: Expressions;
  /** Follows a delay: "3 days from now". */
  fromNow: Expressions;
  /** Joins a delay to a day: "a week on Friday". */
  countedFrom: Expressions;
  /** Follows a weekday; value in days: "mardi en huit". */
  weekdayDelay: ExpressionsByValue;

  // Times
  /** Makes any number an hour: "a las 5". */
  hourPreposition: Expressions;
  /** Makes a number an hour unless a noun follows: "at 5", but "look at 5 flats". */
  at: Expressions;
  /** Makes a number an hour only after a date: "demain à 9". */
  atAfterDate: Expressions;
  /** Introduces a time that is recognisable without it. */
  timePreposition: Expressions;
  hourSuffix: Expressions;
  /** Marks an hour of the 24-hour clock. */
  exactHourSuffix: Expressions;
  timeSuffix: Expressions;
  /** 0 before noon and 12 after. */
  meridiem: ExpressionsByValue;
  namedHour: ExpressionsByValue;
  /** Value in minutes. */
  hourFraction: ExpressionsByValue;
  /** Value is the sign of the minutes: "ten past 5", "ten to 5". */
  minutesBeforeHour: ExpressionsByValue;
  /** Value is the sign of the minutes: "5 y diez", "5 menos diez". */
  minutesAfterHour: ExpressionsByValue;
  /** Value is the default hour, as in the next three. */
  dayPart: ExpressionsByValue;
  dayPartAdverbial: ExpressionsByValue;
  dayPartToday: ExpressionsByValue;
  dayPartRecurring: ExpressionsByValue;
  dayPartPreposition: Expressions;
  /** Joins an hour to a part of the day: "8h du soir". */
  dayPartConnector: Expressions;

  // Recurrence
  every: Expressions;
  other: Expressions;
  /** Makes a weekday fortnightly: "alternate Fridays", "los martes alternos". */
  alternate: Expressions;
  /** Joins a unit to its interval: "un jour sur deux". */
  outOf: Expressions;
  /** Value is the interval, as in the next three. */
  daily: ExpressionsByValue;
  weekly: ExpressionsByValue;
  monthly: ExpressionsByValue;
  yearly: ExpressionsByValue;
  /** Makes a weekday recur: "los lunes". */
  habitualArticle: Expressions;
  workday: Expressions;
  workdays: Expressions;
  weekends: Expressions;
  except: Expressions;
  frequency: ExpressionsByValue;
  frequencyUnit: Expressions;
  per: Expressions;

  // Bounds
  starting: Expressions;
  until: Expressions;
  during: Expressions;
  inclusive: Expressions;
  rangeStart: Expressions;
  rangeEnd: Expressions;

  // Context
  and: Expressions;
  of: Expressions;
  /** Words after which a date or time is a noun or a name: "the 8:15 train", "a Domingo". */
  determiner: Expressions;
  /** Words that start a new clause, so that the number before them counts nothing. */
  clauseStart: Expressions;
  measure: Expressions;
  /** Words that label a number: "page 3/4". */
  numberLabel: Expressions;
  street: Expressions;
  /** Fixed expressions that contain a date word and are no date. */
  idiom: Expressions;
  request: Expressions;
  requestParticle: Expressions;
}

export type Term = Exclude<keyof Vocabulary, 'traits'>;
