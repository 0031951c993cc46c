import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RowCheckboxProps } from '../checklist/CheckableRow';
import { ItemCheckbox } from '../checklist/ItemCheckbox';
import { IconButton } from '../IconButton';
import { useStepReminder } from './useStepReminder';

/** A procedure's step, with its reminder's date and the button that opens or creates that reminder. */
export function StepCheckbox({ onToggle, ...checkboxProps }: RowCheckboxProps): ReactElement {
  const { t } = useTranslation();
  const { item } = checkboxProps;
  const { badge, openReminder, offerCompletion } = useStepReminder(item);

  function toggleStep(): void {
    if (onToggle() && !item.done) offerCompletion();
  }

  return (
    <ItemCheckbox
      {...checkboxProps}
      badge={badge}
      onToggle={toggleStep}
      control={
        openReminder && (
          <IconButton
            icon={badge ? 'bell' : 'bell-plus-outline'}
            color={badge ? 'primary' : 'onSurfaceVariant'}
            size={22}
            label={t(badge ? 'procedures.reminder.openFor' : 'procedures.reminder.addFor', { step: item.text })}
            onPress={openReminder}
          />
        )
      }
    />
  );
}
