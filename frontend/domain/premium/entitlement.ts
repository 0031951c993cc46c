import type { LocalState } from '../records/localState';
import { splitThemeId, type Settings, type ThemeFamily, type ThemeId, type ThemeMode } from '../records/settings';

type CachedEntitlement = LocalState['entitlement'];

const FREE_FAMILY_BY_FAMILY: Record<ThemeFamily, ThemeFamily> = {
  green: 'green',
  pink: 'pink',
  blue: 'green',
  lavender: 'pink',
  peach: 'pink',
};

export function isEntitlementExpired(entitlement: CachedEntitlement, now: number): boolean {
  return entitlement?.expiresAt !== undefined && entitlement.expiresAt <= now;
}

export function isPremiumActive(entitlement: CachedEntitlement, now: number): boolean {
  return entitlement?.premium === true && !isEntitlementExpired(entitlement, now);
}

export function isPremiumFamily(family: ThemeFamily): boolean {
  return FREE_FAMILY_BY_FAMILY[family] !== family;
}

/** Returns the theme to display. The stored choice survives a lapse and applies again after a renewal. */
export function resolveThemeId(settings: Settings, systemMode: ThemeMode, hasPremium: boolean): ThemeId {
  const { family, mode } = splitThemeId(settings.themeId);
  return `${hasPremium ? family : FREE_FAMILY_BY_FAMILY[family]}-${settings.followsSystemAppearance ? systemMode : mode}`;
}
