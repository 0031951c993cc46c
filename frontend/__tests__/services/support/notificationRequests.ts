import type { NotificationRequest } from '../../../services/notifier/Notifier';

export const NOW = Date.UTC(2027, 2, 10, 7);
export const MINUTE_MS = 60_000;

export function buildRequest(id: string, fireAt = NOW): NotificationRequest {
  return { id, title: 'Vitamin D', body: '08:00', trigger: { type: 'date', fireAt }, occurrenceId: `occurrence-${id}` };
}
