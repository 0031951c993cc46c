import type { ScreenDefinitions } from '../navigation/ScreenDefinition';
import { SearchScreen } from './SearchScreen';

export type SearchParamList = {
  Search: undefined;
};

export const SEARCH_SCREENS: ScreenDefinitions<SearchParamList> = {
  Search: { component: SearchScreen },
};
