import type { ScreenDefinitions } from '../navigation/ScreenDefinition';
import { ImportScreen } from './ImportScreen';

export type ImportParamList = {
  Import: undefined;
};

export const IMPORT_SCREENS: ScreenDefinitions<ImportParamList> = {
  Import: { component: ImportScreen },
};
