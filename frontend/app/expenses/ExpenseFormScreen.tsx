import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { createSchemaResolver } from '../../components/createSchemaResolver';
import { ExpenseIconPicker } from '../../components/expenses/ExpenseIconPicker';
import { ExpensePeriodField } from '../../components/expenses/ExpensePeriodField';
import { ExpenseScheduleRows } from '../../components/expenses/ExpenseScheduleRows';
import { useExpenseDeletion } from '../../components/expenses/useExpenseDeletion';
import { IconButton } from '../../components/IconButton';
import { MoneyField } from '../../components/money/MoneyField';
import { ReadOnlyBanner } from '../../components/premium/ReadOnlyBanner';
import { Section } from '../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { TextField } from '../../components/TextField';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { toReminderRule } from '../../domain/expenses/dueDates';
import {
  createExpenseFormSchema,
  toExpense,
  toExpenseFormValues,
  type ExpenseFormSource,
  type ValidExpenseForm,
} from '../../domain/expenses/expenseForm';
import { findLinkedExpense } from '../../domain/radar/findReminderPrice';
import type { AppData } from '../../domain/records/appData';
import { useDefaultCurrency } from '../../hooks/useDefaultCurrency';
import { useFormat } from '../../hooks/useFormat';
import { usePremiumAccess } from '../../hooks/usePremiumAccess';
import { useStore } from '../../hooks/useStore';
import { rescheduleLinkedReminder, saveExpense } from '../../store/expenseActions';
import type { RootScreenProps } from '../navigation/routes';

type Props = RootScreenProps<'ExpenseForm'>;

function findFormSource({ expenses, reminders }: AppData, params: Props['route']['params'] = {}): ExpenseFormSource {
  const { expenseId, reminderId, price } = params;
  if (reminderId === undefined) return { expense: expenses.find(({ id }) => id === expenseId), price };
  return { expense: findLinkedExpense(expenses, reminderId), reminder: reminders[reminderId], price };
}

export function ExpenseFormScreen({ navigation, route }: Props): ReactElement {
  const { t } = useTranslation();
  const { today, localeTag } = useFormat();
  const store = useStore();
  const currency = useDefaultCurrency();
  const { canEdit } = usePremiumAccess();
  const deleteWithUndo = useExpenseDeletion();
  const [source] = useState(() => findFormSource(store.getState().data, route.params));
  const { expense } = source;
  // The ID is fixed for the form's life, so that saving twice stores one expense.
  const [expenseId] = useState(() => expense?.id ?? store.services.device.createUuid());
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: createSchemaResolver(createExpenseFormSchema(localeTag)),
    defaultValues: toExpenseFormValues(source, { today, currency, locale: localeTag }),
  });
  const createsReminder = useWatch({ control, name: 'reminder' }).type === 'new';
  const { discardSheet, allowLeaving } = useDiscardGuard(formState.isDirty);

  function saveForm(values: ValidExpenseForm): void {
    const savedExpense = toExpense(expenseId, values);
    if (!navigation.isFocused() || !saveExpense(store, savedExpense)) return;
    if (expense && values.reschedulesReminder && !rescheduleLinkedReminder(store, expense, savedExpense)) return;
    allowLeaving();
    if (values.reminder.type === 'new') {
      const draft = { title: savedExpense.name, ...toReminderRule(savedExpense, today) };
      navigation.replace('Editor', { draft, link: { type: 'expense', expenseId } });
    } else {
      navigation.goBack();
    }
  }

  function deleteAndClose(): void {
    if (!expense || !navigation.isFocused() || !deleteWithUndo(expense)) return;
    allowLeaving();
    navigation.goBack();
  }

  function describeNameError({ type }: FieldError): string {
    return type === 'too_big'
      ? t('expenses.form.nameTooLong', { maximum: MAX_TITLE_LENGTH })
      : t('expenses.form.nameRequired');
  }

  const existingTitle = t(canEdit ? 'expenses.form.editTitle' : 'expenses.form.viewTitle');
  return (
    <StackScreen
      title={expense ? existingTitle : t('expenses.form.addTitle')}
      onClose={navigation.goBack}
      actions={
        expense && <IconButton icon="delete-outline" label={t('expenses.form.delete')} onPress={deleteAndClose} />
      }
      footer={
        canEdit && (
          <Button
            label={t(createsReminder ? 'expenses.form.saveAndCreate' : 'common.actions.save')}
            onPress={() => void handleSubmit(saveForm)()}
          />
        )
      }
    >
      <ReadOnlyBanner />
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState: { error } }) => (
          <TextField
            prominent
            ref={field.ref}
            label={t('expenses.form.name')}
            placeholder={t('expenses.form.namePlaceholder')}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={error && describeNameError(error)}
            editable={canEdit}
            autoFocus={canEdit && !expense && !source.reminder}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('price')}
          />
        )}
      />
      <Controller
        control={control}
        name="price"
        render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
          <MoneyField
            ref={ref}
            label={t('expenses.form.amount')}
            value={value}
            onChange={onChange}
            onBlur={onBlur}
            invalid={fieldState.invalid}
            editable={canEdit}
          />
        )}
      />
      <ExpensePeriodField control={control} editable={canEdit} />
      <ExpenseScheduleRows control={control} expenseId={expenseId} previousExpense={expense} editable={canEdit} />
      {canEdit && (
        <Section title={t('expenses.form.icon')}>
          <Controller
            control={control}
            name="icon"
            render={({ field }) => <ExpenseIconPicker value={field.value} onChange={field.onChange} />}
          />
        </Section>
      )}
      {discardSheet}
    </StackScreen>
  );
}
