import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MAX_DOSE_LABEL_LENGTH,
  MAX_INSTRUCTIONS_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../constants/limits';
import { useFormat } from '../../hooks/useFormat';
import { TextField } from '../TextField';
import { useEditorField } from './useEditorForm';

const MAX_LENGTHS = {
  title: MAX_TITLE_LENGTH,
  notes: MAX_NOTES_LENGTH,
  doseLabel: MAX_DOSE_LABEL_LENGTH,
  instructions: MAX_INSTRUCTIONS_LENGTH,
  store: MAX_TITLE_LENGTH,
};

interface Props extends Omit<ComponentProps<typeof TextField>, 'label'> {
  name: keyof typeof MAX_LENGTHS;
}

/** The input has no `maxLength`, which would truncate pasted text silently. Excess length is an error instead. */
export function EditorTextField({ name, ...inputProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { field, fieldState } = useEditorField(name);
  const { ref, value, onChange, onBlur } = field;

  function describeError(): string | undefined {
    const { length } = value.trim();
    if (length > MAX_LENGTHS[name]) {
      return t('editor.errors.tooLong', { length: formatNumber(length), limit: formatNumber(MAX_LENGTHS[name]) });
    }
    return fieldState.invalid && name === 'title' && length === 0 ? t('editor.errors.required') : undefined;
  }

  return (
    <TextField
      label={t(`editor.fields.${name}`)}
      placeholder={t('editor.optional')}
      {...inputProps}
      ref={ref}
      value={value}
      error={describeError()}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
