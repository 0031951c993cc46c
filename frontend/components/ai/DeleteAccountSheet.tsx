import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStore } from '../../hooks/useStore';
import type { ApiError } from '../../services/api/Api';
import { deleteAccount } from '../../store/accountActions';
import { ConfirmSheet } from '../ConfirmSheet';
import { showToast } from '../toast';
import { ApiErrorBanner } from './ApiErrorBanner';
import { useAiGate } from './useAiGate';

type DeletionState = { type: 'idle'; error?: ApiError } | { type: 'deleting' };

interface Props {
  visible: boolean;
  onClose: () => void;
}

export function DeleteAccountSheet({ visible, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const { redirectOnRefusal } = useAiGate();
  const [state, setState] = useState<DeletionState>({ type: 'idle' });

  function closeSheet(): void {
    setState({ type: 'idle' });
    onClose();
  }

  async function confirmDeletion(): Promise<void> {
    setState({ type: 'deleting' });
    const result = await deleteAccount(store);
    if (result.ok) showToast({ message: t('ai.settings.deletion.done'), tone: 'success' });
    if (result.ok || redirectOnRefusal(result.error)) closeSheet();
    else setState({ type: 'idle', error: result.error });
  }

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t('ai.settings.deletion.title')}
      message={t('ai.settings.deletion.message')}
      confirmLabel={t('ai.settings.deletion.confirm')}
      loading={state.type === 'deleting'}
      onConfirm={() => void confirmDeletion()}
      onClose={closeSheet}
    >
      {state.type === 'idle' && state.error && <ApiErrorBanner error={state.error} />}
    </ConfirmSheet>
  );
}
