import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { createSchemaResolver } from '../../components/createSchemaResolver';
import { IconButton } from '../../components/IconButton';
import { MoneyField } from '../../components/money/MoneyField';
import { Note } from '../../components/Note';
import { ReadOnlyBanner } from '../../components/premium/ReadOnlyBanner';
import { StackScreen } from '../../components/StackScreen';
import { showToast } from '../../components/toast';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { createMoneyInputSchema, toMoneyInput } from '../../domain/money/moneyInput';
import type { Money } from '../../domain/records/fields';
import { useDefaultCurrency } from '../../hooks/useDefaultCurrency';
import { useFormat } from '../../hooks/useFormat';
import { usePremiumAccess } from '../../hooks/usePremiumAccess';
import { useStore } from '../../hooks/useStore';
import { setMonthlyIncome } from '../../store/expenseActions';
import type { RootScreenProps } from '../navigation/routes';

export function IncomeFormScreen({ navigation }: RootScreenProps<'IncomeForm'>): ReactElement {
  const { t } = useTranslation();
  const { localeTag } = useFormat();
  const store = useStore();
  const currency = useDefaultCurrency();
  const { canEdit } = usePremiumAccess();
  const [initialIncome] = useState(store.getState().data.monthlyIncome);
  const { control, formState, handleSubmit } = useForm({
    resolver: createSchemaResolver(z.object({ income: createMoneyInputSchema(localeTag) })),
    defaultValues: { income: toMoneyInput(initialIncome, currency, localeTag) },
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(formState.isDirty);

  function saveAndClose(income: Money | null): boolean {
    if (!navigation.isFocused() || !setMonthlyIncome(store, income)) return false;
    allowLeaving();
    navigation.goBack();
    return true;
  }

  function removeIncome(): void {
    if (!saveAndClose(null)) return;
    showToast({
      message: t('expenses.income.removed'),
      action: { label: t('common.actions.undo'), onPress: () => setMonthlyIncome(store, initialIncome) },
    });
  }

  const submitForm = handleSubmit(({ income }) => saveAndClose(income));
  return (
    <StackScreen
      title={t('expenses.income.title')}
      onClose={navigation.goBack}
      actions={
        initialIncome && <IconButton icon="delete-outline" label={t('expenses.income.remove')} onPress={removeIncome} />
      }
      footer={canEdit && <Button label={t('common.actions.save')} onPress={() => void submitForm()} />}
    >
      <ReadOnlyBanner />
      <Controller
        control={control}
        name="income"
        render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
          <MoneyField
            ref={ref}
            label={t('expenses.income.amount')}
            value={value}
            onChange={onChange}
            onBlur={onBlur}
            invalid={fieldState.invalid}
            editable={canEdit}
            autoFocus={canEdit}
          />
        )}
      />
      <Note message={t('expenses.income.note')} />
      {discardSheet}
    </StackScreen>
  );
}
