import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePremiumAccess } from '../../hooks/usePremiumAccess';
import { useStore } from '../../hooks/useStore';
import { useSubscriptionSummary } from '../../hooks/useSubscriptionSummary';
import { restorePurchases } from '../../store/billingActions';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { showToast } from '../toast';
import { ValueRow } from '../ValueRow';

const RESTORE_TONES = { restored: 'success', nothingToRestore: 'neutral', unreachable: 'error' } as const;

export function SubscriptionSettings(): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const { status } = usePremiumAccess();
  const summary = useSubscriptionSummary();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restoreSubscription(): Promise<void> {
    setIsRestoring(true);
    const outcome = await restorePurchases(store);
    setIsRestoring(false);
    showToast({ message: t(`premium.outcome.${outcome}`), tone: RESTORE_TONES[outcome] });
  }

  function openStoreSettings(): void {
    store.services.links
      .openSubscriptionSettings()
      .catch(() => showToast({ message: t('premium.settings.manageFailed'), tone: 'error' }));
  }

  return (
    <Section title={t('premium.settings.title')}>
      <RowGroup>
        <ValueRow
          icon="star-circle"
          label={t('premium.title')}
          value={summary}
          onPress={status === 'active' ? undefined : () => navigation.navigate('Paywall')}
        />
        {status !== 'free' && (
          <ValueRow
            icon="credit-card-outline"
            label={t('premium.settings.manage')}
            hint={t('premium.settings.manageHint')}
            trailingIcon="open-in-new"
            onPress={openStoreSettings}
          />
        )}
        <ValueRow
          icon="restore"
          label={t(isRestoring ? 'premium.restoring' : 'premium.restore')}
          trailingIcon={null}
          disabled={isRestoring}
          onPress={() => void restoreSubscription()}
        />
      </RowGroup>
    </Section>
  );
}
