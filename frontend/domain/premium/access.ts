import type { AppData } from '../records/appData';
import type { LocalState } from '../records/localState';
import type { ReminderType } from '../records/reminder';
import { isEntitlementExpired, isPremiumActive } from './entitlement';

export type PremiumStatus = 'free' | 'active' | 'lapsed';

export type PremiumFeature = 'briefing' | 'expenses' | 'shopping' | 'trips' | 'procedures' | 'scan';

export type FeatureAccess = 'full' | 'readOnly' | 'locked';

export function getPremiumStatus(entitlement: LocalState['entitlement'], now: number): PremiumStatus {
  if (isPremiumActive(entitlement, now)) return 'active';
  return isEntitlementExpired(entitlement, now) ? 'lapsed' : 'free';
}

/** Covers creating and editing. Reading, completing, checking, deleting, sharing and exporting are always allowed. */
export function canEditPremiumRecords(status: PremiumStatus): boolean {
  return status === 'active';
}

export function isPremiumReminderType(type: ReminderType): boolean {
  return type === 'renewal' || type === 'purchase';
}

function hasRecords(feature: PremiumFeature, data: AppData): boolean {
  switch (feature) {
    case 'expenses':
      return data.expenses.length > 0 || data.monthlyIncome !== null;
    case 'shopping':
      return data.shoppingLists.length > 0;
    case 'trips':
      return data.trips.length > 0;
    case 'procedures':
      return data.procedures.length > 0;
    case 'briefing':
    case 'scan':
      return false;
  }
}

/** Records stay readable without a subscription, whether it lapsed or they came from a backup. */
export function getFeatureAccess(feature: PremiumFeature, status: PremiumStatus, data: AppData): FeatureAccess {
  if (canEditPremiumRecords(status)) return 'full';
  return hasRecords(feature, data) ? 'readOnly' : 'locked';
}
