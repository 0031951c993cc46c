import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CHECKLIST_ITEM_COUNT, MAX_CHECKLIST_TEXT_LENGTH } from '../../constants/limits';
import { countFreeSlots, removeItems } from '../../domain/checklist/checklistRules';
import { parseItems, splitLines, type RejectionReason } from '../../domain/checklist/checklistText';
import type { ChecklistItem } from '../../domain/records/checklist';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useStore';
import { showToast } from '../toast';
import type { ChecklistUpdater } from './useChecklistActions';

export interface ItemComposerState {
  text: string;
  error: string | undefined;
  changeText: (text: string) => void;
  /** Adds the lines of `text`. Returns false when some could not be added; they stay in the field. */
  submitText: () => boolean;
}

interface Options {
  items: readonly ChecklistItem[];
  onUpdate: ChecklistUpdater;
  /** A template's items are never checked, even when pasted with a check mark. */
  isTemplate?: boolean;
}

export function useItemComposer({ items, onUpdate, isTemplate = false }: Options): ItemComposerState {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { device } = useServices();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function describeRejection(reason: RejectionReason, count: number): string {
    const limit = formatNumber(reason === 'tooLong' ? MAX_CHECKLIST_TEXT_LENGTH : MAX_CHECKLIST_ITEM_COUNT);
    return t(`checklist.errors.${reason}`, { count, limit });
  }

  function offerUndo(itemIds: string[]): void {
    showToast({
      message: t('checklist.added', { count: itemIds.length }),
      action: { label: t('common.actions.undo'), onPress: () => onUpdate((current) => removeItems(current, itemIds)) },
    });
  }

  function addLines(input: string): boolean {
    const { accepted, rejectedLines, rejectionReason } = parseItems(input, countFreeSlots(items));
    const newItems = accepted.map((item) => ({ ...item, id: device.createUuid(), done: item.done && !isTemplate }));
    if (newItems.length > 0 && !onUpdate((current) => [...current, ...newItems])) {
      setText(input.trim());
      return false;
    }
    if (newItems.length > 1) offerUndo(newItems.map(({ id }) => id));
    setText(rejectedLines.join('\n'));
    setError(rejectionReason ? describeRejection(rejectionReason, rejectedLines.length) : undefined);
    return rejectionReason === null;
  }

  function changeText(nextText: string): void {
    // A new line break is a paste of several lines, or the Enter key of a hardware keyboard.
    if (splitLines(nextText).length > splitLines(text).length) {
      addLines(nextText);
      return;
    }
    setText(nextText);
    setError(undefined);
  }

  return { text, error, changeText, submitText: () => addLines(text) };
}
