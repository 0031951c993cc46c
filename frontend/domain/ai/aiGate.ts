import { isPremiumActive } from '../premium/entitlement';
import type { LocalState } from '../records/localState';
import type { Settings } from '../records/settings';

export type AiUsage = NonNullable<LocalState['aiUsage']>;

export type GateStep = 'premium' | 'age' | 'signIn' | 'quota';

export const AI_GATE_STEPS: readonly GateStep[] = ['premium', 'age', 'signIn', 'quota'];

interface GateContext {
  data: { settings: Pick<Settings, 'ageDeclared16'> };
  local: LocalState;
  now: number;
}

/** Returns undefined once the period of `usage` has ended, because the server then counts from zero. */
export function getCurrentUsage(usage: AiUsage | undefined, now: number): AiUsage | undefined {
  return usage && now < usage.resetAt ? usage : undefined;
}

export function countRemainingUses({ used, limit }: AiUsage): number {
  return Math.max(0, limit - used);
}

/** Returns the first of `steps` that the user has not passed, from cached state alone. */
export function findGateStep({ data, local, now }: GateContext, steps = AI_GATE_STEPS): GateStep | null {
  const usage = getCurrentUsage(local.aiUsage, now);
  const isPassedByStep: Record<GateStep, boolean> = {
    premium: isPremiumActive(local.entitlement, now),
    age: data.settings.ageDeclared16 === true,
    signIn: local.accountEmail !== undefined,
    quota: usage === undefined || countRemainingUses(usage) > 0,
  };
  return steps.find((step) => !isPassedByStep[step]) ?? null;
}
