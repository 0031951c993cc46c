import type { TFunction } from 'i18next';

import { resolveIconName, type IconName } from '../../constants/icons';
import type { Category, CategoryColor } from '../../domain/records/category';

export interface CategoryAppearance {
  name: string;
  icon: IconName;
  color: CategoryColor;
}

/** An undefined `category` stands for "Uncategorised". */
export function getCategoryAppearance(category: Category | undefined, t: TFunction): CategoryAppearance {
  if (!category) return { name: t('categories.uncategorized'), icon: 'shape-outline', color: 'slate' };
  return { name: category.name, icon: resolveIconName(category.icon), color: category.color };
}
