import { useBackgroundSync } from '../hooks/useBackgroundSync';
import { useDeletionToast } from '../hooks/useDeletionToast';
import { useInterruptedScan } from './ai/useInterruptedScan';
import { useOpenedOccurrence } from './navigation/useOpenedOccurrence';

/** The effects that last as long as the data is loaded and the navigator is ready. */
export function AppEffects(): null {
  useInterruptedScan();
  useBackgroundSync();
  useDeletionToast();
  useOpenedOccurrence();
  return null;
}
