import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../../constants/tokens';
import type { ReminderChoice } from '../../domain/expenses/expenseForm';
import { listLinkableReminders } from '../../domain/expenses/expenseLinks';
import { foldText } from '../../domain/text/foldText';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';
import { describeRecurrence } from '../../i18n/describeSchedule';
import { getRowPosition, GroupedRow } from '../GroupedRow';
import { Note } from '../Note';
import { OptionRow } from '../OptionRow';
import { ReminderIconTile } from '../reminders/ReminderIconTile';
import { RowGroup } from '../RowGroup';
import { ScreenList } from '../ScreenList';
import { SearchField } from '../SearchField';
import { SectionHeader } from '../SectionHeader';

interface Props {
  expenseId: string;
  value: ReminderChoice;
  onSelect: (choice: ReminderChoice) => void;
}

/** The body of the sheet that links a bill to a reminder. The search field comes first, so the keyboard cannot cover it. */
export function ReminderChoiceList({ expenseId, value, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const reminders = useAppState((state) => state.data.reminders);
  const expenses = useAppState((state) => state.data.expenses);
  const [query, setQuery] = useState('');
  const linkableReminders = useMemo(
    () =>
      listLinkableReminders({ reminders, expenses }, expenseId).sort((first, second) =>
        format.compareText(first.title, second.title),
      ),
    [reminders, expenses, expenseId, format],
  );
  const foldedQuery = foldText(query.trim());
  const matches = linkableReminders.filter(({ title }) => foldText(title).includes(foldedQuery));

  const header = (
    <View>
      <RowGroup>
        <OptionRow
          icon="bell-plus"
          label={t('expenses.reminder.new')}
          hint={t('expenses.reminder.newHint')}
          selected={value.type === 'new'}
          onPress={() => onSelect({ type: 'new' })}
        />
        <OptionRow
          icon="bell-off"
          label={t('expenses.reminder.none')}
          hint={t('expenses.reminder.noneHint')}
          selected={value.type === 'none'}
          onPress={() => onSelect({ type: 'none' })}
        />
      </RowGroup>
      {linkableReminders.length > 0 && <SectionHeader title={t('expenses.reminder.existing')} />}
    </View>
  );

  return (
    <>
      {linkableReminders.length > 0 && (
        <SearchField
          label={t('expenses.reminder.search')}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <ScreenList
        data={matches}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={foldedQuery ? null : header}
        ListEmptyComponent={foldedQuery ? <Note icon="magnify" message={t('expenses.reminder.noMatch')} /> : null}
        renderItem={({ item: reminder, index }) => (
          <GroupedRow position={getRowPosition(index, matches.length)}>
            <OptionRow
              leading={<ReminderIconTile reminderId={reminder.id} />}
              label={reminder.title}
              hint={describeRecurrence(reminder, t, format)}
              selected={value.type === 'existing' && value.reminderId === reminder.id}
              onPress={() => onSelect({ type: 'existing', reminderId: reminder.id })}
            />
          </GroupedRow>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: SPACING.sm },
});
