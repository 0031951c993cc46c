import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listDroppedDetails, type EditorValues } from '../../domain/editor/editorValues';
import { adaptAlertsToType } from '../../domain/editor/editSchedule';
import { isPremiumReminderType } from '../../domain/premium/access';
import { REMINDER_TYPES, type ReminderType } from '../../domain/records/reminder';
import { usePremiumAccess } from '../../hooks/usePremiumAccess';
import { Banner } from '../Banner';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { useDerivedValue, useEditorField } from './useEditorForm';

/** The Premium chips normally come last, beyond the edge of a narrow screen, so a selected one is moved first. */
function listOrderedTypes(initialType: ReminderType): readonly ReminderType[] {
  return isPremiumReminderType(initialType) ? [...new Set([initialType, ...REMINDER_TYPES])] : REMINDER_TYPES;
}

export function TypeChips(): ReactElement {
  const { t } = useTranslation();
  const { canEdit, requirePremium } = usePremiumAccess();
  const { getValues, setValue } = useFormContext<EditorValues>();
  const { field } = useEditorField('type');
  const [orderedTypes] = useState(() => listOrderedTypes(field.value));
  const droppedDetails = useDerivedValue(listDroppedDetails);

  function changeType(type: ReminderType): void {
    setValue('alerts', adaptAlertsToType(getValues('alerts'), getValues('type'), type), { shouldDirty: true });
    field.onChange(type);
  }

  function selectType(type: ReminderType): void {
    if (isPremiumReminderType(type)) requirePremium(() => changeType(type));
    else changeType(type);
  }

  return (
    <>
      <ChipRow scrollable>
        {orderedTypes.map((type) => (
          <Chip
            key={type}
            label={t(`editor.types.${type}`)}
            selected={type === field.value}
            locked={isPremiumReminderType(type) && !canEdit}
            onPress={() => selectType(type)}
          />
        ))}
      </ChipRow>
      {droppedDetails.length > 0 && (
        <Banner
          tone="error"
          icon="alert-circle"
          message={droppedDetails.map((group) => t(`editor.droppedDetails.${group}`)).join(' ')}
        />
      )}
    </>
  );
}
