import { foldText } from '../text/foldText';
import { findTerms, type TermMatch } from './findTerms';
import type { TermKind } from './terms/TermLists';
import { isLegibleText } from './textQuality';
import { NUMBER_TOKEN, tokenizeText } from './tokenizeText';

export type DocumentClassification = 'allowed' | 'medical' | 'unreadable';

/** One ambiguous term or four weak ones block, unless ordinary terms nearby explain them. */
const BLOCKING_SCORE = 4;
const AMBIGUOUS_WEIGHT = 4;
const WEAK_WEIGHT = 1;
const ORDINARY_WEIGHT = 3;
/** Limits how much evidence an ordinary subject can outweigh. */
const MAX_ORDINARY_TERM_COUNT = 5;

/** Evidence is weighed per window, so that an ordinary page never excuses a medical one. Windows overlap by half. */
const WINDOW_TOKEN_COUNT = 160;

/** Below this share of known words the text is noise, or in a language whose medical terms are not listed. */
const MIN_KNOWN_WORD_RATIO = 0.06;
const MIN_KNOWN_WORD_LENGTH = 3;

function countDistinctTerms(matches: TermMatch[], kind: TermKind): number {
  return new Set(matches.filter((match) => match.kind === kind).map((match) => match.key)).size;
}

function isWindowMedical(matches: TermMatch[]): boolean {
  const score =
    AMBIGUOUS_WEIGHT * countDistinctTerms(matches, 'ambiguous') +
    WEAK_WEIGHT * countDistinctTerms(matches, 'weak') -
    ORDINARY_WEIGHT * Math.min(countDistinctTerms(matches, 'ordinary'), MAX_ORDINARY_TERM_COUNT);
  return score >= BLOCKING_SCORE;
}

function groupIntoWindows(matches: TermMatch[], tokenCount: number): TermMatch[][] {
  const stride = WINDOW_TOKEN_COUNT / 2;
  const windowCount = Math.max(1, Math.round(tokenCount / stride) - 1);
  const windows = Array.from({ length: windowCount }, (): TermMatch[] => []);
  for (const match of matches) {
    // The last window also takes the remainder, which is too short to be judged alone.
    const strideIndex = Math.min(Math.floor(match.tokenIndex / stride), windowCount);
    windows[strideIndex]?.push(match);
    windows[strideIndex - 1]?.push(match);
  }
  return windows;
}

function hasEnoughKnownWords(matches: TermMatch[], tokens: string[]): boolean {
  const wordCount = tokens.filter((token) => token !== NUMBER_TOKEN).length;
  const knownWordCount = matches.filter((match) => match.key.length >= MIN_KNOWN_WORD_LENGTH).length;
  return knownWordCount >= MIN_KNOWN_WORD_RATIO * wordCount;
}

/** The local check. It reads the whole of `text` with the terms of all three languages, and blocks when in doubt. */
export function classifyDocumentText(text: string): DocumentClassification {
  const foldedText = foldText(text);
  if (!isLegibleText(foldedText)) return 'unreadable';

  const tokens = tokenizeText(foldedText);
  const matches = findTerms(tokens);
  if (matches.some((match) => match.kind === 'clinical')) return 'medical';
  if (groupIntoWindows(matches, tokens.length).some(isWindowMedical)) return 'medical';
  return hasEnoughKnownWords(matches, tokens) ? 'allowed' : 'unreadable';
}
