import type { ScreenDefinitions } from '../navigation/ScreenDefinition';

export type CategoryParamList = {
  /** Without `categoryId`, shows the uncategorised reminders. */
  Category: { categoryId?: string };
};

export const CATEGORY_SCREENS = {} as ScreenDefinitions<CategoryParamList>;
