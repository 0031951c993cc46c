import type { ScreenDefinitions } from '../navigation/ScreenDefinition';

export type HistoryParamList = {
  History: { reminderId?: string } | undefined;
};

export const HISTORY_SCREENS = {} as ScreenDefinitions<HistoryParamList>;
