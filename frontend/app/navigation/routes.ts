import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AiParamList } from '../ai/routes';
import type { CategoryParamList } from '../categories/routes';
import type { EditorParamList } from '../editor/routes';
import type { ExpenseParamList } from '../expenses/routes';
import type { HistoryParamList } from '../history/routes';
import type { ImportParamList } from '../import/routes';
import type { ListParamList } from '../lists/routes';
import type { PremiumParamList } from '../premium/routes';
import type { ReminderParamList } from '../reminders/routes';
import type { SearchParamList } from '../search/routes';
import type { SettingsParamList } from '../settings/routes';

export type TabParamList = {
  Radar: undefined;
  Calendar: undefined;
  Categories: undefined;
  Premium: undefined;
};

export type AreaParamList = AiParamList &
  CategoryParamList &
  EditorParamList &
  ExpenseParamList &
  HistoryParamList &
  ImportParamList &
  ListParamList &
  PremiumParamList &
  ReminderParamList &
  SearchParamList &
  SettingsParamList;

export type RootStackParamList = AreaParamList & {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

// Types `useNavigation()` everywhere, so that components need no import from app/.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
