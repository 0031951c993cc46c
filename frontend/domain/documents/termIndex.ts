import { foldText } from '../text/foldText';
import { ENGLISH_TERMS } from './terms/english';
import { FRENCH_TERMS } from './terms/french';
import { INTERNATIONAL_TERMS } from './terms/international';
import { SPANISH_TERMS } from './terms/spanish';
import type { TermKind } from './terms/TermLists';
import { AMBIGUOUS_SUFFIXES, CLINICAL_SUFFIXES, MEDICAL_ROOTS, ROOT_ENDINGS } from './terms/wordParts';
import { mergeConfusableCharacters } from './tokenizeText';

export interface Term {
  /** The term's tokens, joined without separators. */
  key: string;
  kind: TermKind;
  wordCount: number;
  /** True when the term matches with any ending. */
  isStem: boolean;
  /** A term with the same key and another word count: "de pression" for "dépression". */
  homograph?: Term;
}

/** What is known of the terms whose keys share their first `PREFIX_LENGTH` characters. */
export interface PrefixGroup {
  maxKeyLength: number;
  /** Longest first. */
  stems: Term[];
}

/** Roots by their first `AFFIX_KEY_LENGTH` characters, or suffixes by their last. */
export type AffixTable = Map<string, string[]>;

export interface TermIndex {
  termsByKey: Map<string, Term>;
  groupsByPrefix: Map<string, PrefixGroup>;
  /** Long medical words by their first and by their second `PREFIX_LENGTH` characters; one misread leaves either intact. */
  longWordsByFragment: Map<string, Term[]>;
  clinicalSuffixes: AffixTable;
  ambiguousSuffixes: AffixTable;
  rootEndings: AffixTable;
  medicalRoots: AffixTable;
}

export const AFFIX_KEY_LENGTH = 3;
export const PREFIX_LENGTH = 4;
export const MIN_FUZZY_LENGTH = 2 * PREFIX_LENGTH;

/** When two languages list the same word, the later kind wins. */
const KINDS_BY_PRECEDENCE: TermKind[] = [
  'neutral',
  'ordinary',
  'incidental',
  'weak',
  'suggestive',
  'ambiguous',
  'clinical',
];

function splitTermList(list: string): string[] {
  return mergeConfusableCharacters(foldText(list)).replace(/['-]/g, '_').trim().split(/,\s*/).filter(Boolean);
}

/** Expands "a/b c" to "a_c" and "b_c". */
function expandAlternatives(entry: string): string[] {
  if (!entry.includes(' ')) return entry.split('/');
  return entry
    .split(/\s+/)
    .map((word) => word.split('/'))
    .reduce((phrases, alternatives) => phrases.flatMap((phrase) => alternatives.map((word) => `${phrase}_${word}`)));
}

function parseTerm(phrase: string, kind: TermKind): Term {
  const isStem = phrase.endsWith('*');
  const text = isStem ? phrase.slice(0, -1) : phrase;
  if (!text.includes('_')) return { key: text, kind, wordCount: 1, isStem };
  const words = text.split('_');
  return { key: words.join(''), kind, wordCount: words.length, isStem };
}

function addTerm(index: TermIndex, term: Term): void {
  const { key, kind } = term;
  const prefix = key.slice(0, PREFIX_LENGTH);
  const previous = index.termsByKey.get(key);
  if (previous) term.homograph = previous.wordCount === term.wordCount ? previous.homograph : previous;
  index.termsByKey.set(key, term);

  const group = index.groupsByPrefix.get(prefix) ?? { maxKeyLength: 0, stems: [] };
  index.groupsByPrefix.set(prefix, group);
  group.maxKeyLength = Math.max(group.maxKeyLength, key.length);
  if (term.isStem) group.stems = [term, ...group.stems].sort((first, second) => second.key.length - first.key.length);

  if (term.wordCount > 1 || key.length < MIN_FUZZY_LENGTH || (kind !== 'clinical' && kind !== 'ambiguous')) return;
  for (const fragment of [prefix, key.slice(PREFIX_LENGTH, MIN_FUZZY_LENGTH)]) {
    const terms = index.longWordsByFragment.get(fragment);
    if (terms) terms.push(term);
    else index.longWordsByFragment.set(fragment, [term]);
  }
}

function buildAffixTable(affixes: string[], getKey: (affix: string) => string): AffixTable {
  const table: AffixTable = new Map();
  for (const affix of affixes) {
    const group = table.get(getKey(affix));
    if (group) group.push(affix);
    else table.set(getKey(affix), [affix]);
  }
  return table;
}

function buildSuffixTable(list: string): AffixTable {
  const suffixes = splitTermList(list).flatMap((suffix) =>
    /[aeosy]$/.test(suffix) ? [suffix] : ['', 'e', 'a', 'o'].map((vowel) => suffix + vowel),
  );
  return buildAffixTable(suffixes, (suffix) => suffix.slice(-AFFIX_KEY_LENGTH));
}

function buildTermIndex(): TermIndex {
  const index: TermIndex = {
    termsByKey: new Map(),
    groupsByPrefix: new Map(),
    longWordsByFragment: new Map(),
    clinicalSuffixes: buildSuffixTable(CLINICAL_SUFFIXES),
    ambiguousSuffixes: buildSuffixTable(AMBIGUOUS_SUFFIXES),
    rootEndings: buildSuffixTable(ROOT_ENDINGS),
    medicalRoots: buildAffixTable(splitTermList(MEDICAL_ROOTS), (root) => root.slice(0, AFFIX_KEY_LENGTH)),
  };
  for (const kind of KINDS_BY_PRECEDENCE) {
    for (const lists of [INTERNATIONAL_TERMS, ENGLISH_TERMS, FRENCH_TERMS, SPANISH_TERMS]) {
      for (const phrase of splitTermList(lists[kind]).flatMap(expandAlternatives)) {
        addTerm(index, parseTerm(phrase, kind));
      }
    }
  }
  return index;
}

let cachedIndex: TermIndex | undefined;

/** The terms of all languages. Built on first use, to keep it off the start-up path. */
export function getTermIndex(): TermIndex {
  cachedIndex ??= buildTermIndex();
  return cachedIndex;
}
