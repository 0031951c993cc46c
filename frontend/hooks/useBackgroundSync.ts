import { useEffect } from 'react';

import { startBackgroundSync } from '../store/account/backgroundSync';
import { useStore } from './useStore';

export function useBackgroundSync(): void {
  const store = useStore();
  useEffect(() => startBackgroundSync(store), [store]);
}
