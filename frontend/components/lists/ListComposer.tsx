import type { ReactElement } from 'react';

import type { ChecklistItem } from '../../domain/records/checklist';
import { ItemComposer } from '../checklist/ItemComposer';
import type { ChecklistUpdater } from '../checklist/useChecklistActions';
import { useItemComposer } from '../checklist/useItemComposer';
import { useDiscardGuard } from '../useDiscardGuard';

interface Props {
  items: readonly ChecklistItem[];
  onUpdate: ChecklistUpdater;
  label: string;
}

/** A screen's `ItemComposer`. It holds the text, so that typing does not render the list, and guards it on leaving. */
export function ListComposer({ items, onUpdate, label }: Props): ReactElement {
  const composer = useItemComposer({ items, onUpdate });
  const { discardSheet } = useDiscardGuard(composer.text.trim() !== '');
  return (
    <>
      <ItemComposer composer={composer} label={label} />
      {discardSheet}
    </>
  );
}
