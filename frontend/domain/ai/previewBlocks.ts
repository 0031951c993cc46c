import type { TextSegment } from '../documents/maskPersonalData';

const MAX_BLOCK_LINE_COUNT = 30;
const MAX_BLOCK_LENGTH = 1_000;
/** A whole line, or 200 characters of a longer one, up to a space when it has any. */
const TEXT_CHUNK = /[^\n]{0,200}(?:\n|$)|[^\n]{0,200} |[^\n]{200}/gu;

function splitSegment(segment: TextSegment): TextSegment[] {
  if (segment.maskKind !== null) return [segment];
  return (segment.text.match(TEXT_CHUNK) ?? []).filter(Boolean).map((text) => ({ text, maskKind: null }));
}

/**
 * Groups `segments` into blocks that each get their own text view, because a phone draws a text view into one bitmap
 * of limited height. The blocks' texts, joined, are exactly those of `segments`.
 */
export function splitIntoBlocks(segments: readonly TextSegment[]): TextSegment[][] {
  const blocks: TextSegment[][] = [];
  let block: TextSegment[] = [];
  let lineCount = 0;
  let length = 0;
  for (const chunk of segments.flatMap(splitSegment)) {
    const endsLine = chunk.text.endsWith('\n');
    block.push(chunk);
    length += chunk.text.length;
    if (endsLine) lineCount += 1;
    // A block ends inside a line only when that line is very long.
    if (lineCount < MAX_BLOCK_LINE_COUNT && length < (endsLine ? 1 : 2) * MAX_BLOCK_LENGTH) continue;
    blocks.push(block);
    block = [];
    lineCount = 0;
    length = 0;
  }
  return block.length > 0 ? [...blocks, block] : blocks;
}
