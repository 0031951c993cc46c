import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { getCategoryAppearance } from '../../components/categories/categoryAppearance';
import { CategoryMenu } from '../../components/categories/CategoryMenu';
import { CategoryReminderList } from '../../components/categories/CategoryReminderList';
import { MoveRemindersSheet } from '../../components/categories/MoveRemindersSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/StackScreen';
import { canMoveReminders, summarizeCategory } from '../../domain/categories/summarizeCategory';
import type { Category } from '../../domain/records/category';
import { useCategorizedData } from '../../hooks/useCategorizedData';
import { useAppState, useOccurrenceContext } from '../../hooks/useStore';
import type { RootScreenProps } from '../navigation/routes';

export function CategoryScreen({ navigation, route }: RootScreenProps<'Category'>): ReactElement {
  const { t } = useTranslation();
  const data = useCategorizedData();
  const context = useOccurrenceContext();
  const [menuCategory, setMenuCategory] = useState<Category | null>(null);
  const [isMoveSheetVisible, setIsMoveSheetVisible] = useState(false);
  const { categoryId } = route.params;
  // A deleted category resolves to "Uncategorised", which now holds its reminders.
  const category = useAppState((state) => state.data.categories.find(({ id }) => id === categoryId));
  const { reminderCount, groups } = useMemo(
    () => summarizeCategory(data, category?.id ?? null, context),
    [data, category, context],
  );
  const { name, icon } = getCategoryAppearance(category, t);

  return (
    <>
      <StackScreen
        testID="category-screen"
        title={name}
        onBack={() => navigation.goBack()}
        actions={
          category ? (
            <IconButton
              icon="dots-vertical"
              label={t('common.actions.more')}
              onPress={() => setMenuCategory(category)}
            />
          ) : (
            canMoveReminders(data, null) && (
              <IconButton
                icon="folder-move"
                label={t('categories.move.action')}
                onPress={() => setIsMoveSheetVisible(true)}
              />
            )
          )
        }
        scrollable={reminderCount === 0}
        footerVariant="plain"
        footer={
          <Button
            icon="plus"
            label={t('categories.addReminder')}
            onPress={() => navigation.navigate('Editor', { draft: { categoryId: category?.id } })}
          />
        }
      >
        {reminderCount > 0 ? (
          <CategoryReminderList groups={groups} />
        ) : (
          <EmptyState
            icon={icon}
            ringIcons={['bell', 'calendar', 'repeat', 'clock-outline']}
            title={t('categories.emptyCategory.title')}
            message={t('categories.emptyCategory.message')}
          />
        )}
      </StackScreen>
      <CategoryMenu
        category={menuCategory}
        onClose={() => setMenuCategory(null)}
        onDeleted={() => navigation.goBack()}
      />
      <MoveRemindersSheet
        visible={isMoveSheetVisible}
        sourceId={undefined}
        onClose={() => setIsMoveSheetVisible(false)}
      />
    </>
  );
}
