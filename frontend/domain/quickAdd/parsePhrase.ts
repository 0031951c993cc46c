import { buildTitle, type TextRange } from './buildTitle';
import { findMatches, type PhraseMatch } from './findMatches';
import { findTerms, type TermMatch } from './findTerms';
import type { GrammarInput } from './grammar/combinators';
import type { RangeKind } from './grammar/rules';
import { mergeMatches } from './mergeMatches';
import { type PhraseSchedule, resolveSchedule } from './resolveSchedule';
import { MAX_ABBREVIATION_LENGTH, type Token, tokenizePhrase } from './tokenizePhrase';
import { ENGLISH } from './vocabulary/english';
import { FRENCH } from './vocabulary/french';
import { SPANISH } from './vocabulary/spanish';
import type { Vocabulary } from './vocabulary/terms';

export const MAX_PHRASE_LENGTH = 300;

const VOCABULARIES = { en: ENGLISH, fr: FRENCH, es: SPANISH };

export interface PhraseOptions {
  /** Preferred when the phrase can be read in several languages. */
  language: keyof typeof VOCABULARIES;
  /** BCP 47 tag; decides the order of day and month in "5/4". */
  locale: string;
  /** Local `YYYY-MM-DDTHH:mm`. */
  now: string;
  /** A recognised part that overlaps one of these stays in the title and has no effect. */
  ignoredRanges?: readonly TextRange[];
}

/** Offsets into the original text of one recognised part, with its preposition. */
export interface PhraseRange extends TextRange {
  kind: RangeKind;
}

export interface ParsedPhrase extends PhraseSchedule {
  title: string;
  /** Sorted and disjoint. */
  ranges: PhraseRange[];
}

/** Token indexes; `end` is exclusive. */
type TokenRange = Pick<PhraseMatch, 'start' | 'end'>;

type Terms = GrammarInput['terms'];

interface Reading {
  matches: PhraseMatch[];
  /** The tokens of "remind me to". */
  requestRanges: TokenRange[];
}

function findLongestEnd(termMatches: TermMatch[] | undefined): number | undefined {
  return termMatches && Math.max(...termMatches.map(({ end }) => end));
}

/** Returns the first index from `start` that is neither punctuation nor part of one of `matches`. */
function skipMatches(tokens: Token[], matches: PhraseMatch[], start: number): number {
  const match = matches.find((candidate) => candidate.start === start);
  if (match) return skipMatches(tokens, matches, match.end);
  return ',:¿¡'.includes(tokens[start]?.text ?? ' ') ? skipMatches(tokens, matches, start + 1) : start;
}

/** The schedule may precede or split the request: "remind me tomorrow to call". */
function findRequestRanges({ tokens, terms }: GrammarInput, matches: PhraseMatch[]): TokenRange[] {
  const start = skipMatches(tokens, matches, 0);
  const end = findLongestEnd(terms[start]?.request);
  if (end === undefined) return [];
  const particleStart = skipMatches(tokens, matches, end);
  const particleEnd = findLongestEnd(terms[particleStart]?.requestParticle);
  const overlapsMatch = matches.some((match) => match.start > particleStart && match.start < (particleEnd ?? 0));
  return particleEnd && !overlapsMatch
    ? [
        { start, end },
        { start: particleStart, end: particleEnd },
      ]
    : [{ start, end }];
}

function readPhrase(tokens: Token[], terms: Terms, { traits }: Vocabulary, { locale, now }: PhraseOptions): Reading {
  const input: GrammarInput = {
    tokens,
    terms,
    tokenClasses: tokens.map(({ type }, index) => [type, ...Object.keys(terms[index] ?? {})].join(' ')),
    traits,
    today: now.slice(0, 10),
    isMonthFirst: /^en[-_]US\b/i.test(locale),
    cache: new Map(),
  };
  const matches = findMatches(input, findLongestEnd(terms[0]?.request) ?? 0);
  return { matches, requestRanges: findRequestRanges(input, matches) };
}

function listReadRanges({ matches, requestRanges }: Reading): TokenRange[] {
  return [...matches, ...requestRanges];
}

function countReadTokens(reading: Reading): number {
  return listReadRanges(reading).reduce((sum, { start, end }) => sum + end - start, 0);
}

/** One abbreviation is no evidence of another language: "pagar SAT" has no Saturday. */
function containsForeignWord(reading: Reading, foreignWords: Token[], tokens: Token[]): boolean {
  const minLength = countReadTokens(reading) === 1 ? MAX_ABBREVIATION_LENGTH + 1 : 1;
  return listReadRanges(reading).some(({ start, end }) =>
    tokens.slice(start, end).some((token) => foreignWords.includes(token) && token.text.length >= minLength),
  );
}

/** Another language wins when it reads more tokens, including a word that the preferred language lacks. */
function chooseReading(tokens: Token[], options: PhraseOptions): Reading {
  const preferredVocabulary = VOCABULARIES[options.language];
  const preferredTerms = findTerms(tokens, preferredVocabulary);
  let best = readPhrase(tokens, preferredTerms, preferredVocabulary, options);
  const readRanges = listReadRanges(best);
  // Folding makes "à" look like the English "a", so an accented word counts as unknown.
  const isUnexplained = tokens.map(
    ({ type, hasAccent }, index) =>
      type === 'word' &&
      (hasAccent || !preferredTerms[index]) &&
      !readRanges.some(({ start, end }) => start <= index && index < end),
  );
  for (const vocabulary of Object.values(VOCABULARIES)) {
    if (vocabulary === preferredVocabulary) continue;
    const terms = findTerms(tokens, vocabulary);
    const foreignWords = tokens.filter((_, index) => terms[index] && isUnexplained[index]);
    if (foreignWords.length === 0) continue;
    const reading = readPhrase(tokens, terms, vocabulary, options);
    if (countReadTokens(reading) > countReadTokens(best) && containsForeignWord(reading, foreignWords, tokens)) {
      best = reading;
    }
  }
  return best;
}

/**
 * Splits a phrase in English, French or Spanish into a title and a schedule. Words that the schedule cannot
 * represent stay in the title, as does the whole of a phrase longer than `MAX_PHRASE_LENGTH`.
 */
export function parsePhrase(text: string, options: PhraseOptions): ParsedPhrase {
  const tokens = text.length <= MAX_PHRASE_LENGTH ? tokenizePhrase(text) : [];

  function toTextRange({ start, end }: TokenRange): TextRange {
    return { start: tokens[start]?.start ?? 0, end: tokens[end - 1]?.end ?? 0 };
  }

  function isActive(tokenRange: TokenRange): boolean {
    const { start, end } = toTextRange(tokenRange);
    return !options.ignoredRanges?.some((ignored) => ignored.start < end && ignored.end > start);
  }

  const reading = chooseReading(tokens, options);
  const canImplyDaily = reading.matches.every((match) => match.kind !== 'recurrence' || isActive(match));
  const { fields, matches } = mergeMatches(reading.matches.filter(isActive), tokens.length, canImplyDaily);
  const removedRanges = [
    ...matches.filter((match) => !match.fields.isPartial),
    ...reading.requestRanges.filter(isActive),
  ]
    .map(toTextRange)
    .sort((first, second) => first.start - second.start);
  return {
    title: buildTitle(text, removedRanges),
    ...resolveSchedule(fields, options.now),
    ranges: matches.map((match) => ({ ...toTextRange(match), kind: match.kind })),
  };
}
