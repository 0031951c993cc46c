import { parsePhrase, type ParsedPhrase } from '../../quickAdd/parsePhrase';
import { LANGUAGES } from '../../records/settings';
import { listScheduleDates } from '../../recurrence/listScheduleDates';
import { DEFAULT_TIME } from '../../reminders/reminderDrafts';
import { addDays, addMonths, countDaysBetween } from '../../time/dates';
import { toLocalDate } from '../../time/timeZones';
import type { Adaptation, ImportContext, Series } from '../ImportEntry';
import { toKnownZone } from '../toKnownZone';

/** Not a whole number of weeks, months or years, so a date that depends on the day of reading changes. */
const COMPARISON_DAY_COUNT = 397;
const HALF_YEAR_DAY_COUNT = 183;
const WORKDAY_COUNT = 5;
const NUMERIC_DATE = /(?:^|\s)(\d{1,2})[/.-](\d{1,2})(?:[/.-]\d{2,4})?(?=\s|$)/;
const ISO_DATE_TIME = /(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::\d\d(?:\.\d+)?)?(Z?)$/;
const YEAR = /\d{4}/;

export interface DatePhrase {
  text: string;
  /** DATE_LANG, which may be empty. */
  languageCode: string;
  /** TIMEZONE, which may be empty. */
  zoneName: string;
}

export type DatePhraseResult =
  | { status: 'understood'; series: Series; adaptations: Adaptation[] }
  | { status: 'notUnderstood' }
  | { status: 'ended' };

function isAmbiguousNumericDate(text: string): boolean {
  const [, first, second] = NUMERIC_DATE.exec(text) ?? [];
  return Number(first) <= 12 && Number(second) <= 12 && Number(first) !== Number(second);
}

type DatedPhrase = ParsedPhrase & { startDate: string };

/** Reads one phrase as if `date` were today. */
type PhraseParser = (date: string) => ParsedPhrase;

interface ResolvedStart {
  startDate: string;
  adaptation?: Adaptation;
}

function isDistant(date: string, today: string): boolean {
  return countDaysBetween(today, date) > HALF_YEAR_DAY_COUNT;
}

/** "5 Mar", read on 10 March, has just passed rather than being a year away. */
function isRecentlyPassed(date: string, today: string): boolean {
  return isDistant(date, today) && date.slice(0, 4) > today.slice(0, 4);
}

function resolveOneOffStart(
  text: string,
  { startDate }: DatedPhrase,
  parseOn: PhraseParser,
  today: string,
): ResolvedStart {
  if (text.includes(startDate.slice(0, 4))) return { startDate };
  const earlierDate = parseOn(addDays(today, -COMPARISON_DAY_COUNT)).startDate;
  if (earlierDate === startDate) return { startDate };
  if (earlierDate?.slice(5) !== startDate.slice(5)) return { startDate, adaptation: { type: 'relativeDate', text } };
  if (startDate.slice(0, 4) === today.slice(0, 4) && !isDistant(startDate, today)) return { startDate };
  return {
    startDate: isRecentlyPassed(startDate, today) ? addMonths(startDate, -12) : startDate,
    adaptation: { type: 'yearAssumed' },
  };
}

function resolveSeriesStart(text: string, parsed: DatedPhrase, parseOn: PhraseParser, today: string): ResolvedStart {
  const { startDate, endDate } = parsed;
  const hasYear = YEAR.test(text);
  if (!hasYear && parsed.recurrence !== 'yearly' && isDistant(startDate, today)) {
    const pastStartDate = isRecentlyPassed(startDate, today) ? parseOn(addMonths(startDate, -12)).startDate : null;
    return { startDate: pastStartDate ?? startDate, adaptation: { type: 'yearAssumed' } };
  }

  const earlier = parseOn(addDays(today, -COMPARISON_DAY_COUNT));
  const earlierRule = { ...earlier, startDate: earlier.startDate ?? startDate, endDate: undefined };
  const isAnchored =
    listScheduleDates(earlierRule, { fromDate: startDate, toDate: startDate }).length > 0 &&
    earlier.endDate?.slice(5) === endDate?.slice(5) &&
    (parsed.interval === 1 || hasYear);
  if (!isAnchored) return { startDate, adaptation: { type: 'startAssumed' } };
  const hasUncertainEnd = !hasYear && endDate !== undefined && isDistant(endDate, today);
  return { startDate, adaptation: hasUncertainEnd ? { type: 'yearAssumed' } : undefined };
}

/**
 * Reads the DATE or DEADLINE of a task. A phrase of which a word is left over is not understood. Todoist exports the
 * phrase as it was typed, without the date that it stood for; reading it on an earlier day too shows what it leaves open.
 */
export function readDatePhrase({ text, languageCode, zoneName }: DatePhrase, context: ImportContext): DatePhraseResult {
  const language = LANGUAGES.find((code) => languageCode.toLowerCase().startsWith(code)) ?? context.language;
  const today = toLocalDate(context.now, context.timeZone);
  const phrase = text.replace(ISO_DATE_TIME, '$1 $2').replace('!', '');
  const parseOn = (date: string): ParsedPhrase =>
    parsePhrase(phrase, { language, locale: context.localeTag, now: `${date}T00:00` });

  const parsed = parseOn(today);
  const { title, ranges, times, startDate: parsedStartDate, ...rule } = parsed;
  if (title !== '' || parsedStartDate === null) return { status: 'notUnderstood' };
  // "every 3 workdays" would read as Monday to Friday of every third week.
  if (rule.interval > 1 && rule.weekdays?.length === WORKDAY_COUNT) return { status: 'notUnderstood' };
  if (rule.endDate !== undefined && rule.endDate < parsedStartDate) return { status: 'ended' };

  const resolveStart = rule.recurrence === 'none' ? resolveOneOffStart : resolveSeriesStart;
  const { startDate, adaptation } = resolveStart(text, { ...parsed, startDate: parsedStartDate }, parseOn, today);
  const adaptations = adaptation ? [adaptation] : [];
  if (text.includes('!') && rule.recurrence !== 'none') adaptations.unshift({ type: 'completionBased' });
  if (isAmbiguousNumericDate(text)) adaptations.push({ type: 'ambiguousDate', text });

  // Todoist writes the account's zone on every task, also on those that follow the device.
  const sourceZone = ISO_DATE_TIME.exec(text)?.[3] ? 'UTC' : toKnownZone(zoneName);
  const timezone = (times.length > 0 ? sourceZone : undefined) ?? context.timeZone;
  const series: Series = {
    ...rule,
    startDate,
    times: times.length > 0 ? times : [DEFAULT_TIME],
    timezone,
    timezoneMode: timezone === context.timeZone ? 'device' : 'fixed',
  };
  return { status: 'understood', series, adaptations };
}
