export interface Random {
  /** Returns an integer from `min` through `max`. */
  nextInteger(min: number, max: number): number;
  /** Returns true with the given `probability`. */
  nextBoolean(probability: number): boolean;
  /** Returns undefined only for an empty list. */
  pickElement<T>(elements: readonly T[]): T;
  createUuid(): string;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same positive `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = (seed * 1_000_003) % MODULUS;
  const nextFraction = (): number => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  const nextInteger = (min: number, max: number): number => min + Math.floor(nextFraction() * (max - min + 1));
  return {
    nextInteger,
    nextBoolean: (probability) => nextFraction() < probability,
    pickElement: (elements) => elements[nextInteger(0, elements.length - 1)]!,
    createUuid: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => nextInteger(0, 15).toString(16)),
  };
}
