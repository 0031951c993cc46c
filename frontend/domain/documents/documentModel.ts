import documentWeights from './documentWeights.json';
import { getTermCountFeature } from './listWindowFeatures';
import type { TermKind } from './terms/TermLists';

/** Space-separated features by their weight, in hundredths of the model's margin. */
export type WeightGroups = Record<string, string>;

export type DocumentModel = Map<string, number>;

// Training puts ordinary windows at -100 and medical ones at 100. Its corpus is mostly hard cases, so the thresholds
// restore what holds for real papers: most have no medical term, and one that nothing explains is medical.
const THRESHOLD_WITHOUT_MEDICAL_TERMS = -20;
const THRESHOLD_WITH_EVERYDAY_TERMS = -25;
const THRESHOLD_WITH_ONLY_MEDICAL_TERMS = -40;

export function parseDocumentModel(weightGroups: WeightGroups): DocumentModel {
  const model: DocumentModel = new Map();
  for (const [weight, features] of Object.entries(weightGroups)) {
    for (const feature of features.split(' ')) model.set(feature, Number(weight));
  }
  return model;
}

let cachedModel: DocumentModel | undefined;

/** The linear model that `npm run train:documents` writes. Parsed on first use, to keep it off the start-up path. */
export function getDocumentModel(): DocumentModel {
  cachedModel ??= parseDocumentModel(documentWeights);
  return cachedModel;
}

function hasTerms(features: Set<string>, kind: TermKind, termCount = 1): boolean {
  return features.has(getTermCountFeature(kind, termCount));
}

function hasSpecificTerm(features: Set<string>): boolean {
  return hasTerms(features, 'ambiguous') || hasTerms(features, 'suggestive');
}

function getThreshold(features: Set<string>): number {
  if (!hasSpecificTerm(features) && !hasTerms(features, 'weak', 3)) return THRESHOLD_WITHOUT_MEDICAL_TERMS;
  const hasEverydayTerm = hasTerms(features, 'ordinary') || hasTerms(features, 'incidental');
  return hasEverydayTerm ? THRESHOLD_WITH_EVERYDAY_TERMS : THRESHOLD_WITH_ONLY_MEDICAL_TERMS;
}

function scoreWindow(model: DocumentModel, features: Set<string>): number {
  let score = 0;
  for (const feature of features) score += model.get(feature) ?? 0;
  return score;
}

/** `windows` comes from `listWindowFeatures`. */
export function hasMedicalWindow(model: DocumentModel, windows: Set<string>[]): boolean {
  const hasOrdinarySubject = windows.some((features) => hasTerms(features, 'ordinary'));
  return windows.some((features, windowIndex) => {
    // Each window of a contract's small print is one more chance of an error, so there it takes a specific term to block.
    if (windowIndex > 0 && hasOrdinarySubject && !hasSpecificTerm(features)) return false;
    return scoreWindow(model, features) >= getThreshold(features);
  });
}
