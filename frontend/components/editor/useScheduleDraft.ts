import { toReminderDraft } from '../../domain/editor/editorValues';
import type { ReminderDraft } from '../../domain/records/reminder';
import { useDerivedValue } from './useEditorForm';

const BLANK_TEXTS = { title: '', notes: '', doseLabel: '', instructions: '', store: '', checklist: [] };

/** Returns the form's draft without its texts, so that typing does not compute the schedule again. */
export function useScheduleDraft(): ReminderDraft {
  return useDerivedValue((values) => toReminderDraft({ ...values, ...BLANK_TEXTS }));
}
