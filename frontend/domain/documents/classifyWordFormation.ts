import { AFFIX_KEY_LENGTH, type AffixTable, type TermIndex } from './termIndex';

/** A suffix of this length also matches as a whole word ("carcinoma"). */
const MIN_STANDALONE_SUFFIX_LENGTH = 8;
const MIN_LENGTH_BEFORE_SUFFIX = 2;

function hasSuffix(suffixes: AffixTable, word: string): boolean {
  const isMatch = (suffix: string): boolean =>
    word.endsWith(suffix) &&
    (suffix.length >= MIN_STANDALONE_SUFFIX_LENGTH || word.length - suffix.length >= MIN_LENGTH_BEFORE_SUFFIX);
  return suffixes.get(word.slice(-AFFIX_KEY_LENGTH))?.some(isMatch) ?? false;
}

function hasRoot(roots: AffixTable, word: string): boolean {
  return roots.get(word.slice(0, AFFIX_KEY_LENGTH))?.some((root) => word.startsWith(root)) ?? false;
}

/** Classifies an unlisted `token` by its root and suffix (terms/wordParts.ts); undefined when neither is medical. */
export function classifyWordFormation(index: TermIndex, token: string): 'clinical' | 'ambiguous' | undefined {
  const hasEnding = (suffixes: AffixTable): boolean =>
    hasSuffix(suffixes, token) || (token.endsWith('s') && hasSuffix(suffixes, token.slice(0, -1)));

  if (hasEnding(index.clinicalSuffixes)) return 'clinical';
  if (hasRoot(index.medicalRoots, token)) return hasEnding(index.rootEndings) ? 'clinical' : 'ambiguous';
  return hasEnding(index.ambiguousSuffixes) ? 'ambiguous' : undefined;
}
