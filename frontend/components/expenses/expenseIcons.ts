import { resolveIconName, type IconName } from '../../constants/icons';
import { DEFAULT_EXPENSE_ICON } from '../../domain/expenses/expenseForm';
import type { CategoryColor } from '../../domain/records/category';

/** The icons that a bill can have, each with its colour. */
export const EXPENSE_ICONS = [
  { icon: 'receipt-text', color: 'amber' },
  { icon: 'home', color: 'indigo' },
  { icon: 'flash', color: 'amber' },
  { icon: 'water', color: 'teal' },
  { icon: 'fire', color: 'rust' },
  { icon: 'wifi', color: 'purple' },
  { icon: 'cellphone', color: 'slate' },
  { icon: 'television', color: 'magenta' },
  { icon: 'music', color: 'green' },
  { icon: 'cloud', color: 'indigo' },
  { icon: 'car', color: 'rust' },
  { icon: 'bus', color: 'teal' },
  { icon: 'shield-check', color: 'green' },
  { icon: 'bank', color: 'slate' },
  { icon: 'school', color: 'purple' },
  { icon: 'silverware-fork-knife', color: 'amber' },
  { icon: 'dumbbell', color: 'magenta' },
  { icon: 'paw', color: 'rust' },
] as const satisfies readonly ExpenseIcon[];

interface ExpenseIcon {
  icon: IconName;
  color: CategoryColor;
}

export function getExpenseIcon(storedName: string = DEFAULT_EXPENSE_ICON): ExpenseIcon {
  return EXPENSE_ICONS.find(({ icon }) => icon === storedName) ?? { icon: resolveIconName(storedName), color: 'slate' };
}
