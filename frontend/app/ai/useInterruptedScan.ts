import { useEffect } from 'react';

import { setRecoveredDocument } from '../../components/ai/recoveredDocument';
import { useStore } from '../../hooks/useStore';
import { pauseBackgroundSync } from '../../store/account/backgroundSync';
import type { AppStore } from '../../store/AppStore';
import { navigationRef } from '../navigation/navigationRef';

/** Android may destroy the app while the camera is open. The photo is a chosen document, so no sync may precede it. */
async function resumeInterruptedScan(store: AppStore): Promise<void> {
  const resumeSync = pauseBackgroundSync(store);
  const pickResult = await store.services.documentPicker.recoverPendingDocument();
  if (pickResult.status === 'cancelled') return resumeSync();
  setRecoveredDocument(store, { pickResult, resumeSync });
  navigationRef.navigate('Scan');
}

/** Call it before `useBackgroundSync`, so that its pause precedes the first sync. */
export function useInterruptedScan(): void {
  const store = useStore();
  useEffect(() => {
    void resumeInterruptedScan(store);
  }, [store]);
}
