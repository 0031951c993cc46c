import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import type { Payment } from '../../domain/briefing/listPayments';
import { useFormat } from '../../hooks/useFormat';
import { getExpenseIcon } from '../expenses/expenseIcons';
import { ListRow } from '../ListRow';

interface Props {
  payment: Payment;
}

function PaymentRowContent({ payment: { title, price, expense, reminderId } }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const value = price && format.formatMoney(price.amount, price.currency);

  if (!expense) {
    return (
      <ListRow
        title={title}
        value={value}
        icon="autorenew"
        badge={{ icon: 'autorenew', label: t('briefing.renews') }}
        onPress={() => reminderId && navigation.navigate('ReminderDetail', { reminderId })}
      />
    );
  }
  const { icon, color } = getExpenseIcon(expense.icon);
  return (
    <ListRow
      title={title}
      value={value}
      icon={icon}
      iconColor={color}
      badge={{ icon: 'cash', label: t('briefing.bill') }}
      detail={t(`expenses.period.${expense.period}`)}
      onPress={() => navigation.navigate('ExpenseForm', { expenseId: expense.id })}
    />
  );
}

// Payments are rebuilt after every change, so they are compared by their fields.
export const PaymentRow = memo(PaymentRowContent, (previous, next) => shallow(previous.payment, next.payment));
