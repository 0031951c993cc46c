import type { Money } from '../records/fields';

/** Returns one total a currency, in order of first appearance. Currencies are never converted. */
export function sumByCurrency(prices: readonly Money[]): Money[] {
  const amounts = new Map<string, number>();
  for (const { amount, currency } of prices) amounts.set(currency, (amounts.get(currency) ?? 0) + amount);
  return [...amounts].map(([currency, amount]) => ({ amount, currency }));
}
