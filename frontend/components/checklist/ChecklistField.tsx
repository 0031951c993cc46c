import { useCallback, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChecklistItem } from '../../domain/records/checklist';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ValueRow } from '../ValueRow';
import { Checklist } from './Checklist';
import { ItemComposer } from './ItemComposer';
import type { ChecklistUpdater } from './useChecklistActions';
import { useItemComposer } from './useItemComposer';

interface Props {
  value: ChecklistItem[];
  onChange: (items: ChecklistItem[]) => void;
  error?: string;
}

/** A form's row that opens a sheet in which a reminder's checklist template is edited. It goes in a `RowGroup`. */
export function ChecklistField({ value, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // An Undo callback runs after later renders, and must apply to the latest `value`.
  const latestRef = useRef({ value, onChange });
  useLayoutEffect(() => {
    latestRef.current = { value, onChange };
  });
  const updateItems = useCallback<ChecklistUpdater>((update) => {
    latestRef.current.onChange(update(latestRef.current.value));
    return true;
  }, []);
  const composer = useItemComposer({ items: value, onUpdate: updateItems, isTemplate: true });

  function submitAndClose(): void {
    if (composer.submitText()) setIsOpen(false);
  }

  return (
    <>
      <ValueRow
        icon="format-list-checks"
        label={t('checklist.title')}
        value={value.length > 0 ? t('checklist.itemCount', { count: value.length }) : undefined}
        placeholder={t('checklist.none')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        scrollable={false}
        title={t('checklist.title')}
        footer={
          <>
            <ItemComposer composer={composer} label={t('checklist.addItem')} autoFocus={value.length === 0} />
            <Button variant="text" label={t('common.actions.done')} onPress={submitAndClose} />
          </>
        }
        onClose={submitAndClose}
      >
        <Checklist
          mode="editing"
          items={value}
          onUpdate={updateItems}
          emptyState={
            <EmptyState
              compact
              icon="format-list-checks"
              ringIcons={['check', 'pencil', 'content-paste', 'repeat']}
              title={t('checklist.emptyTitle')}
              message={t('checklist.templateHint')}
            />
          }
        />
      </BottomSheet>
    </>
  );
}
