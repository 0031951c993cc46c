import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { IconName } from '../../constants/icons';
import { useServices } from '../../hooks/useStore';
import type { LabeledAction } from '../Banner';
import { EmptyState } from '../EmptyState';
import { showToast } from '../toast';
import { DOCUMENT_LIMITS } from './ScanSources';
import type { ScanFailureReason } from './useScan';

const ICONS: Record<ScanFailureReason, IconName> = {
  medical: 'shield-lock',
  unreadable: 'text-search',
  cameraDenied: 'camera-off',
  unsupportedType: 'file-question',
  tooLarge: 'weight',
  tooManyPages: 'file-multiple',
  passwordProtected: 'file-lock',
  corrupt: 'file-alert',
  pickerFailed: 'folder-alert',
  extractionFailed: 'alert',
};

interface Props {
  reason: ScanFailureReason;
  onChooseAnother: () => void;
  onCreateManually: () => void;
}

export function ScanFailure({ reason, onChooseAnother, onCreateManually }: Props): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const title = t(`scan.failures.${reason}.title`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  function openAppSettings(): void {
    links.openAppSettings().catch(() => showToast({ message: t('scan.actions.settingsFailed'), tone: 'error' }));
    onChooseAnother();
  }

  function listActions(): [LabeledAction, LabeledAction] {
    const chooseAction = { label: t('scan.actions.chooseAnother'), onPress: onChooseAnother };
    const createAction = { label: t('scan.actions.createByHand'), onPress: onCreateManually };
    if (reason === 'medical') return [createAction, chooseAction];
    if (reason !== 'cameraDenied') return [chooseAction, createAction];
    return [
      { label: t('common.actions.openSettings'), onPress: openAppSettings },
      { label: t('scan.actions.choosePhotoOrFile'), onPress: onChooseAnother },
    ];
  }

  const [action, secondaryAction] = listActions();
  return (
    <EmptyState
      icon={ICONS[reason]}
      tone={reason === 'medical' ? 'primary' : 'error'}
      title={title}
      message={t(`scan.failures.${reason}.message`, DOCUMENT_LIMITS)}
      action={action}
      secondaryAction={secondaryAction}
    />
  );
}
