import type { ScreenDefinitions } from '../navigation/ScreenDefinition';

export type AiParamList = {
  Scan: undefined;
};

export const AI_SCREENS = {} as ScreenDefinitions<AiParamList>;
