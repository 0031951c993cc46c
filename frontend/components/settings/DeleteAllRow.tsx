import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStore } from '../../hooks/useStore';
import { signOut } from '../../store/accountActions';
import { deleteAllRecords } from '../../store/restoreActions';
import { Button } from '../Button';
import { Note } from '../Note';
import { showToast } from '../toast';
import { ValueRow } from '../ValueRow';
import { AcknowledgementSheet } from './AcknowledgementSheet';

export function DeleteAllRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const [step, setStep] = useState<'idle' | 'confirming' | 'deleting'>('idle');

  async function deleteAllData(): Promise<void> {
    setStep('deleting');
    await signOut(store);
    const isDeleted = await deleteAllRecords(store);
    setStep(isDeleted ? 'idle' : 'confirming');
    if (isDeleted) showToast({ message: t('settings.deleteAll.succeeded'), tone: 'success' });
  }

  function openBackup(): void {
    setStep('idle');
    navigation.navigate('Backup');
  }

  return (
    <>
      <ValueRow
        destructive
        icon="delete-forever"
        label={t('settings.deleteAll.action')}
        trailingIcon={null}
        onPress={() => setStep('confirming')}
      />
      <AcknowledgementSheet
        visible={step !== 'idle'}
        loading={step === 'deleting'}
        title={t('settings.deleteAll.title')}
        message={t('settings.deleteAll.message')}
        acknowledgement={t('settings.deleteAll.acknowledgement')}
        confirmLabel={t('settings.deleteAll.confirm')}
        onConfirm={() => void deleteAllData()}
        onClose={() => setStep('idle')}
      >
        <Note message={t('settings.deleteAll.kept')} />
        <Button
          compact
          variant="secondary"
          icon="export-variant"
          label={t('settings.deleteAll.exportFirst')}
          disabled={step === 'deleting'}
          onPress={openBackup}
        />
      </AcknowledgementSheet>
    </>
  );
}
