import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import type { CurrencySummary } from '../../domain/expenses/summarizeExpenses';
import { splitDate } from '../../domain/time/dates';
import { useFormat } from '../../hooks/useFormat';
import { ListRow } from '../ListRow';
import { ReadOnlyBanner } from '../premium/ReadOnlyBanner';
import { RowGroup } from '../RowGroup';
import { TotalsHero } from './TotalsHero';

interface Props {
  mainSummary: CurrencySummary;
  otherSummaries: readonly CurrencySummary[];
  onOpenIncome: () => void;
}

export function ExpenseTotals({ mainSummary, otherSummaries, onOpenIncome }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const month = format.getMonthName(splitDate(format.today).month);

  function compareWithAverage({ dueThisMonthAmount, monthlyAmount, currency }: CurrencySummary): string {
    const difference = dueThisMonthAmount - monthlyAmount;
    if (difference === 0) return t('expenses.totals.atAverage');
    const amount = format.formatMoney(Math.abs(difference), currency);
    return t(difference > 0 ? 'expenses.totals.aboveAverage' : 'expenses.totals.belowAverage', { amount });
  }

  function describeOtherTotals({ currency, yearlyAmount, dueThisMonthAmount }: CurrencySummary): string {
    return [
      t('expenses.perPeriod.yearly', { amount: format.formatMoney(yearlyAmount, currency) }),
      t('expenses.totals.dueAmountInMonth', { amount: format.formatMoney(dueThisMonthAmount, currency), month }),
    ].join('\n');
  }

  const hasMainExpenses = mainSummary.expenses.length > 0;
  return (
    <View style={styles.container}>
      <ReadOnlyBanner />
      <TotalsHero summary={mainSummary} onOpenIncome={onOpenIncome} />
      {(hasMainExpenses || otherSummaries.length > 0) && (
        <RowGroup>
          {hasMainExpenses && (
            <ListRow
              title={t('expenses.totals.dueInMonth', { month })}
              detail={compareWithAverage(mainSummary)}
              value={format.formatMoney(mainSummary.dueThisMonthAmount, mainSummary.currency)}
            />
          )}
          {otherSummaries.map((summary) => (
            <ListRow
              key={summary.currency}
              title={t('expenses.totals.monthly', { currency: summary.currency })}
              detail={describeOtherTotals(summary)}
              value={format.formatMoney(summary.monthlyAmount, summary.currency)}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
});
