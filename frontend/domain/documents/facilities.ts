import type { TermMatch } from './findTerms';
import { getTermIndex } from './termIndex';

/** Room for an article and a name: "outside the Grove Pharmacy". */
const MAX_TOKENS_BEFORE_FACILITY = 2;

export function isFacility(match: TermMatch): boolean {
  return getTermIndex().facilityKeys.has(match.key);
}

function followsLandmarkTerm(match: TermMatch, previousMatch: TermMatch | undefined): boolean {
  if (previousMatch?.kind !== 'landmark') return false;
  return match.tokenIndex - previousMatch.tokenIndex - previousMatch.tokenCount <= MAX_TOKENS_BEFORE_FACILITY;
}

/** Lowers the kind of each facility that only gives a location. Alone, it still blocks a text of no known subject. */
export function demoteLandmarks(matches: TermMatch[]): TermMatch[] {
  let previousMatch: TermMatch | undefined;
  return matches.map((match) => {
    const isLandmark = isFacility(match) && followsLandmarkTerm(match, previousMatch);
    if (match.kind !== 'neutral') previousMatch = match;
    if (!isLandmark) return match;
    return { ...match, kind: match.kind === 'clinical' ? 'ambiguous' : 'suggestive' };
  });
}
