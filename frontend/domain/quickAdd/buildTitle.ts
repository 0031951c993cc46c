export interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

const LEADING_PUNCTUATION = /^(?:[\s,;:–—]|[-.!?](?![^\s.!?]))+/;
const SEPARATORS = ' \t\n\u00a0\u202f,;:-–—¡¿';
const CLOSING_BRACKETS: Record<string, string> = { '(': ')', '[': ']' };

function trimTrailingSeparators(text: string): string {
  let end = text.length;
  while (end > 0 && SEPARATORS.includes(text.charAt(end - 1))) end -= 1;
  return text.slice(0, end);
}

function joinSegments(before: string, after: string): string {
  let head = trimTrailingSeparators(before);
  let tail = after.replace(LEADING_PUNCTUATION, '');
  if (tail !== '' && CLOSING_BRACKETS[head.slice(-1)] === tail.charAt(0)) {
    head = head.slice(0, -1).trimEnd();
    tail = tail.slice(1).trimStart();
  }
  if (head === '' || tail === '') return head + tail;
  const punctuation = /^\s?[,;:.]|^ [-–—](?= )/.exec(after)?.[0] ?? '';
  return `${head}${punctuation}${/^[)\]]/.test(tail) ? '' : ' '}${tail}`;
}

/** Returns `text` without `removedRanges`, which are sorted, and without the punctuation that only set them apart. */
export function buildTitle(text: string, removedRanges: TextRange[]): string {
  const title = removedRanges.reduce(
    (head, range, index) => joinSegments(head, text.slice(range.end, removedRanges[index + 1]?.start)),
    text.slice(0, removedRanges[0]?.start),
  );
  return title.replace(/\s+/g, ' ').trim();
}
