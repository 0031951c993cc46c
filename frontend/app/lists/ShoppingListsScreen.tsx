import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextEntrySheet } from '../../components/checklist/TextEntrySheet';
import { OverviewLayout } from '../../components/lists/OverviewLayout';
import { ShoppingListRow } from '../../components/lists/ShoppingListRow';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { useAppState, useStore } from '../../hooks/useStore';
import { saveList } from '../../store/listActions';
import type { RootScreenProps } from '../navigation/routes';

export function ShoppingListsScreen({ navigation }: RootScreenProps<'ShoppingLists'>): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const lists = useAppState(({ data }) => data.shoppingLists);
  const [isNaming, setIsNaming] = useState(false);

  function createList(name: string): boolean {
    const listId = store.services.device.createUuid();
    if (!saveList(store, 'shoppingLists', { id: listId, name, items: [] })) return false;
    navigation.navigate('ShoppingList', { listId });
    return true;
  }

  return (
    <>
      <OverviewLayout
        title={t('shopping.title')}
        sections={[{ title: t('shopping.lists'), lists }]}
        RowComponent={ShoppingListRow}
        addLabel={t('shopping.add')}
        onAdd={() => setIsNaming(true)}
        emptyState={{
          icon: 'basket',
          ringIcons: ['food-apple', 'baguette', 'carrot', 'cheese', 'bottle-soda-classic'],
          title: t('shopping.empty.title'),
          message: t('shopping.empty.message'),
        }}
      />
      <TextEntrySheet
        visible={isNaming}
        title={t('shopping.add')}
        label={t('checklist.name')}
        placeholder={t('shopping.namePlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
        submitLabel={t('checklist.create')}
        onSubmit={createList}
        onClose={() => setIsNaming(false)}
      />
    </>
  );
}
