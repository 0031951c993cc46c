import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import type { CurrencySummary } from '../../domain/expenses/summarizeExpenses';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../AppText';
import { HeroButton } from '../HeroButton';
import { HeroCard } from '../HeroCard';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';

/** A longer amount does not fit the hero figure at 320 dp, and takes the title's size. */
const MAX_FIGURE_LENGTH = 11;

interface Props {
  summary: CurrencySummary;
  onOpenIncome: () => void;
}

export function TotalsHero({ summary, onOpenIncome }: Props): ReactElement {
  const { currency, monthlyAmount, yearlyAmount, income } = summary;
  const { t } = useTranslation();
  const format = useFormat();
  const monthlyText = format.formatMoney(monthlyAmount, currency);
  const isShortfall = income !== undefined && income.remainderAmount < 0;

  function renderAmount(label: string, amount: number): ReactElement {
    return (
      <AppText variant="secondary" color="onHero">
        {label}{' '}
        <AppText variant="label" color="onHero">
          {format.formatMoney(amount, currency)}
        </AppText>
      </AppText>
    );
  }

  return (
    <HeroCard
      testID="expense-totals"
      overline={t('expenses.totals.monthly', { currency })}
      {...(monthlyText.length > MAX_FIGURE_LENGTH ? { title: monthlyText } : { figure: monthlyText })}
      detail={t('expenses.perPeriod.yearly', { amount: format.formatMoney(yearlyAmount, currency) })}
      actions={
        <HeroButton
          variant={income ? 'secondary' : 'accent'}
          icon={income ? 'pencil' : 'cash-plus'}
          label={t(income ? 'expenses.income.title' : 'expenses.income.add')}
          onPress={onOpenIncome}
        />
      }
    >
      {income && (
        <>
          <ProgressBar
            variant="hero"
            progress={monthlyAmount / income.amount}
            label={t('expenses.totals.incomeShare')}
          />
          <View style={styles.balance}>
            {renderAmount(t('expenses.totals.income'), income.amount)}
            <View style={styles.remainder}>
              {isShortfall && <Icon name="alert" size={16} color="onHero" />}
              {renderAmount(
                t(isShortfall ? 'expenses.totals.shortfall' : 'expenses.totals.remainder'),
                Math.abs(income.remainderAmount),
              )}
            </View>
          </View>
        </>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  balance: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  remainder: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
