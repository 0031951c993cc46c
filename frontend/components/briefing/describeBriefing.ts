import type { TFunction } from 'i18next';

import type { Briefing } from '../../domain/briefing/buildBriefing';
import type { Money } from '../../domain/records/fields';
import { getWeekday } from '../../domain/time/dates';
import type { Formatters } from '../../i18n/createFormatters';
import { joinDetails } from '../../i18n/describeOccurrence';

/** "€134.89 and $30.00 due". Returns undefined for no totals. */
export function describeDueTotals(totals: readonly Money[], t: TFunction, format: Formatters): string | undefined {
  if (totals.length === 0) return undefined;
  const amounts = format.formatList(totals.map(({ amount, currency }) => format.formatMoney(amount, currency)));
  return t('briefing.due', { amounts });
}

/** "9 reminders, 2 bills" */
export function describeCounts({ reminderCount, billCount }: Briefing, t: TFunction): string {
  const counts = [
    reminderCount > 0 && t('briefing.reminderCount', { count: reminderCount }),
    billCount > 0 && t('briefing.billCount', { count: billCount }),
  ];
  return counts.filter(Boolean).join(', ') || t('briefing.clear');
}

/** "€134.89 due · busiest on Monday" */
export function describeHighlights({ dueTotals, busiestDate }: Briefing, t: TFunction, format: Formatters): string {
  const dueText = describeDueTotals(dueTotals, t, format) ?? t('briefing.nothingDue');
  if (busiestDate === undefined) return dueText;
  return joinDetails(
    dueText,
    busiestDate === format.today
      ? t('briefing.busiestToday')
      : t('briefing.busiest', { weekday: format.getWeekdayName(getWeekday(busiestDate)) }),
  );
}
