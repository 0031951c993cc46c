import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddRow } from '../../components/AddRow';
import { EmptyState } from '../../components/EmptyState';
import { ExpenseRow } from '../../components/expenses/ExpenseRow';
import { ExpenseTotals } from '../../components/expenses/ExpenseTotals';
import { getRowPosition, GroupedRow, type RowPosition } from '../../components/GroupedRow';
import { IconButton } from '../../components/IconButton';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { StackScreen } from '../../components/StackScreen';
import { SPACING } from '../../constants/tokens';
import type { CurrencySummary } from '../../domain/expenses/summarizeExpenses';
import type { Expense } from '../../domain/records/expense';
import { useExpenseSummaries } from '../../hooks/useExpenseSummaries';
import { usePremiumAccess } from '../../hooks/usePremiumAccess';
import type { RootScreenProps } from '../navigation/routes';

type Item =
  | { type: 'header'; key: string; currency: string; expenseCount: number }
  | { type: 'expense'; key: string; expense: Expense; position: RowPosition };

function listCurrencyItems({ currency, expenses }: CurrencySummary): Item[] {
  const rows = expenses.map((expense, index): Item => ({
    type: 'expense',
    key: expense.id,
    expense,
    position: getRowPosition(index, expenses.length),
  }));
  return rows.length > 0 ? [{ type: 'header', key: currency, currency, expenseCount: rows.length }, ...rows] : [];
}

export function ExpensesScreen({ navigation }: RootScreenProps<'Expenses'>): ReactElement {
  const { t } = useTranslation();
  const { canEdit, requirePremium } = usePremiumAccess();
  const summaries = useExpenseSummaries();
  const items = useMemo(() => summaries.flatMap(listCurrencyItems), [summaries]);
  const [mainSummary, ...otherSummaries] = summaries;

  const addExpense = (): void => requirePremium(() => navigation.navigate('ExpenseForm'));

  function openIncome(): void {
    // An existing income can be removed without Premium.
    if (mainSummary?.income) navigation.navigate('IncomeForm');
    else requirePremium(() => navigation.navigate('IncomeForm'));
  }

  function renderItem({ item }: { item: Item }): ReactElement {
    if (item.type === 'header') {
      const title = t('expenses.list.title', { currency: item.currency });
      return <SectionHeader title={title} detail={String(item.expenseCount)} />;
    }
    return (
      <GroupedRow position={item.position}>
        <ExpenseRow expense={item.expense} />
      </GroupedRow>
    );
  }

  return (
    <StackScreen
      title={t('expenses.title')}
      onBack={navigation.goBack}
      actions={mainSummary && <IconButton icon="plus" label={t('expenses.add')} onPress={addExpense} />}
      scrollable={!mainSummary}
    >
      {mainSummary ? (
        <ScreenList
          data={items}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          renderItem={renderItem}
          ListHeaderComponent={
            <ExpenseTotals mainSummary={mainSummary} otherSummaries={otherSummaries} onOpenIncome={openIncome} />
          }
          ListFooterComponent={
            canEdit ? <AddRow label={t('expenses.add')} onPress={addExpense} style={styles.addRow} /> : null
          }
        />
      ) : (
        <EmptyState
          icon="wallet"
          satellites={['water', 'flash', 'wifi', 'home', 'car']}
          title={t('expenses.empty.title')}
          message={t('expenses.empty.message')}
          action={{ icon: 'plus', label: t('expenses.add'), onPress: addExpense }}
          secondaryAction={{ label: t('expenses.income.add'), onPress: openIncome }}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  addRow: { marginTop: SPACING.md },
});
