import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useAppTheme } from '../../hooks/useAppTheme';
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
  const { isLargeText } = useAppTheme();
  const [isChecked, setIsChecked] = useState(false);
  if (isChecked && !sheetProps.visible) setIsChecked(false);

  // The footer keeps the checkbox in view, but at large text sizes it would leave no room for the message.
  const checkbox = (
    <Card padded={false} style={styles.checkbox}>
      <Checkbox
        variant="choice"
        label={acknowledgement}
        checked={isChecked}
        disabled={loading}
        onChange={setIsChecked}
      />
    </Card>
  );
  return (
    <BottomSheet
      {...sheetProps}
      subtitle={message}
      dismissible={!loading}
      footer={
        <>
          {!isLargeText && checkbox}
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
      {isLargeText && checkbox}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  checkbox: { marginBottom: SPACING.sm },
});
