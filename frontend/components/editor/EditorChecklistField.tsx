import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChecklistField } from '../checklist/ChecklistField';
import { useEditorField } from './useEditorForm';

export function EditorChecklistField(): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useEditorField('checklist');
  const { value, onChange } = field;
  const error = fieldState.invalid ? t('editor.errors.invalidChecklist') : undefined;
  return <ChecklistField value={value} error={error} onChange={onChange} />;
}
