import type { WeightGroups } from '../../domain/documents/documentModel';
import {
  BIAS_FEATURE,
  LETTERHEAD_PREFIX,
  STEM_PREFIX,
  TERM_COUNT_PREFIX,
} from '../../domain/documents/listWindowFeatures';
import { getOrCreate } from '../../domain/getOrCreate';
import { fitLinearSvm, type Example } from './fitLinearSvm';
import type { CorpusDocument } from './readCorpus';

// Chosen by cross-validation.
const MIN_WINDOW_COUNT = 3;
const MAX_FEATURE_COUNT = 8000;
const COST = 0.1;
const FIXTURE_COST = 1;
const NGRAM_SCALE = 0.3;
const STEM_SCALE = 0.5;
const TERM_COUNT_SCALE = 0.3;
/** A weight is stored as a whole number of these parts of the margin. */
const WEIGHT_RESOLUTION = 100;

interface FeatureScale {
  feature: string;
  scale: number;
}

function countFeatures(documents: CorpusDocument[]): { counts: Map<string, number>; totalCount: number } {
  const features = documents.flatMap(({ windows }) => windows.flatMap((window) => [...window]));
  const counts = new Map<string, number>();
  for (const feature of features) counts.set(feature, (counts.get(feature) ?? 0) + 1);
  return { counts, totalCount: features.length };
}

/** Word features are scaled by their naive Bayes log ratio, so the fit leans on words that only one label uses. */
function listFeatureScales(documents: CorpusDocument[]): FeatureScale[] {
  const medical = countFeatures(documents.filter(({ isMedical }) => isMedical));
  const ordinary = countFeatures(documents.filter(({ isMedical }) => !isMedical));
  return [...new Set([...medical.counts.keys(), ...ordinary.counts.keys()])].sort().flatMap((feature) => {
    if (feature === BIAS_FEATURE) return { feature, scale: 1 };
    if (feature.startsWith(TERM_COUNT_PREFIX)) return { feature, scale: TERM_COUNT_SCALE };
    const medicalCount = medical.counts.get(feature) ?? 0;
    const ordinaryCount = ordinary.counts.get(feature) ?? 0;
    if (medicalCount + ordinaryCount < MIN_WINDOW_COUNT) return [];
    const ratio = (medicalCount + 1) / medical.totalCount / ((ordinaryCount + 1) / ordinary.totalCount);
    const isStem = feature.startsWith(STEM_PREFIX) || feature.startsWith(LETTERHEAD_PREFIX);
    return { feature, scale: Math.abs(Math.log(ratio)) * (isStem ? STEM_SCALE : NGRAM_SCALE) };
  });
}

function fitWeights(documents: CorpusDocument[], features: FeatureScale[]): (FeatureScale & { weight: number })[] {
  const indexes = new Map(features.map(({ feature }, index) => [feature, index]));
  const examples = documents.flatMap(({ windows, isMedical, isFixture }) =>
    windows.map((window): Example => ({
      featureIndexes: [...window].flatMap((feature) => indexes.get(feature) ?? []),
      label: isMedical ? 1 : -1,
      cost: isFixture ? FIXTURE_COST : COST,
    })),
  );
  const scales = features.map(({ scale }) => scale);
  const weights = fitLinearSvm(examples, scales);
  return features.map((feature, index) => ({ ...feature, weight: weights[index]! }));
}

/** Fits all features, then again with only the strongest, which bounds the model's share of the bytecode. */
export function trainModel(documents: CorpusDocument[]): WeightGroups {
  const strongestFeatures = fitWeights(documents, listFeatureScales(documents))
    .sort((first, second) => Math.abs(second.weight) - Math.abs(first.weight))
    .slice(0, MAX_FEATURE_COUNT);

  const groups = new Map<string, string[]>();
  for (const { feature, weight } of fitWeights(documents, strongestFeatures)) {
    const roundedWeight = Math.round(weight * WEIGHT_RESOLUTION);
    if (roundedWeight !== 0) getOrCreate(groups, String(roundedWeight), () => []).push(feature);
  }
  const sortedGroups = [...groups].sort(([first], [second]) => Number(first) - Number(second));
  return Object.fromEntries(sortedGroups.map(([weight, features]) => [weight, features.sort().join(' ')]));
}
