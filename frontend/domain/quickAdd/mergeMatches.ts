import { MAX_DAILY_TIME_COUNT, MAX_INTERVAL } from '../../constants/limits';
import type { ScheduleFields } from './fields';
import type { PhraseMatch } from './findMatches';
import { combineTimes } from './resolveTimes';

export interface MergedMatches {
  fields: ScheduleFields;
  /** The matches that `fields` represents, in phrase order. */
  matches: PhraseMatch[];
}

const EXCLUSIVE_KEYS = [
  'date',
  'minuteOffset',
  'hourInterval',
  'frequency',
  'weekdays',
  'excludedWeekdays',
  'start',
  'end',
  'duration',
] as const satisfies (keyof ScheduleFields)[];

/** Of two conflicting matches, the one with the higher sum of weights is kept. */
const RANK_WEIGHTS = { recurrence: 8, atEdge: 3, adverbial: 2, ambiguous: -1, topic: -6 };

function isContradictory(fields: ScheduleFields): boolean {
  const { date, times, period, weekdays, excludedWeekdays, minuteOffset, hourInterval, end, duration } = fields;
  const isEveryDay = !period || (period.unit === 'day' && period.count === 1);
  const allowsWeekdays = isEveryDay || period.unit === 'week';
  return Boolean(
    (minuteOffset !== undefined && (times || (date && date.dayOffset !== 0))) ||
    (end && duration) ||
    ((weekdays || excludedWeekdays) && !allowsWeekdays) ||
    (hourInterval && (weekdays || !isEveryDay)) ||
    (period && period.count > MAX_INTERVAL) ||
    (period?.unit === 'year' && date?.ordinal !== undefined) ||
    (times && times.length > MAX_DAILY_TIME_COUNT) ||
    (excludedWeekdays && listRemainingWeekdays(fields)?.length === 0),
  );
}

/** Returns null when `added` restates or contradicts `fields`. */
function addFields(fields: ScheduleFields, added: ScheduleFields): ScheduleFields | null {
  if (EXCLUSIVE_KEYS.some((key) => fields[key] !== undefined && added[key] !== undefined)) return null;
  const { period } = fields;
  if (period && added.period && (period.unit !== added.period.unit || period.count !== added.period.count)) {
    // "Every morning" adds only a time to "every 2 days".
    if (!added.times || period.unit !== 'day') return null;
  }
  const times = fields.times && added.times ? combineTimes(fields.times, added.times) : (fields.times ?? added.times);
  if (times === null) return null;
  const merged = { ...fields, ...added, times, period: period ?? added.period };
  return isContradictory(merged) ? null : merged;
}

/** Returns the stated weekdays without the excluded ones, or `undefined` when the phrase names none. */
export function listRemainingWeekdays({ weekdays, excludedWeekdays }: ScheduleFields): number[] | undefined {
  if (!weekdays && !excludedWeekdays) return undefined;
  return [1, 2, 3, 4, 5, 6, 7].filter((day) => (weekdays?.includes(day) ?? true) && !excludedWeekdays?.includes(day));
}

/** People put the schedule before or after the title, so a date within the title ranks lower. */
function rankMatch(match: PhraseMatch, matches: PhraseMatch[], tokenCount: number): number {
  const countTokens = (group: PhraseMatch[]): number => group.reduce((sum, { start, end }) => sum + end - start, 0);
  const isAtEdge =
    countTokens(matches.filter(({ end }) => end <= match.start)) === match.start ||
    countTokens(matches.filter(({ start }) => start >= match.end)) === tokenCount - match.end;
  const { isTopic, isAdverbial, requirement = 'none' } = match.fields;
  return (
    (match.kind === 'recurrence' ? RANK_WEIGHTS.recurrence : 0) +
    (isAtEdge ? RANK_WEIGHTS.atEdge : 0) +
    (isAdverbial ? RANK_WEIGHTS.adverbial : 0) +
    (requirement === 'none' ? 0 : RANK_WEIGHTS.ambiguous) +
    (isTopic ? RANK_WEIGHTS.topic : 0)
  );
}

function mergeCompatible(rankedMatches: PhraseMatch[]): MergedMatches {
  let fields: ScheduleFields = {};
  const matches: PhraseMatch[] = [];
  for (const match of rankedMatches) {
    const merged = addFields(fields, match.fields);
    if (!merged) continue;
    fields = merged;
    matches.push(match);
  }
  return { fields, matches: matches.sort((first, second) => first.start - second.start) };
}

/** "At 8 and 20" and "at 8 for 10 days" are daily without saying so. */
function impliesDaily({ times, date, start, end, duration, hourInterval }: ScheduleFields): boolean {
  if (!times) return false;
  return Boolean(hourInterval) || (!date && (times.length > 1 || Boolean(duration) || Boolean(end && !start)));
}

function isRepresentable({ fields: stated }: PhraseMatch, fields: ScheduleFields): boolean {
  const isRecurring = Boolean(fields.period ?? fields.weekdays);
  if (stated.hourInterval) {
    return (
      fields.times?.length === 1 && 24 % stated.hourInterval === 0 && 24 / stated.hourInterval <= MAX_DAILY_TIME_COUNT
    );
  }
  if (stated.excludedWeekdays || stated.duration || (stated.end && !stated.start)) return isRecurring;
  return isRecurring || !(stated.start && (fields.date || fields.minuteOffset));
}

function mergeRepresentable(rankedMatches: PhraseMatch[], canImplyDaily: boolean): MergedMatches {
  const merged = mergeCompatible(rankedMatches);
  if (canImplyDaily && impliesDaily(merged.fields)) merged.fields.period ??= { unit: 'day', count: 1 };
  const unrepresentable = merged.matches.filter((match) => !isRepresentable(match, merged.fields));
  if (unrepresentable.length === 0) return merged;
  // Leaving out "every 5 hours" also removes the recurrence that "for 3 days" relied on.
  const remainingMatches = rankedMatches.filter((match) => !unrepresentable.includes(match));
  return mergeRepresentable(remainingMatches, canImplyDaily);
}

function isPartial({ fields: stated }: PhraseMatch, fields: ScheduleFields): boolean {
  const weekdays = listRemainingWeekdays(fields);
  const isDaily = weekdays ? weekdays.length === 7 : fields.period?.unit === 'day';
  if (stated.times && stated.times.length > 1 && !isDaily) return true;
  if (stated.end && !fields.period && !weekdays) return true;
  if (stated.frequency && stated.frequency > 1) {
    return stated.frequency !== (isDaily ? fields.times?.length : weekdays?.length);
  }
  return Boolean(stated.isPartial);
}

/**
 * Merges `candidates` into one description of the schedule. A match that loses a conflict or that no schedule can
 * represent is left out, so its words stay in the title.
 */
export function mergeMatches(candidates: PhraseMatch[], tokenCount: number, canImplyDaily: boolean): MergedMatches {
  const rankedMatches = candidates
    .map((match) => ({ match, rank: rankMatch(match, candidates, tokenCount) }))
    .sort((first, second) => second.rank - first.rank || second.match.start - first.match.start)
    .map(({ match }) => match);

  const merged = mergeRepresentable(rankedMatches, canImplyDaily);
  const { fields } = merged;
  const matches = merged.matches.map((match) => ({
    ...match,
    fields: { ...match.fields, isPartial: isPartial(match, fields) },
  }));
  return { fields, matches };
}
