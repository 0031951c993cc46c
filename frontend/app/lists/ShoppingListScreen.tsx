import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListLayout } from '../../components/lists/ListLayout';
import { MissingList } from '../../components/lists/MissingList';
import { ShoppingHero } from '../../components/lists/ShoppingHero';
import { useList } from '../../components/lists/useList';
import { useRenameSheet } from '../../components/lists/useRenameSheet';
import { useStore } from '../../hooks/useStore';
import { saveList } from '../../store/listActions';
import type { RootScreenProps } from '../navigation/routes';

export function ShoppingListScreen({ route }: RootScreenProps<'ShoppingList'>): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const list = useList('shoppingLists', route.params.listId);
  const { renameAction, renameSheet } = useRenameSheet(
    list?.name,
    (name) => list !== undefined && saveList(store, 'shoppingLists', { ...list, name }),
  );
  if (!list) return <MissingList />;

  return (
    <>
      <ListLayout
        collection="shoppingLists"
        list={list}
        hero={list.items.length > 0 ? <ShoppingHero list={list} /> : null}
        sectionTitle={t('shopping.items')}
        addLabel={t('shopping.addItem')}
        emptyState={{
          icon: 'basket',
          ringIcons: ['food-apple', 'baguette', 'carrot', 'cheese'],
          title: t('shopping.noItems.title'),
          message: t('shopping.noItems.message'),
        }}
        editActions={[renameAction]}
      />
      {renameSheet}
    </>
  );
}
