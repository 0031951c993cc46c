import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MoneyField } from '../money/MoneyField';
import { useEditorField } from './useEditorForm';

export function PriceField(): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useEditorField('price');
  const { ref, value, onChange, onBlur } = field;
  return (
    <MoneyField
      ref={ref}
      label={t('editor.fields.price')}
      value={value}
      invalid={fieldState.invalid}
      onChange={onChange}
      onBlur={onBlur}
    />
  );
}
