import type { FinishedState } from '../records/historyRow';
import type { HistoryBucket } from './summarizeHistory';

const BAR_WIDTH_RATIO = 0.7;
const MAX_BAR_WIDTH = 28;
const SEGMENT_GAP = 1.5;
/** Added to every segment, so that one missed dose among hundreds stays visible. */
const MIN_SEGMENT_HEIGHT = 5;

export interface BarSegment {
  key: string;
  state: FinishedState;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface BarLayout {
  segments: BarSegment[];
  /** The count of the highest bar. */
  maxCount: number;
}

/** Stacks the counts of `states`, the first at the bottom, in one bar a bucket. The origin is the top left corner. */
export function layoutBars(
  buckets: readonly HistoryBucket[],
  states: readonly FinishedState[],
  size: { width: number; height: number },
): BarLayout {
  const maxCount = Math.max(...buckets.map(({ counts }) => states.reduce((sum, state) => sum + counts[state], 0)));
  const heightPerCount = (size.height - states.length * (MIN_SEGMENT_HEIGHT + SEGMENT_GAP)) / maxCount;
  const slotWidth = size.width / buckets.length;
  const width = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);
  const segments: BarSegment[] = [];

  buckets.forEach(({ fromDate, counts }, bucketIndex) => {
    const x = bucketIndex * slotWidth + (slotWidth - width) / 2;
    let bottom = size.height;
    for (const state of states.filter((candidate) => counts[candidate] > 0)) {
      const height = MIN_SEGMENT_HEIGHT + counts[state] * heightPerCount;
      segments.push({ key: `${fromDate}/${state}`, state, x, y: bottom - height, width, height });
      bottom -= height + SEGMENT_GAP;
    }
  });
  return { segments, maxCount };
}
