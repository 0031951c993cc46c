import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countItemsToBuy } from '../../domain/lists/summaries';
import type { ShoppingList } from '../../domain/records/lists';
import { OverviewRow } from './OverviewRow';

export const ShoppingListRow = memo(function ShoppingListRow({ list }: { list: ShoppingList }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = countItemsToBuy([list]);
  const isComplete = count === 0 && list.items.length > 0;
  const detail = count > 0 ? t('shopping.toBuy', { count }) : t('checklist.emptyTitle');
  return (
    <OverviewRow
      collection="shoppingLists"
      list={list}
      icon="basket"
      detail={isComplete ? undefined : detail}
      badge={isComplete ? { icon: 'check-circle', tone: 'success', label: t('shopping.hero.complete') } : undefined}
      onPress={() => navigation.navigate('ShoppingList', { listId: list.id })}
    />
  );
});
