import type { Fields, Requirement } from '../fields';
import type { TermMatches } from '../findTerms';
import { type Token, tokenizePhrase } from '../tokenizePhrase';
import type { LanguageTraits, Term } from '../vocabulary/terms';

export interface PatternMatch {
  /** Index of the token after the match. */
  end: number;
  fields: Fields;
}

export interface GrammarInput {
  tokens: Token[];
  terms: (TermMatches | undefined)[];
  /** For each token, its type and the terms that start at it, separated by spaces. */
  tokenClasses: string[];
  traits: LanguageTraits;
  today: string;
  isMonthFirst: boolean;
  /** Results of memoized patterns, by token index. */
  cache: Map<Pattern, (readonly PatternMatch[])[]>;
}

export interface Pattern {
  /** Returns every way in which the pattern matches from the token at `index`. */
  match: (input: GrammarInput, index: number) => readonly PatternMatch[];
  /** The terms and token types that a match can start with. */
  firstSet: ReadonlySet<string>;
  canBeEmpty: boolean;
}

/** A term name stands for that term's expressions, and a trailing `?` makes it optional. */
export type Element = Pattern | Term | `${Term}?`;

const NO_MATCHES: readonly PatternMatch[] = [];
const NO_FIELDS: Fields = {};
const EMPTY: Pattern = { match: (_, end) => [{ end, fields: NO_FIELDS }], firstSet: new Set(), canBeEmpty: true };

function createTerminal(firstSet: (Term | Token['type'])[], match: Pattern['match']): Pattern {
  return { match, firstSet: new Set(firstSet), canBeEmpty: false };
}

function uniteFirstSets(patterns: Pattern[]): Set<string> {
  const union = new Set<string>();
  for (const pattern of patterns) pattern.firstSet.forEach((item) => union.add(item));
  return union;
}

function toPattern(element: Element): Pattern {
  if (typeof element !== 'string') return element;
  if (element.endsWith('?')) return optional(element.slice(0, -1) as Term);
  const term = element as Term;
  return createTerminal(
    [term],
    ({ terms }, index) => terms[index]?.[term]?.map(({ end }) => ({ end, fields: NO_FIELDS })) ?? NO_MATCHES,
  );
}

/** Later fields replace earlier ones, except that lists are concatenated. */
function mergeFields(first: Fields, second: Fields): Fields {
  if (first === NO_FIELDS) return second;
  if (second === NO_FIELDS) return first;
  const merged = { ...first, ...second };
  if (first.times && second.times) merged.times = first.times.concat(second.times);
  if (first.weekdays && second.weekdays) merged.weekdays = first.weekdays.concat(second.weekdays);
  return merged;
}

/** Matches `term` and stores its value in the field `key`. */
export function termValue(term: Term, key: keyof Fields = 'value'): Pattern {
  return createTerminal(
    [term],
    ({ terms }, index) =>
      terms[index]?.[term]?.map(({ end, value }) => ({ end, fields: { [key]: value } })) ?? NO_MATCHES,
  );
}

/** Matches one token that is one of `texts`. */
export function literal(...texts: string[]): Pattern {
  return createTerminal(
    tokenizePhrase(texts.join(' ')).map((token) => token.type),
    ({ tokens }, index) =>
      texts.includes(tokens[index]?.text ?? '') ? [{ end: index + 1, fields: NO_FIELDS }] : NO_MATCHES,
  );
}

/** Matches one number token against `format`. `toFields` receives the groups and returns null to reject them. */
export function numeral(format: RegExp, toFields: (groups: string[], input: GrammarInput) => Fields | null): Pattern {
  return createTerminal(['number'], (input, index) => {
    const token = input.tokens[index];
    const groups = token?.type === 'number' ? format.exec(token.text) : null;
    const fields = groups && toFields(groups.slice(1), input);
    return fields ? [{ end: index + 1, fields }] : NO_MATCHES;
  });
}

/** Consumes nothing, and matches when the next token satisfies `predicate`. */
export function lookahead(predicate: (token: Token, input: GrammarInput, index: number) => boolean): Pattern {
  return {
    ...EMPTY,
    match(input, index) {
      const token = input.tokens[index];
      return token && predicate(token, input, index) ? EMPTY.match(input, index) : NO_MATCHES;
    },
  };
}

function concatenate(head: Pattern, tail: Pattern): Pattern {
  return {
    firstSet: head.canBeEmpty ? uniteFirstSets([head, tail]) : head.firstSet,
    canBeEmpty: head.canBeEmpty && tail.canBeEmpty,
    match(input, index) {
      const headMatches = head.match(input, index);
      if (headMatches.length === 0) return NO_MATCHES;
      const matches: PatternMatch[] = [];
      headMatches.forEach((first) => {
        tail
          .match(input, first.end)
          .forEach(({ end, fields }) => matches.push({ end, fields: mergeFields(first.fields, fields) }));
      });
      return matches;
    },
  };
}

export function sequence(...elements: Element[]): Pattern {
  return elements.map(toPattern).reduceRight((tail, head) => concatenate(head, tail));
}

/** Tries only the alternatives that can start with the token, which keeps a parse within a keystroke's time. */
export function either(...elements: Element[]): Pattern {
  const alternatives = elements.map(toPattern);
  const alternativesByClass = new Map<string, Pattern[]>();

  function listViableAlternatives(tokenClass: string): Pattern[] {
    const items = tokenClass.split(' ');
    const viable = alternatives.filter(
      ({ firstSet, canBeEmpty }) => canBeEmpty || items.some((item) => firstSet.has(item)),
    );
    alternativesByClass.set(tokenClass, viable);
    return viable;
  }

  return {
    firstSet: uniteFirstSets(alternatives),
    canBeEmpty: alternatives.some((alternative) => alternative.canBeEmpty),
    match(input, index) {
      const tokenClass = input.tokenClasses[index] ?? '';
      const viable = alternativesByClass.get(tokenClass) ?? listViableAlternatives(tokenClass);
      let matches = NO_MATCHES;
      for (let viableIndex = 0; viableIndex < viable.length; viableIndex += 1) {
        const added = viable[viableIndex]!.match(input, index);
        if (added.length > 0) matches = matches.length === 0 ? added : matches.concat(added);
      }
      return matches;
    },
  };
}

export function optional(...elements: Element[]): Pattern {
  return either(sequence(...elements), EMPTY);
}

/** Replaces the fields of each match; `toFields` returns null to reject one. */
export function transform(element: Element, toFields: (fields: Fields, input: GrammarInput) => Fields | null): Pattern {
  const pattern = toPattern(element);
  return {
    ...pattern,
    match(input, index) {
      const matches = pattern.match(input, index);
      if (matches.length === 0) return NO_MATCHES;
      const transformed: PatternMatch[] = [];
      matches.forEach((match) => {
        const fields = toFields(match.fields, input);
        if (fields) transformed.push({ end: match.end, fields });
      });
      return transformed;
    },
  };
}

export function assign(element: Element, addedFields: Fields): Pattern {
  return transform(element, (fields) => mergeFields(fields, addedFields));
}

export function requiring(requirement: Requirement, ...elements: Element[]): Pattern {
  return assign(sequence(...elements), { requirement });
}

/** Stores the `value` of `pattern` in the field `key`, and rejects it outside `min` to `max`. */
export function capture(key: keyof Fields, pattern: Pattern, min: number, max: number): Pattern {
  return transform(pattern, ({ value }) =>
    value !== undefined && value >= min && value <= max ? { [key]: value } : null,
  );
}

/** Matches `element` and discards its fields. */
export function skip(element: Element): Pattern {
  return transform(element, () => NO_FIELDS);
}

/** Evaluates `pattern` once for each token. Use it for a pattern that several others contain. */
export function memoize(pattern: Pattern): Pattern {
  return {
    ...pattern,
    match(input, index) {
      let matchesByIndex = input.cache.get(pattern);
      if (!matchesByIndex) {
        matchesByIndex = [];
        input.cache.set(pattern, matchesByIndex);
      }
      return (matchesByIndex[index] ??= pattern.match(input, index));
    },
  };
}

/** Matches 1 to `maxCount` times. Keeping one match for each end position avoids exponential backtracking. */
export function repeat(element: Pattern, maxCount: number): Pattern {
  const pattern = memoize(element);
  return memoize({
    ...pattern,
    match(input, index) {
      const matchesByEnd = new Map<number, PatternMatch>();
      let frontier = EMPTY.match(input, index);
      for (let count = 0; count < maxCount && frontier.length > 0; count += 1) {
        const extended: PatternMatch[] = [];
        for (const previous of frontier) {
          for (const { end, fields } of pattern.match(input, previous.end)) {
            if (matchesByEnd.has(end)) continue;
            const match = { end, fields: mergeFields(previous.fields, fields) };
            matchesByEnd.set(end, match);
            extended.push(match);
          }
        }
        frontier = extended;
      }
      return [...matchesByEnd.values()];
    },
  });
}
