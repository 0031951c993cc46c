import { useNavigation } from '@react-navigation/native';

import { findGateStep, type GateStep } from '../../domain/ai/aiGate';
import { useStore } from '../../hooks/useStore';
import type { ApiError, ApiErrorCode } from '../../services/api/Api';
import { showToast } from '../toast';
import { describeApiError } from './describeApiError';

const ROUTES_BY_STEP = { premium: 'Paywall', age: 'AgeGate', signIn: 'SignIn' } as const;

const STEPS_BY_ERROR_CODE: Partial<Record<ApiErrorCode, keyof typeof ROUTES_BY_STEP>> = {
  premium_required: 'premium',
  age_declaration_required: 'age',
  not_authenticated: 'signIn',
};

interface AiGate {
  /**
   * Opens the screen of each step that the user has not passed, then runs `onAllowed` back on the calling screen. Stops
   * when the user leaves a step without passing it. `steps` defaults to all of them.
   */
  requireAi: (onAllowed: () => void, steps?: readonly GateStep[]) => void;
  /** Opens the screen that resolves a 401 or a 403, with its message. Returns false for any other `error`. */
  redirectOnRefusal: (error: ApiError) => boolean;
}

export function useAiGate(): AiGate {
  const store = useStore();
  const navigation = useNavigation();

  function showError(error: ApiError): void {
    showToast({ message: describeApiError(error, store.getState()), tone: 'error' });
  }

  function requireAi(onAllowed: () => void, steps?: readonly GateStep[]): void {
    // A second tap, while a step slides in, must not run `onAllowed` twice.
    if (!navigation.isFocused()) return;
    const step = findGateStep(store.getState(), steps);
    if (step === null) return onAllowed();
    if (step === 'quota') {
      return showError({ code: 'quota_exhausted', resetAt: store.getState().local.aiUsage?.resetAt });
    }
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (findGateStep(store.getState(), steps) !== step) requireAi(onAllowed, steps);
    });
    navigation.navigate(ROUTES_BY_STEP[step]);
  }

  function redirectOnRefusal(error: ApiError): boolean {
    const step = STEPS_BY_ERROR_CODE[error.code];
    if (!step) return false;
    navigation.navigate(ROUTES_BY_STEP[step]);
    showError(error);
    return true;
  }

  return { requireAi, redirectOnRefusal };
}
