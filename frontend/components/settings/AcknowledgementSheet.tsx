import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Card } from '../Card';
import { Checkbox } from '../Checkbox';
import { ConfirmSheet } from '../ConfirmSheet';

interface Props extends Omit<ComponentProps<typeof ConfirmSheet>, 'destructive' | 'confirmDisabled' | 'footerContent'> {
  /** The statement that the user must check before confirming. */
  acknowledgement: string;
}

/** Confirms an irreversible action. The button stays disabled until the checkbox is checked. */
export function AcknowledgementSheet({ acknowledgement, children, ...sheetProps }: Props): ReactElement {
  const { isLargeText } = useAppTheme();
  const [isChecked, setIsChecked] = useState(false);
  if (isChecked && !sheetProps.visible) setIsChecked(false);

  // The footer keeps the checkbox in view, but at large text sizes it would leave no room for the message.
  const checkbox = (
    <Card padded={false} style={styles.checkbox}>
      <Checkbox label={acknowledgement} checked={isChecked} disabled={sheetProps.loading} onChange={setIsChecked} />
    </Card>
  );
  return (
    <ConfirmSheet {...sheetProps} destructive confirmDisabled={!isChecked} footerContent={!isLargeText && checkbox}>
      {children}
      {isLargeText && checkbox}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  checkbox: { marginBottom: SPACING.sm },
});
