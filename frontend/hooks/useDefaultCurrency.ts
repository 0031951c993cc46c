import { useAppState } from './useStore';

const FALLBACK_CURRENCY = 'EUR';

/** Returns the currency of the device's region. */
export function useDefaultCurrency(): string {
  return useAppState((state) => state.deviceLocale.currencyCode ?? FALLBACK_CURRENCY);
}
