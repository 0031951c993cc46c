import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getProgress } from '../../domain/checklist/checklistRules';
import { getListName, type ListCollection, type ListRecord } from '../../domain/lists/listRecords';
import { ActionSheet, type SheetAction } from '../ActionSheet';
import { useChecklistActions } from '../checklist/useChecklistActions';
import { useChecklistSharing } from './useChecklistSharing';
import { useListDeletion } from './useListDeletion';
import { useListUpdater } from './useListUpdater';

interface Props {
  visible: boolean;
  collection: ListCollection;
  list: ListRecord;
  shareHeading: string;
  /** Listed before the actions that every list has. */
  leadingActions: readonly SheetAction[];
  onClose: () => void;
}

export function ListMenu({ visible, collection, list, shareHeading, leadingActions, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uncheckItems, removeCheckedItems } = useChecklistActions(useListUpdater(collection, list.id));
  const shareChecklist = useChecklistSharing();
  const deleteWithUndo = useListDeletion(collection);
  const { items } = list;
  const { doneCount, totalCount } = getProgress(items);

  function deleteAndClose(): void {
    if (deleteWithUndo(list)) navigation.goBack();
  }

  const actions: SheetAction[] = [
    ...leadingActions,
    {
      icon: 'share-variant',
      label: t('checklist.share'),
      disabled: totalCount === 0,
      onPress: () => shareChecklist(shareHeading, items),
    },
    {
      icon: 'restore',
      label: t('checklist.reset'),
      hint: t('checklist.resetHint'),
      disabled: doneCount === 0,
      onPress: () => uncheckItems(items),
    },
    {
      icon: 'playlist-remove',
      label: t('checklist.removeChecked'),
      disabled: doneCount === 0,
      onPress: () => removeCheckedItems(items),
    },
    { icon: 'delete', label: t('common.actions.delete'), destructive: true, onPress: deleteAndClose },
  ];
  return <ActionSheet visible={visible} title={getListName(list)} actions={actions} onClose={onClose} />;
}
