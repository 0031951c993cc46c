import { useDeletionToast } from '../hooks/useDeletionToast';
import { useEntitlementRefresh } from '../hooks/useEntitlementRefresh';
import { useAiStartup } from './ai/useAiStartup';
import { useOpenedOccurrence } from './navigation/useOpenedOccurrence';

/** The effects that last as long as the data is loaded and the navigator is ready. */
export function AppEffects(): null {
  useAiStartup();
  useDeletionToast();
  useEntitlementRefresh();
  useOpenedOccurrence();
  return null;
}
