import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { AcknowledgementSheet } from '../../components/settings/AcknowledgementSheet';
import { useStore } from '../../hooks/useStore';
import { restoreEmptyBackup } from '../../store/restoreActions';

export function ResetButton(): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const [step, setStep] = useState<'idle' | 'confirming' | 'resetting'>('idle');

  async function resetData(): Promise<void> {
    setStep('resetting');
    setStep((await restoreEmptyBackup(store)) ? 'idle' : 'confirming');
  }

  return (
    <>
      <Button variant="destructiveText" label={t('recovery.reset.action')} onPress={() => setStep('confirming')} />
      <AcknowledgementSheet
        visible={step !== 'idle'}
        loading={step === 'resetting'}
        title={t('recovery.reset.title')}
        message={t('recovery.reset.message')}
        acknowledgement={t('recovery.reset.acknowledgement')}
        confirmLabel={t('recovery.reset.confirm')}
        onConfirm={() => void resetData()}
        onClose={() => setStep('idle')}
      />
    </>
  );
}
