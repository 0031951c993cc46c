import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { MAX_AMOUNT } from '../../constants/limits';
import { getCurrencyDigits } from '../../domain/money/currencies';
import type { MoneyInput } from '../../domain/money/moneyInput';
import { readAmount, type AmountError } from '../../domain/money/parseAmount';
import { useFormat } from '../../hooks/useFormat';
import { getCurrencyName } from '../../i18n/searchCurrencies';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Chip } from '../Chip';
import { TextField } from '../TextField';
import { CurrencyList } from './CurrencyList';

interface Props {
  label: string;
  value: MoneyInput;
  onChange: (value: MoneyInput) => void;
  onBlur?: () => void;
  /** Shows why `value` is refused. Pass the form's `fieldState.invalid`. */
  invalid?: boolean;
  editable?: boolean;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

/** An amount with its currency. The line under it shows the amount as it was read. */
export function MoneyField({ value, onChange, invalid, editable = true, ...fieldProps }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { text, currency } = value;
  const digitCount = getCurrencyDigits(currency);
  const reading = readAmount(text, { currency, locale: format.localeTag });

  function describeError(error: AmountError): string {
    if (error === 'tooPrecise' && digitCount === 0) return t('expenses.amount.errors.noDecimals', { currency });
    return t(`expenses.amount.errors.${error}`, {
      currency,
      digitCount,
      example: format.formatMoney(123_450, currency),
      maximum: format.formatNumber(MAX_AMOUNT),
    });
  }

  function selectCurrency(selectedCurrency: string): void {
    setIsPickerOpen(false);
    onChange({ text, currency: selectedCurrency });
  }

  return (
    <>
      <TextField
        {...fieldProps}
        value={text}
        onChangeText={(changedText) => onChange({ text: changedText, currency })}
        editable={editable}
        inputMode="decimal"
        error={invalid && reading.status === 'invalid' ? describeError(reading.error) : undefined}
        hint={
          editable && reading.status === 'valid'
            ? t('expenses.amount.readAs', { amount: format.formatMoney(reading.amount, currency) })
            : undefined
        }
        trailing={
          editable ? (
            <Chip
              label={currency}
              icon="menu-down"
              accessibilityLabel={t('expenses.currency.label', {
                currency,
                name: getCurrencyName(currency, format.language),
              })}
              onPress={() => setIsPickerOpen(true)}
            />
          ) : (
            <AppText variant="label">{currency}</AppText>
          )
        }
      />
      <BottomSheet
        visible={isPickerOpen}
        scrollable={false}
        title={t('expenses.currency.title')}
        onClose={() => setIsPickerOpen(false)}
      >
        <CurrencyList value={currency} onSelect={selectCurrency} />
      </BottomSheet>
    </>
  );
}
