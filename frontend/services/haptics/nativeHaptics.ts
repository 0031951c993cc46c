import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from './Haptics';

/** Feedback is optional, so its failure never fails the action that it accompanies. */
function logFailure(error: unknown): void {
  console.warn('Haptic feedback failed', error);
}

export function createNativeHaptics(): Haptics {
  return {
    playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(logFailure),
    playSelection: () => void selectionAsync().catch(logFailure),
  };
}
