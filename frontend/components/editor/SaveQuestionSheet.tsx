import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaveQuestion } from '../../domain/editor/findSaveQuestion';
import { findExpensePeriod } from '../../domain/expenses/dueDates';
import type { Money } from '../../domain/records/fields';
import { useFormat } from '../../hooks/useFormat';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useStore } from '../../hooks/useStore';
import { addExpenseForReminder } from '../../store/expenseActions';
import { updateSettings } from '../../store/settingsActions';
import { ConfirmSheet } from '../ConfirmSheet';
import { HealthPrivacySheet } from './HealthPrivacySheet';

interface Props {
  question: SaveQuestion | null;
  /** Called once the answer is stored, or the question is dismissed. A failed write keeps the sheet open. */
  onFinish: (reminderId: string) => void;
  /** Called instead of `onFinish` for an expense whose period the reminder's schedule does not give. */
  onOpenExpenseForm: (reminderId: string, price: Money) => void;
}

export function SaveQuestionSheet({ question, onFinish, onOpenExpenseForm }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const shownQuestion = useRetainedValue(question);
  if (!shownQuestion) return null;
  const { reminder } = shownQuestion;
  const finishSaving = (): void => onFinish(reminder.id);

  function answerPrivacy(showsHealthDetailsInAlerts: boolean): void {
    if (updateSettings(store, { showsHealthDetailsInAlerts })) finishSaving();
  }

  if (shownQuestion.type === 'healthPrivacy') {
    return (
      <HealthPrivacySheet
        visible={question !== null}
        reminder={reminder}
        onAnswer={answerPrivacy}
        onClose={finishSaving}
      />
    );
  }

  const { price, action } = shownQuestion;

  function acceptExpense(): void {
    if (action === 'add' && !findExpensePeriod(reminder)) onOpenExpenseForm(reminder.id, price);
    else if (addExpenseForReminder(store, reminder.id, price)) finishSaving();
  }

  return (
    <ConfirmSheet
      visible={question !== null}
      title={t(`editor.expenseOffer.${action}.title`, { price: format.formatMoney(price.amount, price.currency) })}
      message={t(`editor.expenseOffer.${action}.message`)}
      confirmLabel={t(`editor.expenseOffer.${action}.confirm`)}
      cancelLabel={t('common.actions.notNow')}
      onConfirm={acceptExpense}
      onClose={finishSaving}
    />
  );
}
