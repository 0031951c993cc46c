import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { canEditPremiumRecords, getPremiumStatus, type PremiumStatus } from '../domain/premium/access';
import type { AppState } from '../store/AppStore';
import { useAppState, useStore } from './useStore';

interface PremiumAccess {
  status: PremiumStatus;
  canEdit: boolean;
  /**
   * Runs `onAllowed` at once for a subscriber. Otherwise opens the Paywall, and runs it when the calling screen is back
   * in focus after a purchase or a restore. Close any open sheet first, as it would cover the Paywall.
   */
  requirePremium: (onAllowed: () => void) => void;
}

function selectPremiumStatus({ local, now }: AppState): PremiumStatus {
  return getPremiumStatus(local.entitlement, now);
}

export function usePremiumAccess(): PremiumAccess {
  const store = useStore();
  const navigation = useNavigation();
  const status = useAppState(selectPremiumStatus);

  const requirePremium = useCallback(
    (onAllowed: () => void): void => {
      const isAllowed = (): boolean => canEditPremiumRecords(selectPremiumStatus(store.getState()));
      if (isAllowed()) {
        onAllowed();
        return;
      }
      // A second tap, while the Paywall slides in, must not run `onAllowed` twice.
      if (!navigation.isFocused()) return;
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        if (isAllowed()) onAllowed();
      });
      navigation.navigate('Paywall');
    },
    [store, navigation],
  );

  return { status, canEdit: canEditPremiumRecords(status), requirePremium };
}
