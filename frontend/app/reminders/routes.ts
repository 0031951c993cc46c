import type { ScreenDefinitions } from '../navigation/ScreenDefinition';
import { ReminderDetailScreen } from './ReminderDetailScreen';

export type ReminderParamList = {
  /** Without `occurrenceId`, shows the first occurrence that awaits an action. */
  ReminderDetail: { reminderId: string; occurrenceId?: string };
};

export const REMINDER_SCREENS: ScreenDefinitions<ReminderParamList> = {
  ReminderDetail: { component: ReminderDetailScreen },
};
