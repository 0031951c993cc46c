import type { DocumentProposal } from '../../domain/ai/proposals';
import { SLIDE_UP_OPTIONS, type ScreenDefinitions } from '../navigation/ScreenDefinition';
import { AgeGateScreen } from './AgeGateScreen';
import { ScanReviewScreen } from './ScanReviewScreen';
import { ScanScreen } from './ScanScreen';
import { SignInScreen } from './SignInScreen';

export type AiParamList = {
  AgeGate: undefined;
  SignIn: undefined;
  Scan: undefined;
  ScanReview: { proposal: DocumentProposal };
};

export const AI_SCREENS: ScreenDefinitions<AiParamList> = {
  AgeGate: { component: AgeGateScreen, options: SLIDE_UP_OPTIONS },
  SignIn: { component: SignInScreen, options: SLIDE_UP_OPTIONS },
  Scan: { component: ScanScreen },
  ScanReview: { component: ScanReviewScreen },
};
