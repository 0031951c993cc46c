export interface Plan {
  id: string;
  period: 'monthly' | 'yearly';
  /** Formatted by the store, in the store's currency. */
  localizedPrice: string;
}

export interface Entitlement {
  premium: boolean;
  /** Epoch milliseconds. Stays set after a lapse. */
  expiresAt?: number;
  checkedAt: number;
}

export type PurchaseResult = { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' | 'failed' };

/** The app store's subscriptions. Every method rejects while the store is unreachable. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Resolves to null when the user never subscribed. */
  getReceipt(): Promise<string | null>;
}
