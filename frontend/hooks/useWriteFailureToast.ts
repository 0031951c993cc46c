import { useEffect } from 'react';

import { showToast } from '../components/toast';
import { getLocalization } from '../store/localization';
import { useStore } from './useStore';

/** Reports every failed write, so that no screen has to. */
export function useWriteFailureToast(): void {
  const store = useStore();
  useEffect(
    () =>
      store.subscribe((state, previous) => {
        if (state.writeFailureCount === previous.writeFailureCount) return;
        showToast({ message: getLocalization(state).t('app.writeFailed'), tone: 'error' });
      }),
    [store],
  );
}
