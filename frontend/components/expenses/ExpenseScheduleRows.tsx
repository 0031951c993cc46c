import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getNextDueDate } from '../../domain/expenses/dueDates';
import type { ExpenseFormValues, ReminderChoice, ValidExpenseForm } from '../../domain/expenses/expenseForm';
import { buildRescheduledDraft, getDueDateSource } from '../../domain/expenses/linkedSchedules';
import type { Expense } from '../../domain/records/expense';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';
import { describeRecurrence } from '../../i18n/describeSchedule';
import { BottomSheet } from '../BottomSheet';
import { DatePicker } from '../DatePicker';
import { RowGroup } from '../RowGroup';
import { SwitchRow } from '../SwitchRow';
import { ValueRow } from '../ValueRow';
import { ReminderChoiceList } from './ReminderChoiceList';

type SheetName = 'date' | 'reminder';

interface Props {
  control: Control<ExpenseFormValues, unknown, ValidExpenseForm>;
  expenseId: string;
  /** The expense as it was when the form opened. Undefined for a new one. */
  previousExpense: Expense | undefined;
  editable: boolean;
}

/** The first due date and the linked reminder, with their sheets. The reminder shows its recurrence, which may differ. */
export function ExpenseScheduleRows({ control, expenseId, previousExpense, editable }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const period = useWatch({ control, name: 'period' });
  const { field: dateField, fieldState: dateState } = useController({ control, name: 'firstDueDate' });
  const { field: reminderField } = useController({ control, name: 'reminder' });
  const { field: rescheduleField } = useController({ control, name: 'reschedulesReminder' });
  const firstDueDate = dateField.value;
  const choice = reminderField.value;
  const linkedReminder = useAppState(({ data }) =>
    choice.type === 'existing' ? data.reminders[choice.reminderId] : undefined,
  );
  const nextDueDate = period
    ? getNextDueDate(getDueDateSource({ period, firstDueDate }, linkedReminder), format.today)
    : firstDueDate;
  const rescheduledDraft =
    period &&
    linkedReminder &&
    previousExpense &&
    buildRescheduledDraft(linkedReminder, previousExpense, { period, firstDueDate }, format.today);

  const closeSheet = (): void => setOpenSheet(null);

  function selectReminder(selectedChoice: ReminderChoice): void {
    closeSheet();
    reminderField.onChange(selectedChoice);
  }

  return (
    <>
      <RowGroup>
        <ValueRow
          icon="calendar"
          label={t('expenses.form.firstDueDate')}
          value={format.formatMediumDate(firstDueDate)}
          hint={
            nextDueDate === firstDueDate
              ? undefined
              : t('expenses.form.nextDueDate', { date: format.formatMediumDate(nextDueDate) })
          }
          error={dateState.invalid ? t('expenses.form.dateOutOfRange') : undefined}
          onPress={editable ? () => setOpenSheet('date') : undefined}
        />
        <ValueRow
          icon="bell"
          label={t('expenses.reminder.label')}
          value={choice.type === 'new' ? t('expenses.reminder.new') : linkedReminder?.title}
          hint={linkedReminder && describeRecurrence(linkedReminder, t, format)}
          placeholder={t('expenses.reminder.none')}
          onPress={editable ? () => setOpenSheet('reminder') : undefined}
        />
        {rescheduledDraft && (
          <SwitchRow
            icon="calendar-sync"
            label={t('expenses.reminder.reschedule')}
            hint={describeRecurrence(rescheduledDraft, t, format)}
            value={rescheduleField.value}
            onChange={rescheduleField.onChange}
          />
        )}
      </RowGroup>
      <DatePicker
        visible={openSheet === 'date'}
        title={t('expenses.form.firstDueDate')}
        value={firstDueDate}
        onSelect={dateField.onChange}
        onClose={closeSheet}
      />
      <BottomSheet
        visible={openSheet === 'reminder'}
        scrollable={false}
        title={t('expenses.reminder.title')}
        onClose={closeSheet}
      >
        <ReminderChoiceList expenseId={expenseId} value={choice} onSelect={selectReminder} />
      </BottomSheet>
    </>
  );
}
