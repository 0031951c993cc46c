import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isFinished, type Occurrence } from '../../domain/occurrences/Occurrence';
import type { ChecklistItem } from '../../domain/records/checklist';
import type { HistoryRow } from '../../domain/records/historyRow';
import type { Reminder } from '../../domain/records/reminder';
import { useAppState, useStore } from '../../hooks/useStore';
import { toggleOccurrenceCheckMark } from '../../store/occurrenceActions';
import { Checkbox } from '../Checkbox';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';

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
  const row = useAppState(({ history }) => occurrence && history.getRow(occurrence.id));
  const items = listItems({ reminder, occurrence }, row);
  if (items.length === 0) return null;

  const isCheckable = occurrence !== undefined && !isFinished(occurrence);
  function toggleItem(itemId: string): void {
    if (isCheckable && toggleOccurrenceCheckMark(store, occurrence.id, itemId)) store.services.haptics.playSelection();
  }

  const progress = t('common.progress', { done: items.filter(({ done }) => done).length, total: items.length });
  return (
    <Section title={t('detail.checklist')} detail={progress}>
      <RowGroup>
        {items.map(({ id, text, done }) => (
          <Checkbox key={id} label={text} checked={done} disabled={!isCheckable} onChange={() => toggleItem(id)} />
        ))}
      </RowGroup>
    </Section>
  );
}
