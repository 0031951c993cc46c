import type { Money } from '../../domain/records/fields';
import type { ReminderDraft } from '../../domain/records/reminder';
import type { ReminderLink } from '../../domain/reminders/reminderLinks';
import { SLIDE_UP_OPTIONS, type ScreenDefinitions } from '../navigation/ScreenDefinition';
import { EditorScreen } from './EditorScreen';

export type EditorParamList = {
  Editor:
    | {
        /** The reminder to edit. Without it, the Editor creates one. */
        reminderId?: string;
        /** Initial values of a new reminder. */
        draft?: Partial<ReminderDraft>;
        link?: ReminderLink;
        /** An amount found in a document, which the Editor offers as a linked expense. */
        offeredPrice?: Money;
      }
    | undefined;
};

export const EDITOR_SCREENS: ScreenDefinitions<EditorParamList> = {
  Editor: { component: EditorScreen, options: SLIDE_UP_OPTIONS },
};
