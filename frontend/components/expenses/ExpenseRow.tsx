import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getNextDueDate } from '../../domain/expenses/dueDates';
import { getDueDateSource } from '../../domain/expenses/linkedSchedules';
import { getYearlyAmount, toMonthlyAmount } from '../../domain/expenses/summarizeExpenses';
import type { Expense } from '../../domain/records/expense';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';
import { joinDetails } from '../../i18n/describeOccurrence';
import { ListRow } from '../ListRow';
import { joinLabels } from '../RowLabel';
import { SwipeableRow } from '../SwipeableRow';
import type { SwipeAction } from '../swipeActions';
import { getExpenseIcon } from './expenseIcons';
import { useExpenseDeletion } from './useExpenseDeletion';

interface Props {
  expense: Expense;
}

/** The figure at the end is the monthly equivalent, so that the rows compare with each other. */
function ExpenseRowContent({ expense }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const deleteWithUndo = useExpenseDeletion();
  const { id, name, price, period, reminderId } = expense;
  const reminder = useAppState(({ data }) => (reminderId === undefined ? undefined : data.reminders[reminderId]));
  const { icon, color } = getExpenseIcon(expense.icon);
  const nextDueDate = getNextDueDate(getDueDateSource(expense, reminder), format.today);
  const monthlyText = format.formatMoney(toMonthlyAmount(getYearlyAmount(expense)), price.currency);
  const periodText =
    period === 'monthly'
      ? t('expenses.period.monthly')
      : t(`expenses.perPeriod.${period}`, { amount: format.formatMoney(price.amount, price.currency) });
  const shortDate = format.formatShortDate(nextDueDate).replaceAll(' ', '\u00a0');
  const detail = joinDetails(periodText, shortDate);
  const deleteAction: SwipeAction = {
    name: 'delete',
    label: t('common.actions.delete'),
    icon: 'delete',
    tone: 'error',
    onPress: () => deleteWithUndo(expense),
  };

  return (
    <SwipeableRow itemKey={id} actions={[deleteAction]}>
      <ListRow
        title={name}
        icon={icon}
        iconColor={color}
        detail={detail}
        value={monthlyText}
        accessibilityLabel={joinLabels(name, detail, t('expenses.perPeriod.monthly', { amount: monthlyText }))}
        onPress={() => navigation.navigate('ExpenseForm', { expenseId: id })}
      />
    </SwipeableRow>
  );
}

export const ExpenseRow = memo(ExpenseRowContent);
