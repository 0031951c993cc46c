import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface Props {
  visible: boolean;
  onDiscard: () => void;
  onClose: () => void;
}

/** Asks before unsaved changes are lost. A screen uses `useDiscardGuard`; a sheet that holds a form renders this. */
export function DiscardSheet({ visible, onDiscard, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
