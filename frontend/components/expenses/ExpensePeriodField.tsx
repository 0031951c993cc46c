import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ExpenseFormValues, ValidExpenseForm } from '../../domain/expenses/expenseForm';
import { getYearlyAmount, toMonthlyAmount } from '../../domain/expenses/summarizeExpenses';
import { parseAmount } from '../../domain/money/parseAmount';
import { EXPENSE_PERIODS } from '../../domain/records/expense';
import { useFormat } from '../../hooks/useFormat';
import { FieldError } from '../FieldError';
import { Note } from '../Note';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';
import { ValueRow } from '../ValueRow';

interface Props {
  control: Control<ExpenseFormValues, unknown, ValidExpenseForm>;
  editable: boolean;
}

/** The period, and what the typed amount then comes to a month and a year. */
export function ExpensePeriodField({ control, editable }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { text, currency } = useWatch({ control, name: 'price' });
  const { field, fieldState } = useController({ control, name: 'period' });
  const period = field.value;
  const amount = parseAmount(text, { currency, locale: format.localeTag });
  const yearlyAmount = period && amount !== null ? getYearlyAmount({ period, price: { amount, currency } }) : null;

  return (
    <>
      {editable ? (
        <Section title={t('expenses.form.period')}>
          <SegmentedControl
            label={t('expenses.form.period')}
            options={EXPENSE_PERIODS.map((value) => ({ value, label: t(`expenses.form.periodUnit.${value}`) }))}
            value={period}
            onChange={field.onChange}
          />
          <FieldError message={fieldState.invalid ? t('expenses.form.periodRequired') : undefined} />
        </Section>
      ) : (
        <RowGroup>
          <ValueRow
            icon="repeat"
            label={t('expenses.form.period')}
            value={period ? t(`expenses.form.periodUnit.${period}`) : ''}
          />
        </RowGroup>
      )}
      {yearlyAmount !== null && (
        <Note
          icon="calculator"
          message={t('expenses.form.equivalents', {
            monthly: format.formatMoney(toMonthlyAmount(yearlyAmount), currency),
            yearly: format.formatMoney(yearlyAmount, currency),
          })}
        />
      )}
    </>
  );
}
