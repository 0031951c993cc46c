import { useEffect, useState } from 'react';

import { useStore } from '../../hooks/useStore';
import type { Plan } from '../../services/billing/Billing';
import {
  loadPlans,
  purchasePlan,
  refreshEntitlement,
  restorePurchases,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '../../store/billingActions';

export type SuccessOutcome = 'purchased' | 'restored';
export type FailureOutcome = Exclude<PurchaseOutcome | RestoreOutcome, SuccessOutcome>;

export type PlansState = { type: 'loading' } | { type: 'unreachable' } | { type: 'ready'; plans: Plan[] };

type Operation = { type: 'idle'; failure?: FailureOutcome } | { type: 'purchasing' } | { type: 'restoring' };

interface PaywallState {
  plansState: PlansState;
  operation: Operation;
  reloadPlans: () => void;
  buyPlan: (planId: string) => void;
  restoreSubscription: () => void;
}

/** The Paywall's requests to the app store. After a success, `operation` stays busy while the screen closes. */
export function usePaywall(onSuccess: (outcome: SuccessOutcome) => void): PaywallState {
  const store = useStore();
  const [plansState, setPlansState] = useState<PlansState>({ type: 'loading' });
  const [operation, setOperation] = useState<Operation>({ type: 'idle' });
  const isLoading = plansState.type === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    // The cache may predate a renewal, and a subscriber must not be offered a second purchase.
    void refreshEntitlement(store);
    void loadPlans(store).then((plans) =>
      setPlansState(plans.length > 0 ? { type: 'ready', plans } : { type: 'unreachable' }),
    );
  }, [store, isLoading]);

  function handleOutcome(outcome: PurchaseOutcome | RestoreOutcome): void {
    if (outcome === 'purchased' || outcome === 'restored') onSuccess(outcome);
    else setOperation({ type: 'idle', failure: outcome });
  }

  return {
    plansState,
    operation,
    reloadPlans() {
      setOperation({ type: 'idle' });
      setPlansState({ type: 'loading' });
    },
    buyPlan(planId) {
      setOperation({ type: 'purchasing' });
      void purchasePlan(store, planId).then(handleOutcome);
    },
    restoreSubscription() {
      setOperation({ type: 'restoring' });
      void restorePurchases(store).then(handleOutcome);
    },
  };
}
