import { useDeletionToast } from '../hooks/useDeletionToast';
import { useOpenedOccurrence } from './navigation/useOpenedOccurrence';

/** The effects that last as long as the data is loaded and the navigator is ready. */
export function AppEffects(): null {
  useDeletionToast();
  useOpenedOccurrence();
  return null;
}
