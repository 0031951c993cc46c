import { MAX_ALERT_COUNT, MAX_ALERT_OFFSET_MIN } from '../../constants/limits';
import type { Adaptation } from './ImportEntry';

export interface EntryAlerts {
  alertOffsetsMin: number[];
  adaptations: Adaptation[];
}

/** Fits `offsetsMin`, the minutes before the due time, to the range and count that a reminder allows. */
export function fitAlerts(offsetsMin: number[]): EntryAlerts {
  const allowedOffsetsMin = [
    ...new Set(offsetsMin.map((offsetMin) => Math.max(0, Math.min(offsetMin, MAX_ALERT_OFFSET_MIN)))),
  ].sort((first, second) => first - second);

  const adaptations: Adaptation[] = [];
  if (offsetsMin.some((offsetMin) => offsetMin > MAX_ALERT_OFFSET_MIN)) adaptations.push({ type: 'alertTooEarly' });
  if (offsetsMin.some((offsetMin) => offsetMin < 0)) adaptations.push({ type: 'alertAfterDueTime' });
  if (allowedOffsetsMin.length > MAX_ALERT_COUNT) adaptations.push({ type: 'tooManyAlerts' });
  return { alertOffsetsMin: allowedOffsetsMin.slice(0, MAX_ALERT_COUNT), adaptations };
}
