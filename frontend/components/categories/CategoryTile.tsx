import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { summarizeCategory } from '../../domain/categories/summarizeCategory';
import type { Category } from '../../domain/records/category';
import { useCategorizedData } from '../../hooks/useCategorizedData';
import { useFormat } from '../../hooks/useFormat';
import { useOccurrenceContext } from '../../hooks/useStore';
import { describeDateTime } from '../../i18n/describeOccurrence';
import { GridTile } from '../GridTile';
import { STATUS_STYLES } from '../occurrences/statusBadges';
import { getCategoryAppearance } from './categoryAppearance';

interface Props {
  /** Undefined for "Uncategorised". */
  category?: Category;
  onLongPress?: (category: Category) => void;
}

function CategoryTileContent({ category, onLongPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const data = useCategorizedData();
  const context = useOccurrenceContext();
  const { reminderCount, groups, nextOccurrence } = summarizeCategory(data, category?.id ?? null, context);
  const { name, icon, color } = getCategoryAppearance(category, t);

  function describeNextOccurrence(): string {
    if (!nextOccurrence) return t(reminderCount > 0 ? 'categories.tile.nothingPlanned' : 'categories.tile.empty');
    const { localDate, localTime } = nextOccurrence;
    const when =
      localDate === format.today ? describeDateTime(localDate, localTime, format) : format.formatRelativeDay(localDate);
    return t('categories.tile.next', { when });
  }

  const isOverdue = groups.overdue.length > 0;
  const statusText = isOverdue
    ? t('categories.tile.overdue', { count: groups.overdue.length })
    : describeNextOccurrence();
  return (
    <GridTile
      title={name}
      icon={icon}
      iconColor={color}
      figure={format.formatNumber(reminderCount)}
      detail={isOverdue ? undefined : statusText}
      badge={isOverdue ? { ...STATUS_STYLES.overdue, label: statusText } : undefined}
      onPress={() => navigation.navigate('Category', { categoryId: category?.id })}
      onLongPress={category && (() => onLongPress?.(category))}
    />
  );
}

export const CategoryTile = memo(CategoryTileContent);
