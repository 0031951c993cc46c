import { useEffect } from 'react';

import { isEntitlementExpired } from '../domain/premium/entitlement';
import { refreshEntitlement } from '../store/billingActions';
import { useAppState, useStore } from './useStore';

/** Refreshes the entitlement at launch, on return to the foreground, and at its expiry, when it may have renewed. */
export function useEntitlementRefresh(): void {
  const store = useStore();
  const isExpired = useAppState(({ local, now }) => isEntitlementExpired(local.entitlement, now));

  useEffect(() => {
    void refreshEntitlement(store);
    return store.services.device.subscribeToForeground(() => void refreshEntitlement(store));
  }, [store, isExpired]);
}
