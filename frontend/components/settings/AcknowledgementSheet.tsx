import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Card } from '../Card';
import { Checkbox } from '../Checkbox';
import type { ConfirmSheet } from '../ConfirmSheet';

interface Props extends Omit<ComponentProps<typeof ConfirmSheet>, 'destructive' | 'cancelLabel'> {
  /** The statement that the user must check before confirming. */
  acknowledgement: string;
}

/** Confirms an irreversible action. The button stays disabled until the checkbox is checked. */
export function AcknowledgementSheet({
  message,
  acknowledgement,
  confirmLabel,
  loading,
  onConfirm,
  children,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isChecked, setIsChecked] = useState(false);
  if (isChecked && !sheetProps.visible) setIsChecked(false);

  return (
    <BottomSheet
      {...sheetProps}
      subtitle={message}
      dismissible={!loading}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant="destructive"
            disabled={!isChecked}
            loading={loading}
            onPress={onConfirm}
          />
          <Button label={t('common.actions.cancel')} variant="text" disabled={loading} onPress={sheetProps.onClose} />
        </>
      }
    >
      {children}
      <Card padded={false}>
        <Checkbox
          variant="choice"
          label={acknowledgement}
          checked={isChecked}
          disabled={loading}
          onChange={setIsChecked}
        />
      </Card>
    </BottomSheet>
  );
}
