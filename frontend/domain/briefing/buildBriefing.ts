import { getOrCreate } from '../getOrCreate';
import { sumByCurrency } from '../money/sumByCurrency';
import { compareByLocalTime, listOccurrencesInRange } from '../occurrences/findOccurrences';
import { isFinished, type Occurrence, type OccurrenceContext } from '../occurrences/Occurrence';
import type { AppData } from '../records/appData';
import type { Money } from '../records/fields';
import { addDays, countDaysBetween, listDates } from '../time/dates';
import { toLocalDate } from '../time/timeZones';
import { listPayments, type Payment } from './listPayments';

export const BRIEFING_DAY_COUNT = 7;

/** An occurrence represents the `payment` that is linked to its reminder, so that the bill appears once. */
export type BriefingEntry =
  | { type: 'occurrence'; occurrence: Occurrence; payment?: Payment; isRenewal: boolean }
  | { type: 'payment'; payment: Payment };

/** Finished entries are listed, but neither counted nor summed. */
interface BriefingTotals {
  /** Excludes the occurrences that represent a bill. */
  reminderCount: number;
  billCount: number;
  dueTotals: Money[];
}

export interface BriefingDay extends BriefingTotals {
  date: string;
  /** Payments without a reminder first, then by time. */
  entries: BriefingEntry[];
}

export interface Briefing extends BriefingTotals {
  /** Today and the six days after it. */
  days: BriefingDay[];
  /** Absent when no day has more to do than every other. */
  busiestDate?: string;
}

export function countOpenEntries({ reminderCount, billCount }: BriefingTotals): number {
  return reminderCount + billCount;
}

export function isBillOrRenewal(entry: BriefingEntry): boolean {
  return entry.type === 'payment' || entry.payment !== undefined || entry.isRenewal;
}

function isOpen(entry: BriefingEntry): boolean {
  if (entry.type === 'payment' || !isFinished(entry.occurrence)) return true;
  // Finishing the occurrence of the last day to cancel does not pay the renewal.
  return entry.payment !== undefined && entry.occurrence.renewsOn !== undefined;
}

function sumEntries(entries: BriefingEntry[]): BriefingTotals {
  const openEntries = entries.filter(isOpen);
  const prices = openEntries.map(({ payment }) => payment?.price).filter((price) => price !== undefined);
  return {
    reminderCount: openEntries.length - prices.length,
    billCount: prices.length,
    dueTotals: sumByCurrency(prices),
  };
}

/** A reminder that falls more than half a week after a weekly bill is for the following week's. */
function isForNextPayment(occurrence: Occurrence, { expense, date }: Payment): boolean {
  return expense?.period === 'weekly' && countDaysBetween(date, occurrence.date) > 3;
}

/** Assigns each payment to the nearest unassigned occurrence of its reminder. Returns the payments by occurrence ID. */
function matchPayments(payments: Payment[], occurrences: Occurrence[]): Map<string, Payment> {
  const occurrencesByReminderId = new Map<string, Occurrence[]>();
  for (const occurrence of occurrences) {
    getOrCreate(occurrencesByReminderId, occurrence.reminderId, () => []).push(occurrence);
  }
  const paymentsByOccurrenceId = new Map<string, Payment>();
  for (const payment of payments) {
    if (payment.reminderId === undefined) continue;
    const getDistance = ({ date }: Occurrence): number => Math.abs(countDaysBetween(date, payment.date));
    const nearest = occurrencesByReminderId
      .get(payment.reminderId)
      ?.filter((occurrence) => !paymentsByOccurrenceId.has(occurrence.id) && !isForNextPayment(occurrence, payment))
      .sort((first, second) => getDistance(first) - getDistance(second))[0];
    if (nearest) paymentsByOccurrenceId.set(nearest.id, payment);
  }
  return paymentsByOccurrenceId;
}

function findBusiestDate(days: BriefingDay[]): string | undefined {
  const maxCount = Math.max(...days.map(countOpenEntries));
  const busiestDays = days.filter((day) => countOpenEntries(day) === maxCount);
  return busiestDays.length === 1 && maxCount > 1 ? busiestDays[0]?.date : undefined;
}

export function buildBriefing(data: Pick<AppData, 'expenses' | 'reminders'>, context: OccurrenceContext): Briefing {
  const today = toLocalDate(context.now, context.timeZone);
  const range = { fromDate: today, toDate: addDays(today, BRIEFING_DAY_COUNT - 1) };
  const occurrences = listOccurrencesInRange(data.reminders, range, context).sort(compareByLocalTime);
  const payments = listPayments(data, range);
  const paymentsByOccurrenceId = matchPayments(payments, occurrences);
  const matchedPayments = new Set(paymentsByOccurrenceId.values());

  const entriesByDate = new Map(listDates(range).map((date): [string, BriefingEntry[]] => [date, []]));
  for (const payment of payments) {
    if (!matchedPayments.has(payment)) entriesByDate.get(payment.date)?.push({ type: 'payment', payment });
  }
  for (const occurrence of occurrences) {
    entriesByDate.get(occurrence.localDate)?.push({
      type: 'occurrence',
      occurrence,
      payment: paymentsByOccurrenceId.get(occurrence.id),
      isRenewal: data.reminders[occurrence.reminderId]?.type === 'renewal',
    });
  }

  const days = [...entriesByDate].map(([date, entries]) => ({ date, entries, ...sumEntries(entries) }));
  return { days, busiestDate: findBusiestDate(days), ...sumEntries(days.flatMap(({ entries }) => entries)) };
}
