import type { ScreenDefinitions } from '../navigation/ScreenDefinition';

export type ReminderParamList = {
  ReminderDetail: { reminderId: string; occurrenceId?: string };
};

export const REMINDER_SCREENS = {} as ScreenDefinitions<ReminderParamList>;
