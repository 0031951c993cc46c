import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import type { SheetProps } from './SheetPanel';

interface Props extends Pick<SheetProps, 'visible' | 'onClose' | 'title' | 'children' | 'testID'> {
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". The button calls `onClose`. */
  cancelLabel?: string;
  destructive?: boolean;
  /** Shows a spinner on the confirm button and keeps the sheet from being dismissed. */
  loading?: boolean;
  /** The sheet stays open until `visible` turns false. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  onConfirm,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      {...sheetProps}
      subtitle={message}
      dismissible={!loading}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.actions.cancel')}
            variant="text"
            disabled={loading}
            onPress={sheetProps.onClose}
          />
        </>
      }
    />
  );
}
