import type { ScreenDefinitions } from '../navigation/ScreenDefinition';

export type ImportParamList = {
  Import: undefined;
};

export const IMPORT_SCREENS = {} as ScreenDefinitions<ImportParamList>;
