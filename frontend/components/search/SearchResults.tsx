import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { toSingleLine } from '../../domain/checklist/checklistText';
import type { Reminder } from '../../domain/records/reminder';
import { searchReminders, splitQuery } from '../../domain/search/searchReminders';
import { useAppState } from '../../hooks/useStore';
import { EmptyState } from '../EmptyState';
import { getRowPosition, GroupedRow } from '../GroupedRow';
import { ScreenList } from '../ScreenList';
import { SectionHeader } from '../SectionHeader';
import { SearchResultRow } from './SearchResultRow';

const RING_ICONS: IconName[] = ['format-title', 'note-text', 'format-list-checks', 'pill'];

interface Props {
  query: string;
}

export function SearchResults({ query }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reminders = useAppState((state) => state.data.reminders);
  const words = useMemo(() => splitQuery(query), [query]);
  const results = useMemo(() => searchReminders(reminders, words), [reminders, words]);
  const listRef = useRef<FlashListRef<Reminder>>(null);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [words]);

  const openReminder = useCallback(
    (reminderId: string) => {
      Keyboard.dismiss();
      navigation.navigate('ReminderDetail', { reminderId });
    },
    [navigation],
  );

  const title = toSingleLine(query);
  function openEditor(): void {
    Keyboard.dismiss();
    navigation.navigate('Editor', { draft: { title } });
  }

  const emptyState =
    words.length === 0 ? (
      <EmptyState
        compact
        icon="magnify"
        ringIcons={RING_ICONS}
        title={t('search.intro.title')}
        message={t('search.intro.message')}
      />
    ) : (
      <EmptyState
        compact
        icon="magnify-close"
        ringIcons={RING_ICONS}
        title={t('search.noResults.title', { query: title })}
        message={t('search.noResults.message')}
        action={{ label: t('search.noResults.create'), icon: 'plus', onPress: openEditor }}
      />
    );

  return (
    <ScreenList
      ref={listRef}
      data={results}
      keyboardDismissMode="on-drag"
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <GroupedRow position={getRowPosition(index, results.length)}>
          <SearchResultRow reminder={item} words={words} onOpen={openReminder} />
        </GroupedRow>
      )}
      ListHeaderComponent={
        <View aria-live="polite">
          {results.length > 0 && <SectionHeader title={t('search.resultCount', { count: results.length })} />}
        </View>
      }
      ListEmptyComponent={emptyState}
    />
  );
}
