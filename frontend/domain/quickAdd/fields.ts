import type { MonthlyRule } from '../records/schedule';

/** The value of `day` for the last day of a month, and of `ordinal` for its last weekday. */
export const LAST = -1;

/** A date as it was written, before it is resolved against today. */
export interface DateFields {
  dayOffset?: number;
  /** Calendar weeks from the current one. */
  weekOffset?: number;
  monthOffset?: number;
  weekday?: number;
  /** "This Friday" can be today; a bare "Friday" cannot. */
  canBeToday?: boolean;
  ordinal?: Extract<MonthlyRule, { ordinal: number }>['ordinal'];
  day?: number;
  month?: number;
  year?: number;
}

/** A time as it was written. It has an `hour`, a `dayPart` or both. */
export interface TimeFields {
  hour?: number;
  /** Negative in "quarter to 6". */
  minute?: number;
  /** 0 before noon and 12 after. */
  meridiem?: number;
  /** The default hour of the part of the day. */
  dayPart?: number;
  /** True when the notation is that of the 24-hour clock: "06:10", "6h10". */
  isExact?: boolean;
}

export interface Span {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

/** What a phrase states about its schedule. Each property is stated at most once. */
export interface ScheduleFields {
  date?: DateFields;
  times?: TimeFields[];
  minuteOffset?: number;
  period?: Span;
  /** The N of "every N hours". */
  hourInterval?: number;
  /** The N of "N times a day". */
  frequency?: number;
  weekdays?: number[];
  excludedWeekdays?: number[];
  start?: DateFields;
  end?: DateFields;
  duration?: Span;
}

/**
 * The context that an ambiguous match needs:
 * - `clauseEnd`: the phrase's end, punctuation, a new clause or another match follows it.
 * - `clauseEdge`: as `clauseEnd`, or it opens the phrase or follows another match.
 * - `adjacentMatch`: another match precedes or follows it.
 * - `previousMatch`: another match precedes it.
 * - `previousMatchAndClauseEnd`: both `previousMatch`, with no comma between, and `clauseEnd`.
 */
export type Requirement =
  'none' | 'clauseEnd' | 'clauseEdge' | 'adjacentMatch' | 'previousMatch' | 'previousMatchAndClauseEnd';

/** Everything that a grammar pattern can produce. */
export interface Fields extends DateFields, TimeFields, ScheduleFields {
  /** The number or term value just read, until `capture` names it. */
  value?: number;
  count?: number;
  span?: Span;
  requirement?: Requirement;
  /** True when the match cannot be a noun, because of a preposition or its own wording. */
  isAdverbial?: boolean;
  /** True when the match may describe the title, so that any other match takes precedence. */
  isTopic?: boolean;
  /** True when the schedule holds only part of what the words say, so that they also stay in the title. */
  isPartial?: boolean;
}
