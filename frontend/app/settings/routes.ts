import type { ScreenDefinitions } from '../navigation/ScreenDefinition';

export type SettingsParamList = {
  Settings: undefined;
  Backup: undefined;
};

export const SETTINGS_SCREENS = {} as ScreenDefinitions<SettingsParamList>;
