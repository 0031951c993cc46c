import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import type { Occurrence } from '../domain/occurrences/Occurrence';
import { canSnooze } from '../domain/radar/canSnooze';
import { findReminderPrice } from '../domain/radar/findReminderPrice';
import { describeDeadline, describeSnooze } from '../i18n/describeOccurrence';
import { useFormat } from './useFormat';
import { useAppState } from './useStore';

export interface OccurrenceFacts {
  isSnoozable: boolean;
  deadlineText?: string;
  snoozeText?: string;
  priceText?: string;
}

/** Returns what `occurrence` draws from its reminder and the clock. The caller re-renders only when a value changes. */
export function useOccurrenceFacts(occurrence: Occurrence): OccurrenceFacts {
  const { t } = useTranslation();
  const format = useFormat();
  const { price, ...facts } = useAppState(
    useShallow(({ data, now, timeZone }) => {
      const reminder = data.reminders[occurrence.reminderId];
      return {
        isSnoozable: reminder !== undefined && canSnooze(reminder, occurrence, now),
        deadlineText: reminder && describeDeadline(reminder, occurrence, t, format),
        snoozeText: describeSnooze(occurrence, timeZone, t, format),
        price: reminder && findReminderPrice(data.expenses, reminder),
      };
    }),
  );
  return { ...facts, priceText: price && format.formatMoney(price.amount, price.currency) };
}
