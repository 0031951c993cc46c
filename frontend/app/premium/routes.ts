import type { ScreenDefinitions } from '../navigation/ScreenDefinition';

export type PremiumParamList = {
  Paywall: undefined;
  Briefing: undefined;
};

export const PREMIUM_SCREENS = {} as ScreenDefinitions<PremiumParamList>;
