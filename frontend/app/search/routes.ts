import type { ScreenDefinitions } from '../navigation/ScreenDefinition';

export type SearchParamList = {
  Search: undefined;
};

export const SEARCH_SCREENS = {} as ScreenDefinitions<SearchParamList>;
