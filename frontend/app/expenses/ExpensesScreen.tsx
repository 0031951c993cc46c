import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddRow } from '../../components/AddRow';
import { EmptyState } from '../../components/EmptyState';
import { ExpenseRow } from '../../components/expenses/ExpenseRow';
import { ExpenseTotals } from '../../components/expenses/ExpenseTotals';
import { GroupedRow } from '../../components/GroupedRow';
import { IconButton } from '../../components/IconButton';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { listSectionItems, type SectionItem } from '../../components/sectionItems';
import { StackScreen } from '../../components/StackScreen';
import { SPACING } from '../../constants/tokens';
import type { Expense } from '../../domain/records/expense';
import { useExpenseSummaries } from '../../hooks/useExpenseSummaries';
import { usePremiumAccess } from '../../hooks/usePremiumAccess';
import type { RootScreenProps } from '../navigation/routes';

export function ExpensesScreen({ navigation }: RootScreenProps<'Expenses'>): ReactElement {
  const { t } = useTranslation();
  const { canEdit, requirePremium } = usePremiumAccess();
  const summaries = useExpenseSummaries();
  const items = useMemo(
    () => summaries.flatMap(({ currency, expenses }) => listSectionItems(currency, expenses, ({ id }) => id)),
    [summaries],
  );
  const [mainSummary, ...otherSummaries] = summaries;

  const addExpense = (): void => requirePremium(() => navigation.navigate('ExpenseForm'));

  function openIncome(): void {
    // An existing income can be removed without Premium.
    if (mainSummary?.income) navigation.navigate('IncomeForm');
    else requirePremium(() => navigation.navigate('IncomeForm'));
  }

  function renderItem({ item }: { item: SectionItem<string, Expense> }): ReactElement {
    if (item.type === 'header') {
      const title = t('expenses.list.title', { currency: item.header });
      return <SectionHeader title={title} detail={String(item.rowCount)} />;
    }
    return (
      <GroupedRow position={item.position}>
        <ExpenseRow expense={item.row} />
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
          ringIcons={['water', 'flash', 'wifi', 'home', 'car']}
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
