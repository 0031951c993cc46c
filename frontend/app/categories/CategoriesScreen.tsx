import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddRow } from '../../components/AddRow';
import { CategoryFormSheet } from '../../components/categories/CategoryFormSheet';
import { CategoryMenu } from '../../components/categories/CategoryMenu';
import { CategoryTile } from '../../components/categories/CategoryTile';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/TabScreen';
import { TileGrid } from '../../components/TileGrid';
import { listCategoryReminders } from '../../domain/categories/summarizeCategory';
import type { Category } from '../../domain/records/category';
import { useCategorizedData } from '../../hooks/useCategorizedData';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const data = useCategorizedData();
  const [isFormVisible, setIsFormVisible] = useState(false);
  const [menuCategory, setMenuCategory] = useState<Category | null>(null);
  const hasUncategorized = listCategoryReminders(data, null).length > 0;
  const openForm = (): void => setIsFormVisible(true);

  return (
    <>
      <TabScreen
        testID="categories-screen"
        overline={t('categories.reminderCount', { count: Object.keys(data.reminders).length })}
        title={t('app.tabs.categories')}
        actions={
          <IconButton
            variant="outlined"
            icon="magnify"
            label={t('common.actions.search')}
            onPress={() => navigation.navigate('Search')}
          />
        }
      >
        {data.categories.length > 0 || hasUncategorized ? (
          <>
            <TileGrid>
              {data.categories.map((category) => (
                <CategoryTile key={category.id} category={category} onLongPress={setMenuCategory} />
              ))}
              {hasUncategorized && <CategoryTile />}
            </TileGrid>
            <AddRow label={t('categories.create')} onPress={openForm} />
          </>
        ) : (
          <EmptyState
            icon="shape"
            ringIcons={['medication', 'receipt-text', 'cake-variant', 'car', 'home']}
            title={t('categories.empty.title')}
            message={t('categories.empty.message')}
            action={{ label: t('categories.create'), icon: 'plus', onPress: openForm }}
          />
        )}
      </TabScreen>
      <CategoryFormSheet visible={isFormVisible} onClose={() => setIsFormVisible(false)} />
      <CategoryMenu category={menuCategory} onClose={() => setMenuCategory(null)} />
    </>
  );
}
