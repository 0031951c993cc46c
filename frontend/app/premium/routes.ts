import { SLIDE_UP_OPTIONS, type ScreenDefinitions } from '../navigation/ScreenDefinition';
import { BriefingScreen } from './BriefingScreen';
import { PaywallScreen } from './PaywallScreen';

export type PremiumParamList = {
  Paywall: undefined;
  Briefing: undefined;
};

export const PREMIUM_SCREENS: ScreenDefinitions<PremiumParamList> = {
  Paywall: { component: PaywallScreen, options: SLIDE_UP_OPTIONS },
  Briefing: { component: BriefingScreen },
};
