import type { TextRange } from './buildTitle';

/**
 * Maps `ranges` of `previousText` to `nextText`, which differs from it by one contiguous edit. A range that the edit
 * changes is dropped, so that its new words are parsed again.
 */
export function shiftRanges(ranges: readonly TextRange[], previousText: string, nextText: string): TextRange[] {
  const lengthChange = nextText.length - previousText.length;
  return ranges.flatMap(({ start, end }) => {
    if (nextText.startsWith(previousText.slice(0, end))) return [{ start, end }];
    if (nextText.endsWith(previousText.slice(start))) return [{ start: start + lengthChange, end: end + lengthChange }];
    return [];
  });
}
