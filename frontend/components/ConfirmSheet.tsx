import type { ReactElement, ReactNode } from 'react';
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
  confirmDisabled?: boolean;
  /** Fixed above the two buttons. */
  footerContent?: ReactNode;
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
  confirmDisabled,
  footerContent,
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
          {footerContent}
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            disabled={confirmDisabled}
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
