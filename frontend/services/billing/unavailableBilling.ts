import type { Billing } from './Billing';

async function rejectAsUnreachable(): Promise<never> {
  throw new Error('The store is unreachable: this build has no store adapter');
}

/** The app includes no billing library, so a release never grants Premium. Selling needs a store adapter instead. */
export function createUnavailableBilling(): Billing {
  return {
    getPlans: rejectAsUnreachable,
    purchase: rejectAsUnreachable,
    restore: rejectAsUnreachable,
    getEntitlement: rejectAsUnreachable,
    getReceipt: rejectAsUnreachable,
  };
}
