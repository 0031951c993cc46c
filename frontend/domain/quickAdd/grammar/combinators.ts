import type { Fields, Requirement } from '../fields';
import type { TermMatches } from '../findTerms';
import type { Token } from '../tokenizePhrase';
import type { LanguageTraits, Term } from '../vocabulary/terms';

export interface PatternMatch {
  /** Index of the token after the match. */
  end: number;
  fields: Fields;
}

export interface GrammarInput {
  tokens: Token[];
  terms: (TermMatches | undefined)[];
  traits: LanguageTraits;
  today: string;
  isMonthFirst: boolean;
  /** Results of memoized patterns, by token index. */
  cache: Map<Pattern, (readonly PatternMatch[])[]>;
}

/** Returns every way in which the pattern matches from the token at `index`. */
export type Pattern = (input: GrammarInput, index: number) => readonly PatternMatch[];

/** A term name stands for that term's expressions, and a trailing `?` makes it optional. */
type Element = Pattern | Term | `${Term}?`;

const NO_MATCHES: readonly PatternMatch[] = [];
const NO_FIELDS: Fields = {};

function toPattern(element: Element): Pattern {
  if (typeof element !== 'string') return element;
  if (element.endsWith('?')) return optional(element.slice(0, -1) as Term);
  return (input, index) =>
    input.terms[index]?.[element as Term]?.map(({ end }) => ({ end, fields: NO_FIELDS })) ?? NO_MATCHES;
}

/** Later fields replace earlier ones, except that lists are concatenated. */
function mergeFields(first: Fields, second: Fields): Fields {
  if (first === NO_FIELDS) return second;
  if (second === NO_FIELDS) return first;
  const merged = { ...first, ...second };
  if (first.times && second.times) merged.times = [...first.times, ...second.times];
  if (first.weekdays && second.weekdays) merged.weekdays = [...first.weekdays, ...second.weekdays];
  return merged;
}

/** Matches `term` and stores its value in the field `key`. */
export function termValue(term: Term, key: keyof Fields = 'value'): Pattern {
  return (input, index) =>
    input.terms[index]?.[term]?.map(({ end, value }) => ({ end, fields: { [key]: value } })) ?? NO_MATCHES;
}

/** Matches one token that is one of `texts`. */
export function literal(...texts: string[]): Pattern {
  return ({ tokens }, index) =>
    texts.includes(tokens[index]?.text ?? '') ? [{ end: index + 1, fields: NO_FIELDS }] : NO_MATCHES;
}

/** Matches one number token against `format`. `toFields` receives the groups and returns null to reject them. */
export function numeral(format: RegExp, toFields: (groups: string[], input: GrammarInput) => Fields | null): Pattern {
  return (input, index) => {
    const token = input.tokens[index];
    const groups = token?.type === 'number' ? format.exec(token.text) : null;
    const fields = groups && toFields(groups.slice(1), input);
    return fields ? [{ end: index + 1, fields }] : NO_MATCHES;
  };
}

/** Consumes nothing, and matches when the next token satisfies `predicate`. */
export function lookahead(predicate: (token: Token, input: GrammarInput, index: number) => boolean): Pattern {
  return (input, index) => {
    const token = input.tokens[index];
    return token && predicate(token, input, index) ? [{ end: index, fields: NO_FIELDS }] : NO_MATCHES;
  };
}

export function sequence(...elements: Element[]): Pattern {
  return elements.map(toPattern).reduce((head, tail) => (input, index) => {
    const headMatches = head(input, index);
    if (headMatches.length === 0) return NO_MATCHES;
    const matches: PatternMatch[] = [];
    for (const first of headMatches) {
      for (const second of tail(input, first.end)) {
        matches.push({ end: second.end, fields: mergeFields(first.fields, second.fields) });
      }
    }
    return matches;
  });
}

export function either(...elements: Element[]): Pattern {
  return elements.map(toPattern).reduce((first, second) => (input, index) => {
    const firstMatches = first(input, index);
    const secondMatches = second(input, index);
    if (secondMatches.length === 0) return firstMatches;
    return firstMatches.length === 0 ? secondMatches : [...firstMatches, ...secondMatches];
  });
}

export function optional(...elements: Element[]): Pattern {
  return either(sequence(...elements), (_, index) => [{ end: index, fields: NO_FIELDS }]);
}

/** Replaces the fields of each match; `toFields` returns null to reject one. */
export function transform(element: Element, toFields: (fields: Fields, input: GrammarInput) => Fields | null): Pattern {
  const pattern = toPattern(element);
  return (input, index) => {
    const matches = pattern(input, index);
    if (matches.length === 0) return NO_MATCHES;
    const transformed: PatternMatch[] = [];
    for (const match of matches) {
      const fields = toFields(match.fields, input);
      if (fields) transformed.push({ end: match.end, fields });
    }
    return transformed;
  };
}

export function assign(element: Element, addedFields: Fields): Pattern {
  return transform(element, (fields) => ({ ...fields, ...addedFields }));
}

export function requiring(requirement: Requirement, ...elements: Element[]): Pattern {
  return assign(sequence(...elements), { requirement });
}

/** Moves `value` to the field `key`, and rejects it outside `min` to `max`. */
export function capture(key: keyof Fields, pattern: Pattern, min: number, max: number): Pattern {
  return transform(pattern, ({ value, ...fields }) =>
    value !== undefined && value >= min && value <= max ? { ...fields, [key]: value } : null,
  );
}

/** Matches `element` and discards its fields. */
export function skip(element: Element): Pattern {
  return transform(element, () => NO_FIELDS);
}

/** Matches 1 to `maxCount` times. Keeping one match for each end position keeps the cost linear. */
export function repeat(pattern: Pattern, maxCount: number): Pattern {
  return (input, index) => {
    const fieldsByEnd = new Map<number, Fields>();
    let frontier: readonly PatternMatch[] = [{ end: index, fields: NO_FIELDS }];
    for (let count = 0; count < maxCount && frontier.length > 0; count += 1) {
      const extended: PatternMatch[] = [];
      for (const previous of frontier) {
        for (const { end, fields } of pattern(input, previous.end)) {
          if (fieldsByEnd.has(end)) continue;
          const merged = mergeFields(previous.fields, fields);
          fieldsByEnd.set(end, merged);
          extended.push({ end, fields: merged });
        }
      }
      frontier = extended;
    }
    return Array.from(fieldsByEnd, ([end, fields]) => ({ end, fields }));
  };
}

/** Evaluates `pattern` once for each token. Use it for a pattern that several others contain. */
export function memoize(pattern: Pattern): Pattern {
  return (input, index) => {
    if (!input.terms[index] && input.tokens[index]?.type !== 'number') return NO_MATCHES;
    let matchesByIndex = input.cache.get(pattern);
    if (!matchesByIndex) {
      matchesByIndex = [];
      input.cache.set(pattern, matchesByIndex);
    }
    return (matchesByIndex[index] ??= pattern(input, index));
  };
}
