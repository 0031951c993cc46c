import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TITLE_LENGTH } from '../../constants/limits';
import type { SheetAction } from '../ActionSheet';
import { TextEntrySheet } from '../checklist/TextEntrySheet';

interface RenameSheet {
  /** The menu action that opens the sheet. */
  renameAction: SheetAction;
  renameSheet: ReactElement;
}

/** `onRename` returns false when the write failed. */
export function useRenameSheet(name: string | undefined, onRename: (name: string) => boolean): RenameSheet {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return {
    renameAction: { icon: 'pencil', label: t('common.actions.rename'), onPress: () => setIsOpen(true) },
    renameSheet: (
      <TextEntrySheet
        visible={isOpen}
        title={t('common.actions.rename')}
        label={t('checklist.name')}
        initialText={name}
        maxLength={MAX_TITLE_LENGTH}
        onSubmit={onRename}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
