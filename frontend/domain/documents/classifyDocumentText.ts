import { foldText } from '../text/foldText';
import { findTerms, type TermMatch } from './findTerms';
import type { TermKind } from './terms/TermLists';
import { isLegibleText } from './textQuality';
import { NUMBER_TOKEN, tokenizeText } from './tokenizeText';

export type DocumentClassification = 'allowed' | 'medical' | 'unreadable';

/** What each distinct term adds to the score of its window. */
const AMBIGUOUS_WEIGHT = 5;
const SUGGESTIVE_WEIGHT = 3;
const WEAK_WEIGHT = 1;
/** What is subtracted, indexed by the number of distinct terms: one may be chance, and several name a subject. */
const ORDINARY_DISCOUNTS = [0, 4, 10, 14];
const INCIDENTAL_DISCOUNTS = [0, 1, 3, 5];

const BLOCKING_SCORE = 3;

/** Evidence is weighed per window, so that an ordinary page never excuses a medical one. Windows overlap by half. */
const WINDOW_TOKEN_COUNT = 160;

/** Below this share of known words the text is noise, or in a language whose medical terms are not listed. */
const MIN_KNOWN_WORD_RATIO = 0.06;
const MIN_KNOWN_WORD_LENGTH = 3;

function countDistinctTerms(matches: TermMatch[], kind: TermKind): number {
  return new Set(matches.filter((match) => match.kind === kind).map((match) => match.key)).size;
}

/** The last entry of `discounts` limits how much evidence a subject can outweigh. */
function getDiscount(discounts: number[], termCount: number): number {
  return discounts[Math.min(termCount, discounts.length - 1)] ?? 0;
}

function isWindowMedical(matches: TermMatch[], hasOrdinarySubject: boolean): boolean {
  const specificScore =
    AMBIGUOUS_WEIGHT * countDistinctTerms(matches, 'ambiguous') +
    SUGGESTIVE_WEIGHT * countDistinctTerms(matches, 'suggestive');
  // The small print of any contract has a few weak terms. Alone, they block only a document of no known subject.
  if (specificScore === 0 && hasOrdinarySubject) return false;

  const discount =
    getDiscount(ORDINARY_DISCOUNTS, countDistinctTerms(matches, 'ordinary')) +
    getDiscount(INCIDENTAL_DISCOUNTS, countDistinctTerms(matches, 'incidental'));
  const score = specificScore + WEAK_WEIGHT * countDistinctTerms(matches, 'weak') - discount;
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
  const hasOrdinarySubject = matches.some((match) => match.kind === 'ordinary');
  const windows = groupIntoWindows(matches, tokens.length);
  if (windows.some((windowMatches) => isWindowMedical(windowMatches, hasOrdinarySubject))) return 'medical';
  return hasEnoughKnownWords(matches, tokens) ? 'allowed' : 'unreadable';
}
