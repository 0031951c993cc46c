import { classifyWordFormation } from './classifyWordFormation';
import {
  getTermIndex,
  MIN_FUZZY_LENGTH,
  PREFIX_LENGTH,
  type PrefixGroup,
  type Term,
  type TermIndex,
} from './termIndex';
import type { TermKind } from './terms/TermLists';

export interface TermMatch {
  key: string;
  kind: TermKind;
  tokenIndex: number;
  tokenCount: number;
}

/** Shorter terms do not match across a stray space, or "the rapid" would contain the stem "therapi". */
const MIN_SPLIT_WORD_LENGTH = 7;
const MIN_SPLIT_STEM_LENGTH = 9;
const MIN_PLURAL_LENGTH = 4;

function findSingular(index: TermIndex, text: string): Term | undefined {
  if (text.length <= MIN_PLURAL_LENGTH || !text.endsWith('s')) return undefined;
  const term = index.termsByKey.get(text.slice(0, -1));
  if (term || text.length <= MIN_PLURAL_LENGTH + 1 || !text.endsWith('es')) return term;
  return index.termsByKey.get(text.slice(0, -2));
}

function findStem(group: PrefixGroup | undefined, text: string): Term | undefined {
  return group?.stems.find((stem) => text.startsWith(stem.key));
}

function isSpacingValid({ key, isStem, wordCount }: Term, tokenCount: number): boolean {
  if (tokenCount === wordCount) return true;
  // One stray space at most, or "period on the" would contain the stem "periodont". Letter spacing is exempt.
  if (isStem && tokenCount > wordCount + 1 && tokenCount < key.length - 1) return false;
  return key.length >= (isStem ? MIN_SPLIT_STEM_LENGTH : MIN_SPLIT_WORD_LENGTH);
}

/** Tokens are joined before the lookup, so words that OCR split or merged still match. */
function findLongestTerm(index: TermIndex, tokens: string[], tokenIndex: number): TermMatch | undefined {
  let match: TermMatch | undefined;
  let joinedText = '';
  for (let tokenCount = 1; tokenIndex + tokenCount <= tokens.length; tokenCount += 1) {
    const lastTokenOffset = joinedText.length;
    joinedText += tokens[tokenIndex + tokenCount - 1];
    const group = index.groupsByPrefix.get(joinedText.slice(0, PREFIX_LENGTH));
    if (!group && joinedText.length >= PREFIX_LENGTH) break;

    const entry = index.termsByKey.get(joinedText) ?? findSingular(index, joinedText) ?? findStem(group, joinedText);
    const term = entry?.homograph?.wordCount === tokenCount ? entry.homograph : entry;
    if (term && term.key.length > lastTokenOffset && isSpacingValid(term, tokenCount)) {
      match = { key: term.key, kind: term.kind, tokenIndex, tokenCount };
    }
    if (joinedText.length >= Math.max(PREFIX_LENGTH, group?.maxKeyLength ?? 0)) break;
  }
  return match;
}

/** True when one substituted, inserted or deleted character separates `token` from `term`. */
function isOneEditAway(token: string, { key, isStem }: Term): boolean {
  if (!isStem && Math.abs(token.length - key.length) > 1) return false;
  let offset = 0;
  while (offset < key.length && token[offset] === key[offset]) offset += 1;
  const hasTail = (tokenOffset: number, keyOffset: number): boolean =>
    isStem ? token.startsWith(key.slice(keyOffset), tokenOffset) : token.slice(tokenOffset) === key.slice(keyOffset);
  return hasTail(offset + 1, offset + 1) || hasTail(offset + 1, offset) || hasTail(offset, offset + 1);
}

/** Matches a word that is in no list: a medical word by its formation, or a listed word with one misread character. */
function matchUnlistedWord(index: TermIndex, token: string, tokenIndex: number): TermMatch | undefined {
  const kind = classifyWordFormation(index, token);
  if (kind) return { key: token, kind, tokenIndex, tokenCount: 1 };
  if (token.length < MIN_FUZZY_LENGTH) return undefined;
  for (const fragment of [token.slice(0, PREFIX_LENGTH), token.slice(PREFIX_LENGTH, MIN_FUZZY_LENGTH)]) {
    const term = index.longWordsByFragment.get(fragment)?.find((candidate) => isOneEditAway(token, candidate));
    // The token may be a correctly read, unrelated word, so the match counts one kind lower.
    if (term)
      return { key: term.key, kind: term.kind === 'clinical' ? 'ambiguous' : 'weak', tokenIndex, tokenCount: 1 };
  }
  return undefined;
}

/** Lists the terms in `tokens` (from `tokenizeText`) in order, without overlaps. Linear in the number of tokens. */
export function findTerms(tokens: string[]): TermMatch[] {
  const index = getTermIndex();
  const matches: TermMatch[] = [];
  let tokenIndex = 0;
  while (tokenIndex < tokens.length) {
    const match =
      findLongestTerm(index, tokens, tokenIndex) ?? matchUnlistedWord(index, tokens[tokenIndex] ?? '', tokenIndex);
    if (match) matches.push(match);
    tokenIndex += match?.tokenCount ?? 1;
  }
  return matches;
}
