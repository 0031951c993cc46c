import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SearchResults } from '../../components/search/SearchResults';
import { SearchField } from '../../components/SearchField';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { GUTTER, SPACING } from '../../constants/tokens';
import type { RootScreenProps } from '../navigation/routes';

export function SearchScreen({ navigation }: RootScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const header = (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label={t('common.actions.back')} onPress={() => navigation.goBack()} />
      <SearchField
        autoFocus
        label={t('common.actions.search')}
        value={query}
        maxLength={MAX_TITLE_LENGTH}
        onChangeText={setQuery}
        style={styles.field}
      />
    </View>
  );
  return (
    <ScreenLayout testID="search-screen" scrollable={false} header={header}>
      <SearchResults query={query} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.xs, paddingRight: GUTTER },
  field: { flex: 1 },
});
