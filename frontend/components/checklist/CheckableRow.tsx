import { memo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChecklistItem } from '../../domain/records/checklist';
import { GroupedRow, type RowPosition } from '../GroupedRow';
import { SwipeableRow } from '../SwipeableRow';
import type { SwipeAction } from '../swipeActions';
import type { ItemCheckboxProps } from './ItemCheckbox';
import type { ChecklistActions } from './useChecklistActions';

export interface RowCheckboxProps extends ItemCheckboxProps {
  /** Returns false when the write failed. */
  onToggle: () => boolean;
}

interface Props {
  item: ChecklistItem;
  number: number | undefined;
  position: RowPosition;
  actions: ChecklistActions;
  CheckboxComponent: ComponentType<RowCheckboxProps>;
  /** Absent in a read-only checklist. */
  onEdit: ((item: ChecklistItem) => void) | undefined;
}

/** A tap checks the item, a long press edits it, and a swipe offers Edit and Remove. */
export const CheckableRow = memo(function CheckableRow({
  item,
  number,
  position,
  actions,
  CheckboxComponent,
  onEdit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const editItem = onEdit && ((): void => onEdit(item));
  const removeItem = (): void => actions.removeItem(item);
  const swipeActions: SwipeAction[] = [
    { name: 'remove', label: t('common.actions.remove'), icon: 'delete', tone: 'error', onPress: removeItem },
  ];
  if (editItem) {
    swipeActions.unshift({ name: 'edit', label: t('common.actions.edit'), icon: 'pencil', onPress: editItem });
  }

  return (
    <GroupedRow position={position}>
      <SwipeableRow actions={swipeActions} itemKey={item.id}>
        <CheckboxComponent
          item={item}
          number={number}
          onToggle={() => actions.toggleItem(item.id)}
          onLongPress={editItem}
        />
      </SwipeableRow>
    </GroupedRow>
  );
});
