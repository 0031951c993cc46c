import type { Fields, Requirement } from './fields';
import type { GrammarInput } from './grammar/combinators';
import { type RangeKind, type Rule, RULES } from './grammar/rules';
import type { Token } from './tokenizePhrase';

export interface PhraseMatch {
  kind: RangeKind;
  /** Token indexes; `end` is exclusive. */
  start: number;
  end: number;
  fields: Fields;
}

type Candidate = Omit<PhraseMatch, 'kind'> & Pick<Rule, 'kind'>;

/** How many tokens after a house number can hold the word "street": "10 North Downing Street". */
const STREET_LOOKAHEAD = 3;
const UNIT_TERMS = ['minuteUnit', 'dayUnit', 'weekUnit', 'monthUnit', 'yearUnit'] as const;

function isPlainWord({ tokens, terms }: GrammarInput, index: number): boolean {
  return tokens[index]?.type !== 'number' && !terms[index];
}

/** Rules out most of a title without running the grammar, including the "the" of "the boiler". */
function canStartMatch(input: GrammarInput, index: number): boolean {
  if (isPlainWord(input, index) || input.tokens[index]?.isJoined) return false;
  const terms = input.terms[index] ?? {};
  const isFunctionWord = Boolean(terms.article ?? terms.of ?? terms.determiner ?? terms.clauseStart);
  const isSingleWord = Object.values(terms).every((matches) => matches.every(({ end }) => end === index + 1));
  return !(isFunctionWord && isSingleWord && isPlainWord(input, index + 1));
}

function listCandidates(input: GrammarInput, start: number): Candidate[] {
  if (!canStartMatch(input, start)) return [];
  return RULES.flatMap(({ kind, pattern }) =>
    pattern.match(input, start).map(({ end, fields }) => ({ kind, start, end, fields })),
  )
    .filter(({ end }) => !input.tokens[end]?.isJoined)
    .sort((first, second) => second.end - first.end);
}

function isCapitalized(token: Token | undefined): boolean {
  return token?.letterCase === 'capitalized';
}

/** True when a unit has a capital in a phrase that is not in title case: "read Around the World in 80 Days". */
function hasCapitalizedUnit({ tokens, terms }: GrammarInput, { start, end }: Candidate): boolean {
  const isCapitalizedUnit = (token: Token, offset: number): boolean =>
    isCapitalized(token) && UNIT_TERMS.some((term) => terms[start + offset]?.[term]);
  return (
    tokens.slice(start, end).some(isCapitalizedUnit) &&
    tokens.slice(1).some(({ type, letterCase }) => type === 'word' && letterCase === 'lower')
  );
}

/** The "A" of "vitamin A" is no article. */
function isSingleCapital(token: Token | undefined): boolean {
  return isCapitalized(token) && token?.text.length === 1;
}

/** True when the neighbouring words make `match` a noun or a quantity: "the 8:15 train", "at 20 %". */
function isNounOrQuantity({ tokens, terms }: GrammarInput, { start, end, fields }: Candidate): boolean {
  const followsDeterminer =
    terms[start - 1]?.determiner && !tokens[start - 1]?.isJoined && !isSingleCapital(tokens[start - 1]);
  if (followsDeterminer && !fields.isAdverbial) return true;
  if (tokens[end - 1]?.type !== 'number') return false;
  const isHouseNumber =
    fields.requirement === 'clauseEdge' &&
    tokens[end]?.type === 'word' &&
    !terms[end]?.clauseStart &&
    terms.slice(end, end + STREET_LOOKAHEAD).some((term) => term?.street);
  return isHouseNumber || terms[end]?.measure !== undefined;
}

/**
 * Scans the phrase from left to right and takes, at each token, the longest match that its context allows.
 * `firstIndex` is the token at which the phrase opens, after any "remind me".
 */
export function findMatches(input: GrammarInput, firstIndex: number): PhraseMatch[] {
  const { tokens, terms } = input;
  const candidatesByIndex: Candidate[][] = [];
  const matchesAfterMatch = new Map<number, Candidate | undefined>();

  function skipComma(index: number): number {
    return tokens[index]?.text === ',' ? index + 1 : index;
  }

  function isFollowedByMatch({ end }: Candidate): boolean {
    const index = skipComma(end);
    if (!matchesAfterMatch.has(index)) matchesAfterMatch.set(index, findMatchAt(index, true));
    const kind = matchesAfterMatch.get(index)?.kind;
    return kind !== undefined && kind !== 'title';
  }

  function endsClause(match: Candidate): boolean {
    const next = tokens[match.end];
    return !next || next.type === 'symbol' || terms[match.end]?.clauseStart !== undefined || isFollowedByMatch(match);
  }

  function meetsRequirement(match: Candidate, requirement: Requirement, followsMatch: boolean): boolean {
    switch (requirement) {
      case 'none':
        return true;
      case 'clauseEnd':
        return endsClause(match);
      case 'clauseEdge':
        return followsMatch || match.start === firstIndex || endsClause(match);
      case 'adjacentMatch':
        return followsMatch || isFollowedByMatch(match);
      case 'previousMatch':
        return followsMatch;
      case 'previousMatchAndClauseEnd':
        // After a comma, a bare number continues a list of days: "every 2, 15".
        return followsMatch && tokens[match.start - 1]?.text !== ',' && endsClause(match);
    }
  }

  /** "Sunday Times", "Friday Night Lights". */
  function startsProperName(match: Candidate): boolean {
    const words = tokens.slice(match.start, match.end + 1);
    const hasPreposition = match.fields.isAdverbial && match.end - match.start > 1;
    if (match.fields.date?.month === undefined && hasCapitalizedUnit(input, match)) return true;
    return !hasPreposition && match.end < tokens.length && words.every(isCapitalized) && !isFollowedByMatch(match);
  }

  function findMatchAt(index: number, followsMatch: boolean): Candidate | undefined {
    return (candidatesByIndex[index] ??= listCandidates(input, index)).find(
      (match) =>
        match.kind === 'title' ||
        (!isNounOrQuantity(input, match) &&
          meetsRequirement(match, match.fields.requirement ?? 'none', followsMatch) &&
          !startsProperName(match)),
    );
  }

  const matches: PhraseMatch[] = [];
  for (let index = 0; index < tokens.length;) {
    const previous = matches.at(-1);
    const match = findMatchAt(index, previous !== undefined && skipComma(previous.end) === index);
    if (match && match.kind !== 'title') matches.push({ ...match, kind: match.kind });
    index = match?.end ?? index + 1;
  }
  return matches;
}
