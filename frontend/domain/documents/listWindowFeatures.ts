import type { TermMatch } from './findTerms';
import type { TermKind } from './terms/TermLists';

/** Evidence is weighed per window, so that an ordinary page never excuses a medical one. Windows overlap by half. */
const WINDOW_TOKEN_COUNT = 160;
const STRIDE = WINDOW_TOKEN_COUNT / 2;
const NGRAM_LENGTH = 4;
/** Words are cut to this length, so that their inflections share a feature. */
const STEM_LENGTH = 7;
const MAX_TERM_COUNT = 4;
/** The first words of a document usually name its issuer. */
const LETTERHEAD_TOKEN_COUNT = 5;

/** A feature without a prefix is an n-gram of a word, in which `_` marks the word's start and end. */
export const STEM_PREFIX = '=';
export const LETTERHEAD_PREFIX = '^';
export const TERM_COUNT_PREFIX = '+';
/** Present in every window, so its weight is the model's intercept. */
export const BIAS_FEATURE = '!';

/** The feature of a window that has at least `termCount` distinct terms of `kind`. */
export function getTermCountFeature(kind: TermKind, termCount: number): string {
  return TERM_COUNT_PREFIX + kind + termCount;
}

function addWordFeatures(features: Set<string>, token: string): void {
  if (token.length > 1) features.add(STEM_PREFIX + token.slice(0, STEM_LENGTH));
  const text = `_${token}_`;
  for (let offset = 0; offset + NGRAM_LENGTH <= text.length; offset += 1) {
    features.add(text.slice(offset, offset + NGRAM_LENGTH));
  }
}

function addLetterheadFeatures(features: Set<string>, tokens: string[]): void {
  for (const token of tokens.slice(0, LETTERHEAD_TOKEN_COUNT)) {
    features.add(LETTERHEAD_PREFIX + token.slice(0, STEM_LENGTH));
  }
}

function addTermFeatures(features: Set<string>, matches: TermMatch[]): void {
  const termCounts = new Map<TermKind, number>();
  for (const kind of new Map(matches.map((match) => [match.key, match.kind])).values()) {
    const termCount = (termCounts.get(kind) ?? 0) + 1;
    termCounts.set(kind, termCount);
    if (kind !== 'neutral' && termCount <= MAX_TERM_COUNT) features.add(getTermCountFeature(kind, termCount));
  }
}

/** The input of the document model, one set for each window of `tokens`. `matches` is `findTerms(tokens)`. */
export function listWindowFeatures(tokens: string[], matches: TermMatch[]): Set<string>[] {
  // The last window also takes the remainder, which is too short to be judged alone.
  const windowCount = Math.max(1, Math.round(tokens.length / STRIDE) - 1);
  const matchesByWindow = Array.from({ length: windowCount }, (): TermMatch[] => []);
  for (const match of matches) {
    const strideIndex = Math.min(Math.floor(match.tokenIndex / STRIDE), windowCount);
    matchesByWindow[strideIndex]?.push(match);
    matchesByWindow[strideIndex - 1]?.push(match);
  }
  return matchesByWindow.map((windowMatches, windowIndex) => {
    const start = windowIndex * STRIDE;
    const end = windowIndex === windowCount - 1 ? tokens.length : start + WINDOW_TOKEN_COUNT;
    const features = new Set([BIAS_FEATURE]);
    for (const token of new Set(tokens.slice(start, end))) addWordFeatures(features, token);
    addTermFeatures(features, windowMatches);
    if (windowIndex === 0) addLetterheadFeatures(features, tokens);
    return features;
  });
}
