import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getProgress } from '../../domain/checklist/checklistRules';
import { isFinished, type Occurrence } from '../../domain/occurrences/Occurrence';
import type { ChecklistItem } from '../../domain/records/checklist';
import type { HistoryRow } from '../../domain/records/historyRow';
import type { Reminder } from '../../domain/records/reminder';
import { useAppState, useStore } from '../../hooks/useStore';
import { toggleOccurrenceCheckMark } from '../../store/occurrenceActions';
import { BottomSheet } from '../BottomSheet';
import { ItemCheckbox } from '../checklist/ItemCheckbox';
import { getRowPosition, GroupedRow } from '../GroupedRow';
import { RowGroup } from '../RowGroup';
import { ScreenList } from '../ScreenList';
import { Section } from '../Section';
import { ValueRow } from '../ValueRow';

/** The screen's body is not virtualised, so a longer checklist opens in a sheet that is. */
const MAX_INLINE_ITEM_COUNT = 15;

interface Props {
  reminder: Reminder;
  /** Without a pending occurrence the checklist is read-only. */
  occurrence: Occurrence | undefined;
}

/** A finished occurrence keeps the checklist that it had; any other marks the reminder's template. */
function listItems({ reminder, occurrence }: Props, row: HistoryRow | undefined): ChecklistItem[] {
  if (row) return (row.checklist ?? []).map((item, index) => ({ ...item, id: String(index) }));
  const checkedIds = new Set(occurrence?.checkedItemIds);
  return reminder.checklist.map((item) => ({ ...item, done: checkedIds.has(item.id) }));
}

export function OccurrenceChecklist({ reminder, occurrence }: Props): ReactElement | null {
  const { t } = useTranslation();
  const store = useStore();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const row = useAppState(({ history }) => occurrence && history.getRow(occurrence.id));
  const items = listItems({ reminder, occurrence }, row);
  if (items.length === 0) return null;

  const isCheckable = occurrence !== undefined && !isFinished(occurrence);
  function toggleItem(itemId: string): void {
    if (isCheckable && toggleOccurrenceCheckMark(store, occurrence.id, itemId)) store.services.haptics.playSelection();
  }

  function renderCheckbox(item: ChecklistItem): ReactElement {
    return <ItemCheckbox item={item} disabled={!isCheckable} onToggle={() => toggleItem(item.id)} />;
  }

  const { doneCount, totalCount } = getProgress(items);
  const progress = t('common.progress', { done: doneCount, total: totalCount });
  return (
    <Section title={t('checklist.title')} detail={progress}>
      <RowGroup>
        {items.slice(0, MAX_INLINE_ITEM_COUNT).map((item) => (
          <Fragment key={item.id}>{renderCheckbox(item)}</Fragment>
        ))}
        {totalCount > MAX_INLINE_ITEM_COUNT && (
          <ValueRow
            icon="format-list-checks"
            label={t('detail.showAllItems')}
            value={t('checklist.itemCount', { count: totalCount })}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </RowGroup>
      <BottomSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('checklist.title')}
        subtitle={progress}
        scrollable={false}
      >
        <ScreenList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <GroupedRow position={getRowPosition(index, totalCount)}>{renderCheckbox(item)}</GroupedRow>
          )}
        />
      </BottomSheet>
    </Section>
  );
}
