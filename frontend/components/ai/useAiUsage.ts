import { getCurrentUsage, type AiUsage } from '../../domain/ai/aiGate';
import { useAppState } from '../../hooks/useStore';

/** The cached usage of the current period, if there is one. Makes no request. */
export function useAiUsage(): AiUsage | undefined {
  return useAppState(({ local, now }) => getCurrentUsage(local.aiUsage, now));
}
