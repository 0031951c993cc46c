import type { ScreenDefinitions } from '../navigation/ScreenDefinition';
import { AboutScreen } from './AboutScreen';
import { AppearanceScreen } from './AppearanceScreen';
import { BackupScreen } from './BackupScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParamList = {
  Settings: undefined;
  Appearance: undefined;
  Backup: undefined;
  About: undefined;
};

export const SETTINGS_SCREENS: ScreenDefinitions<SettingsParamList> = {
  Settings: { component: SettingsScreen },
  Appearance: { component: AppearanceScreen },
  Backup: { component: BackupScreen },
  About: { component: AboutScreen },
};
