import { findLinkedExpense } from '../radar/findReminderPrice';
import type { AppData } from '../records/appData';
import type { Money } from '../records/fields';
import type { Reminder } from '../records/reminder';

export type SaveQuestion =
  | { type: 'healthPrivacy'; reminder: Reminder }
  | { type: 'expense'; reminder: Reminder; price: Money; action: 'add' | 'update' };

interface SaveContext {
  data: Pick<AppData, 'settings' | 'expenses'>;
  /** The renewal's price before this save. */
  previousPrice?: Money;
  /** An amount found in a document. */
  offeredPrice?: Money;
  canEditExpenses: boolean;
}

function isSamePrice(first: Money, second: Money | undefined): boolean {
  return first.amount === second?.amount && first.currency === second.currency;
}

/** Returns what to ask once `reminder` is stored. A price is offered once, and again only when it changes. */
export function findSaveQuestion(reminder: Reminder, context: SaveContext): SaveQuestion | null {
  const { data, previousPrice, offeredPrice, canEditExpenses } = context;
  if (reminder.type === 'health') {
    return data.settings.showsHealthDetailsInAlerts === undefined ? { type: 'healthPrivacy', reminder } : null;
  }
  // A purchase is paid once, so it is not a fixed expense.
  if (reminder.type === 'purchase') return null;
  const price = reminder.renewal?.price ?? offeredPrice;
  const linkedExpense = findLinkedExpense(data.expenses, reminder.id);
  if (!price || !canEditExpenses) return null;
  if (isSamePrice(price, previousPrice) || isSamePrice(price, linkedExpense?.price)) return null;
  return { type: 'expense', reminder, price, action: linkedExpense ? 'update' : 'add' };
}
