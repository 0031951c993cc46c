import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GUTTER, SPACING } from '../../constants/tokens';
import { useDefaultCurrency } from '../../hooks/useDefaultCurrency';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';
import { getCurrencyName, searchCurrencies } from '../../i18n/searchCurrencies';
import { EmptyState } from '../EmptyState';
import { getRowPosition, GroupedRow } from '../GroupedRow';
import { OptionRow } from '../OptionRow';
import { ScreenList } from '../ScreenList';
import { SearchField } from '../SearchField';

const COMMON_CURRENCIES = ['EUR', 'USD', 'GBP', 'CHF', 'CAD'];

interface Props {
  value: string;
  onSelect: (currency: string) => void;
}

/** The body of the currency sheet. The chosen currency, the region's and those in use come first. */
export function CurrencyList({ value, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const defaultCurrency = useDefaultCurrency();
  const expenses = useAppState((state) => state.data.expenses);
  const [query, setQuery] = useState('');
  const [initialValue] = useState(value);
  const codes = useMemo(() => {
    const usedCodes = expenses.map(({ price }) => price.currency);
    return searchCurrencies(query, language, [initialValue, defaultCurrency, ...usedCodes, ...COMMON_CURRENCIES]);
  }, [query, language, initialValue, defaultCurrency, expenses]);

  return (
    <>
      <SearchField label={t('expenses.currency.search')} value={query} onChangeText={setQuery} style={styles.search} />
      <ScreenList
        data={codes}
        keyExtractor={(code) => code}
        renderItem={({ item: code, index }) => (
          <GroupedRow position={getRowPosition(index, codes.length)}>
            <OptionRow
              label={getCurrencyName(code, language)}
              hint={code}
              selected={code === value}
              onPress={() => onSelect(code)}
            />
          </GroupedRow>
        )}
        ListEmptyComponent={
          <EmptyState
            compact
            icon="magnify"
            ringIcons={['currency-usd', 'currency-eur', 'currency-gbp', 'currency-jpy']}
            title={t('expenses.currency.noMatch')}
            message={t('expenses.currency.noMatchHint')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: SPACING.sm },
});
