import { type Token, tokenizePhrase } from './tokenizePhrase';
import type { Term, Vocabulary } from './vocabulary/terms';

export interface TermMatch {
  /** Index of the token after the term. */
  end: number;
  value: number;
}

export type TermMatches = Partial<Record<Term, TermMatch[]>>;

interface LexiconEntry {
  term: Term;
  words: string[];
  value: number;
}

/** Entries by their first word. */
type Lexicon = Map<string, LexiconEntry[]>;

const lexicons = new Map<Vocabulary, Lexicon>();

function buildLexicon({ traits: _, ...expressionsByTerm }: Vocabulary): Lexicon {
  const lexicon: Lexicon = new Map();
  for (const term of Object.keys(expressionsByTerm) as Term[]) {
    const definition = expressionsByTerm[term];
    for (const [value, expressions] of Object.entries(
      typeof definition === 'string' ? { 0: definition } : definition,
    )) {
      for (const expression of expressions.split('|')) {
        const words = tokenizePhrase(expression.replaceAll('-', ' ')).map((token) => token.text);
        if (words[0] === undefined) continue;
        lexicon.set(words[0], [...(lexicon.get(words[0]) ?? []), { term, words, value: Number(value) }]);
      }
    }
  }
  return lexicon;
}

function getLexicon(vocabulary: Vocabulary): Lexicon {
  const lexicon = lexicons.get(vocabulary) ?? buildLexicon(vocabulary);
  lexicons.set(vocabulary, lexicon);
  return lexicon;
}

function findExpressionEnd(tokens: Token[], start: number, words: string[]): number | null {
  let index = start;
  for (const word of words) {
    if (tokens[index]?.text === '-') index += 1;
    if (tokens[index]?.text !== word) return null;
    index += 1;
  }
  return index;
}

/** Returns, for each token, the terms of `vocabulary` that start at it, or `undefined` when there are none. */
export function findTerms(tokens: Token[], vocabulary: Vocabulary): (TermMatches | undefined)[] {
  const lexicon = getLexicon(vocabulary);
  return tokens.map((token, index) => {
    let matches: TermMatches | undefined;
    for (const { term, words, value } of lexicon.get(token.text) ?? []) {
      const end = findExpressionEnd(tokens, index, words);
      if (end === null) continue;
      matches ??= {};
      (matches[term] ??= []).push({ end, value });
    }
    return matches;
  });
}
