import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import {
  BRIEFING_DAY_COUNT,
  isBillOrRenewal,
  type BriefingDay,
  type BriefingEntry,
} from '../../domain/briefing/buildBriefing';
import { addDays } from '../../domain/time/dates';
import { useBriefing } from '../../hooks/useBriefing';
import { useFormat } from '../../hooks/useFormat';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { EmptyState } from '../EmptyState';
import { getRowPosition, GroupedRow, type RowPosition } from '../GroupedRow';
import { OccurrenceRow } from '../occurrences/OccurrenceRow';
import { ScreenList } from '../ScreenList';
import { SectionHeader } from '../SectionHeader';
import { BriefingHero } from './BriefingHero';
import { describeDueTotals } from './describeBriefing';
import { PaymentRow } from './PaymentRow';

const FILTERS = ['all', 'payments'] as const;

type Filter = (typeof FILTERS)[number];

type Item =
  | { type: 'header'; key: string; day: BriefingDay }
  | { type: BriefingEntry['type']; key: string; entry: BriefingEntry; position: RowPosition };

function listDayItems(day: BriefingDay, filter: Filter): Item[] {
  const entries = filter === 'all' ? day.entries : day.entries.filter(isBillOrRenewal);
  const rows = entries.map((entry, index): Item => ({
    type: entry.type,
    key: entry.type === 'payment' ? entry.payment.id : entry.occurrence.id,
    entry,
    position: getRowPosition(index, entries.length),
  }));
  return rows.length > 0 ? [{ type: 'header', key: day.date, day }, ...rows] : [];
}

export function BriefingList(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const briefing = useBriefing();
  const [selectedFilter, setSelectedFilter] = useState<Filter>('all');
  const hasEntries = briefing.days.some(({ entries }) => entries.length > 0);
  const filter = hasEntries ? selectedFilter : 'all';
  const items = useMemo(() => briefing.days.flatMap((day) => listDayItems(day, filter)), [briefing, filter]);
  const overline = t('briefing.range', {
    from: format.formatMediumDate(format.today),
    to: format.formatMediumDate(addDays(format.today, BRIEFING_DAY_COUNT - 1)),
  });

  function renderItem({ item }: { item: Item }): ReactElement {
    if (item.type === 'header') {
      const { date, dueTotals } = item.day;
      return <SectionHeader title={format.formatRelativeDay(date)} detail={describeDueTotals(dueTotals, t, format)} />;
    }
    const { entry, position } = item;
    return (
      <GroupedRow position={position}>
        {entry.type === 'payment' ? (
          <PaymentRow payment={entry.payment} />
        ) : (
          <OccurrenceRow occurrence={entry.occurrence} />
        )}
      </GroupedRow>
    );
  }

  const header = (
    <View style={styles.header}>
      <BriefingHero briefing={briefing} overline={overline} />
      {hasEntries && (
        <ChipRow scrollable>
          {FILTERS.map((option) => (
            <Chip
              key={option}
              label={t(`briefing.filter.${option}`)}
              selected={option === filter}
              onPress={() => setSelectedFilter(option)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
  const emptyState =
    filter === 'payments' ? (
      <EmptyState
        compact
        icon="wallet"
        ringIcons={['receipt-text', 'autorenew', 'calendar-check', 'cash']}
        title={t('briefing.empty.noPayments')}
        action={{ icon: 'plus', label: t('expenses.add'), onPress: () => navigation.navigate('ExpenseForm') }}
      />
    ) : (
      <EmptyState
        compact
        icon="calendar-check"
        ringIcons={['coffee', 'white-balance-sunny', 'flower', 'book-open-variant']}
        title={t('briefing.empty.title')}
        message={t('briefing.empty.message')}
        action={{ icon: 'plus', label: t('briefing.empty.addReminder'), onPress: () => navigation.navigate('Editor') }}
      />
    );

  return (
    <ScreenList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.empty}>{emptyState}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  empty: { paddingTop: SPACING.xl },
});
