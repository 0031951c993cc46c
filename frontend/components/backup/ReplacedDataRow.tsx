import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useAppState, useStore } from '../../hooks/useStore';
import { getLocalization } from '../../store/localization';
import { swapReplacedData } from '../../store/restoreActions';
import { ConfirmSheet } from '../ConfirmSheet';
import { showToast } from '../toast';
import { ValueRow } from '../ValueRow';
import { formatInstantParts } from './describeBackup';

interface Props {
  replacedAt: number;
  disabled: boolean;
}

export function ReplacedDataRow({ replacedAt, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const timeZone = useAppState((state) => state.timeZone);
  const [step, setStep] = useState<'idle' | 'confirming' | 'swapping'>('idle');
  const instantParts = formatInstantParts(replacedAt, timeZone, format);

  async function swapData(): Promise<void> {
    setStep('swapping');
    const isSwapped = await swapReplacedData(store);
    setStep(isSwapped ? 'idle' : 'confirming');
    if (!isSwapped) return;
    // The replaced data may have another language than this render.
    showToast({ message: getLocalization(store.getState()).t('backup.replaced.succeeded'), tone: 'success' });
  }

  return (
    <>
      <ValueRow
        icon="undo-variant"
        label={t('backup.replaced.action')}
        hint={t('backup.replaced.hint', instantParts)}
        disabled={disabled}
        onPress={() => setStep('confirming')}
      />
      <ConfirmSheet
        visible={step !== 'idle'}
        loading={step === 'swapping'}
        title={t('backup.replaced.title')}
        message={t('backup.replaced.message', instantParts)}
        confirmLabel={t('backup.replaced.confirm')}
        onConfirm={() => void swapData()}
        onClose={() => setStep('idle')}
      />
    </>
  );
}
