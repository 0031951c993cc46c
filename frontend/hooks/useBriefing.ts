import { useMemo } from 'react';

import { buildBriefing, type Briefing } from '../domain/briefing/buildBriefing';
import { useAppState, useOccurrenceContext } from './useStore';

export function useBriefing(): Briefing {
  const reminders = useAppState((state) => state.data.reminders);
  const expenses = useAppState((state) => state.data.expenses);
  const context = useOccurrenceContext();
  return useMemo(() => buildBriefing({ reminders, expenses }, context), [reminders, expenses, context]);
}
