import type { Reminder } from '../records/reminder';
import { foldText } from '../text/foldText';
import { listDetailFields, type DetailKind } from './searchReminders';

const SNIPPET_LEADING_LENGTH = 24;
const SNIPPET_TRAILING_LENGTH = 72;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

export interface Snippet {
  kind: DetailKind;
  segments: TextSegment[];
}

/** Returns 1 for each index of `foldedText` that lies within one of `words`, and 0 for the others. */
function flagMatches(foldedText: string, words: readonly string[]): Uint8Array {
  const flags = new Uint8Array(foldedText.length);
  for (const word of words) {
    for (let index = foldedText.indexOf(word); index >= 0; index = foldedText.indexOf(word, index + 1)) {
      flags.fill(1, index, index + word.length);
    }
  }
  return flags;
}

/** Splits `text` into the parts that match one of the folded `words` and the parts between them. */
export function highlightMatches(text: string, words: readonly string[]): TextSegment[] {
  const flags = flagMatches(foldText(text), words);
  const segments: TextSegment[] = [];
  let foldedIndex = 0;
  for (const character of text) {
    // Folding expands a ligature and drops a combining accent, which then stays with its letter.
    const foldedLength = character < '\u0080' ? 1 : foldText(character).length;
    const isMatch = flags[foldedIndex] === 1 || flags[foldedIndex + foldedLength - 1] === 1;
    const lastSegment = segments[segments.length - 1];
    if (lastSegment && (foldedLength === 0 || lastSegment.isMatch === isMatch)) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
    foldedIndex += foldedLength;
  }
  return segments;
}

/** Returns the whole words around the first match of `word` in `text`, on one line. */
function extractExcerpt(text: string, word: string): string {
  const tokens = text.split(/\s+/);
  // Folding keeps white space, so both lists have the same indexes.
  const foldedTokens = foldText(tokens.join(' ')).split(' ');
  const matchIndex = foldedTokens.findIndex((token) => token.includes(word));

  function findBoundary(direction: 1 | -1, maxLength: number): number {
    let index = matchIndex;
    let length = 0;
    while (tokens[index + direction] !== undefined && length + tokens[index + direction]!.length <= maxLength) {
      index += direction;
      length += tokens[index]!.length + 1;
    }
    return index;
  }

  const startIndex = findBoundary(-1, SNIPPET_LEADING_LENGTH);
  const endIndex = findBoundary(1, SNIPPET_TRAILING_LENGTH) + 1;
  return `${startIndex > 0 ? '…' : ''}${tokens.slice(startIndex, endIndex).join(' ')}${endIndex < tokens.length ? '…' : ''}`;
}

/** Shows where the first of the folded `words` that the title lacks occurs. Undefined when the title has them all. */
export function findSnippet(reminder: Reminder, words: readonly string[]): Snippet | undefined {
  const foldedTitle = foldText(reminder.title);
  const word = words.find((candidate) => !foldedTitle.includes(candidate));
  if (word === undefined) return undefined;
  const field = listDetailFields(reminder).find(({ text }) => foldText(text).includes(word));
  return field && { kind: field.kind, segments: highlightMatches(extractExcerpt(field.text, word), words) };
}
