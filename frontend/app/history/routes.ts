import type { ScreenDefinitions } from '../navigation/ScreenDefinition';
import { HistoryScreen } from './HistoryScreen';

export type HistoryParamList = {
  History: { reminderId?: string } | undefined;
};

export const HISTORY_SCREENS: ScreenDefinitions<HistoryParamList> = {
  History: { component: HistoryScreen },
};
