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

/**
 * Todoist exports the phrase as it was typed, without the date that it stood for. `earlier` is the same phrase read
 * `COMPARISON_DAY_COUNT` days ago, which shows what the phrase leaves open.
 */
function resolveStartDate(
  text: string,
  parsed: ParsedPhrase & { startDate: string },
  earlier: ParsedPhrase,
  today: string,
): { startDate: string; adaptation?: Adaptation } {
  const { startDate } = parsed;
  const earlierDate = earlier.startDate ?? startDate;
  if (earlierDate === startDate) return { startDate };

  if (parsed.recurrence !== 'none') {
    const earlierRule = { ...earlier, startDate: earlierDate, endDate: undefined };
    const hasSameDates = listScheduleDates(earlierRule, { fromDate: startDate, toDate: startDate }).length > 0;
    const isAnchored = hasSameDates && (parsed.interval === 1 || YEAR.test(text));
    return { startDate, adaptation: isAnchored ? undefined : { type: 'startAssumed' } };
  }

  const isSameDayOfYear = earlierDate.slice(5) === startDate.slice(5);
  if (!isSameDayOfYear) return { startDate, adaptation: { type: 'relativeDate', text } };
  if (startDate.slice(0, 4) === today.slice(0, 4) && countDaysBetween(today, startDate) <= HALF_YEAR_DAY_COUNT) {
    return { startDate };
  }
  // "5 Mar", read on 10 March, is an overdue task rather than one due in a year.
  const isOverdue =
    countDaysBetween(today, startDate) > HALF_YEAR_DAY_COUNT && startDate.slice(0, 4) > today.slice(0, 4);
  return { startDate: isOverdue ? addMonths(startDate, -12) : startDate, adaptation: { type: 'yearAssumed' } };
}

/** Reads the DATE or DEADLINE of a task. A phrase of which a word is left over is not understood. */
export function readDatePhrase({ text, languageCode, zoneName }: DatePhrase, context: ImportContext): DatePhraseResult {
  const language = LANGUAGES.find((code) => languageCode.toLowerCase().startsWith(code)) ?? context.language;
  const today = toLocalDate(context.now, context.timeZone);
  const phrase = text.replace(ISO_DATE_TIME, '$1 $2').replace('!', '');
  const parseOn = (date: string): ParsedPhrase =>
    parsePhrase(phrase, { language, locale: context.localeTag, now: `${date}T00:00` });

  const parsed = parseOn(today);
  const { title, ranges, times, startDate: parsedStartDate, ...rule } = parsed;
  if (title !== '' || parsedStartDate === null) return { status: 'notUnderstood' };
  if (rule.endDate !== undefined && rule.endDate < parsedStartDate) return { status: 'ended' };

  const earlier = parseOn(addDays(today, -COMPARISON_DAY_COUNT));
  const { startDate, adaptation } = resolveStartDate(text, { ...parsed, startDate: parsedStartDate }, earlier, today);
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
