import type { ScreenDefinitions } from '../navigation/ScreenDefinition';

export type ListParamList = {
  ShoppingLists: undefined;
  Trips: undefined;
  Procedures: undefined;
};

export const LIST_SCREENS = {} as ScreenDefinitions<ListParamList>;
