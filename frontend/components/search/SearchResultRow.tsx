import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { getReminderStatus } from '../../domain/categories/reminderStatus';
import type { Reminder } from '../../domain/records/reminder';
import { findSnippet, highlightMatches } from '../../domain/search/highlightMatches';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormat } from '../../hooks/useFormat';
import { useOccurrenceContext } from '../../hooks/useStore';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { describeReminderStatus } from '../categories/describeReminderStatus';
import { ReminderIconTile } from '../reminders/ReminderIconTile';
import { joinLabels } from '../RowLabel';
import { RowPressable } from '../RowPressable';
import { HighlightedText } from './HighlightedText';

interface Props {
  reminder: Reminder;
  /** The folded words of the query. */
  words: readonly string[];
  onOpen: (reminderId: string) => void;
}

function SearchResultRowContent({ reminder, words, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useAppTheme();
  const format = useFormat();
  const context = useOccurrenceContext();
  const { detail, badge } = describeReminderStatus(
    { reminder, status: getReminderStatus(reminder, context) },
    t,
    format,
  );
  const snippet = findSnippet(reminder, words);
  const snippetSegments = snippet && [
    { text: `${t(`search.fields.${snippet.kind}`)} `, isMatch: false },
    ...snippet.segments,
  ];
  return (
    <RowPressable
      testID="search-result"
      aria-label={joinLabels(reminder.title, badge?.label, detail, snippetSegments?.map(({ text }) => text).join(''))}
      onPress={() => onOpen(reminder.id)}
      style={styles.row}
    >
      <ReminderIconTile reminderId={reminder.id} size={isLargeText ? SPACING.xxl : undefined} />
      <View style={styles.texts}>
        <HighlightedText variant="rowTitle" segments={highlightMatches(reminder.title, words)} />
        <View style={styles.details}>
          {badge && <Badge {...badge} />}
          <AppText variant="secondary" color="onSurfaceVariant">
            {detail}
          </AppText>
        </View>
        {snippetSegments && (
          <HighlightedText variant="secondary" numberOfLines={isLargeText ? 4 : 2} segments={snippetSegments} />
        )}
      </View>
    </RowPressable>
  );
}

export const SearchResultRow = memo(SearchResultRowContent);

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingLeft: SPACING.md },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: 2 },
});
