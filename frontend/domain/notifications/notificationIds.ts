import type { Alert } from './listAlerts';

export const REPEATING_REFRESH_PROMPT_ID = 'refresh-prompt';
export const TEST_NOTIFICATION_ID = 'test';

/** An alert keeps its ID when it changes between a refresh prompt and a plain alert. */
export function createAlertId({ occurrence, fireAt }: Alert): string {
  return `${occurrence.id}#${fireAt}`;
}

/** Returns null for the ID of a notification that belongs to no occurrence. */
export function parseAlertId(notificationId: string): { occurrenceId: string; fireAt: number } | null {
  const [occurrenceId, fireAt] = notificationId.split('#');
  return occurrenceId && fireAt ? { occurrenceId, fireAt: Number(fireAt) } : null;
}
