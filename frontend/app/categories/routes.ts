import type { ScreenDefinitions } from '../navigation/ScreenDefinition';
import { CategoryScreen } from './CategoryScreen';

export type CategoryParamList = {
  /** Without `categoryId`, shows the uncategorised reminders. */
  Category: { categoryId?: string };
};

export const CATEGORY_SCREENS: ScreenDefinitions<CategoryParamList> = {
  Category: { component: CategoryScreen },
};
