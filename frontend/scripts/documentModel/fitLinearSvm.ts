export interface Example {
  /** The indexes of the features that are present. */
  featureIndexes: number[];
  label: 1 | -1;
  /** The penalty for this example's error. A higher one fits the example more closely. */
  cost: number;
}

const EPOCH_COUNT = 60;

/** Knuth's multiplicative hash: a fixed order that mixes the labels and sources, and differs in each epoch. */
function getShuffleKey(exampleIndex: number, epoch: number): number {
  return Math.imul((exampleIndex + 1) * (2 * epoch + 1), 0x9e3779b1);
}

/**
 * Fits a linear SVM with squared hinge loss by dual coordinate descent (the method of LIBLINEAR), deterministically.
 * A present feature has the value `scales[index]`. Returns what each feature adds to the score when present.
 */
export function fitLinearSvm(examples: Example[], scales: number[]): Float64Array {
  const weights = new Float64Array(scales.length);
  const squaredScales = Float64Array.from(scales, (scale) => scale * scale);
  const sumAt = (values: Float64Array, indexes: number[]): number =>
    indexes.reduce((sum, index) => sum + values[index]!, 0);
  const states = examples.map((example, index) => ({
    ...example,
    index,
    alpha: 0,
    squaredNorm: sumAt(squaredScales, example.featureIndexes),
  }));

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    states.sort((first, second) => getShuffleKey(first.index, epoch) - getShuffleKey(second.index, epoch));
    for (const state of states) {
      const { featureIndexes, label, cost, alpha, squaredNorm } = state;
      const diagonal = 1 / (2 * cost);
      const gradient = label * sumAt(weights, featureIndexes) - 1 + diagonal * alpha;
      state.alpha = Math.max(0, alpha - gradient / (squaredNorm + diagonal));
      const step = label * (state.alpha - alpha);
      if (step !== 0) for (const index of featureIndexes) weights[index]! += step * squaredScales[index]!;
    }
  }
  return weights;
}
