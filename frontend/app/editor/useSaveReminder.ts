import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeSavedReminder } from '../../components/editor/describeSavedReminder';
import { showToast } from '../../components/toast';
import { findSaveQuestion, type SaveQuestion } from '../../domain/editor/findSaveQuestion';
import { canEditPremiumRecords, getPremiumStatus } from '../../domain/premium/access';
import type { Money } from '../../domain/records/fields';
import type { ReminderDraft } from '../../domain/records/reminder';
import { useFormat } from '../../hooks/useFormat';
import { useStore } from '../../hooks/useStore';
import { addReminder, updateReminder } from '../../store/reminderActions';
import type { RootScreenProps } from '../navigation/routes';

interface SaveFlow {
  /** Stores `draft` at most once, then asks `question` or leaves the Editor. */
  saveDraft: (draft: ReminderDraft) => void;
  question: SaveQuestion | null;
  finishSaving: (reminderId: string) => void;
  openExpenseForm: (reminderId: string, price: Money) => void;
}

/** `onStored` runs after the write and before any navigation. */
export function useSaveReminder({ navigation, route }: RootScreenProps<'Editor'>, onStored: () => void): SaveFlow {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const isStoredRef = useRef(false);
  const [question, setQuestion] = useState<SaveQuestion | null>(null);
  const { reminderId: editedId, link, offeredPrice } = route.params ?? {};

  /** Returns the reminder's ID, or null when the write failed. */
  function writeDraft(draft: ReminderDraft): string | null {
    if (editedId === undefined) return addReminder(store, draft, link);
    return updateReminder(store, editedId, draft) ? editedId : null;
  }

  function finishSaving(reminderId: string): void {
    setQuestion(null);
    if (navigation.isFocused()) navigation.goBack();
    const state = store.getState();
    const reminder = state.data.reminders[reminderId];
    if (reminder) showToast({ tone: 'success', message: describeSavedReminder(reminder, state, t, format) });
  }

  function saveDraft(draft: ReminderDraft): void {
    if (isStoredRef.current) return;
    const previousPrice = editedId ? store.getState().data.reminders[editedId]?.renewal?.price : undefined;
    const reminderId = writeDraft(draft);
    if (reminderId === null) return;
    isStoredRef.current = true;
    onStored();

    const { data, local, now } = store.getState();
    const reminder = data.reminders[reminderId];
    const canEditExpenses = canEditPremiumRecords(getPremiumStatus(local.entitlement, now));
    const nextQuestion = reminder && findSaveQuestion(reminder, { data, previousPrice, offeredPrice, canEditExpenses });
    if (nextQuestion) setQuestion(nextQuestion);
    else finishSaving(reminderId);
  }

  function openExpenseForm(reminderId: string, price: Money): void {
    setQuestion(null);
    navigation.replace('ExpenseForm', { reminderId, price });
  }

  return { saveDraft, question, finishSaving, openExpenseForm };
}
