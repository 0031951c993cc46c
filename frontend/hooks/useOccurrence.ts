import { useShallow } from 'zustand/react/shallow';

import { findOccurrence } from '../domain/occurrences/findOccurrences';
import type { Occurrence } from '../domain/occurrences/Occurrence';
import { parseOccurrenceId } from '../domain/occurrences/occurrenceIds';
import { useAppState } from './useStore';

/** Returns undefined when `occurrenceId` is null or no longer exists. */
export function useOccurrence(occurrenceId: string | null): Occurrence | undefined {
  return useAppState(
    useShallow((state) => {
      if (occurrenceId === null) return undefined;
      const reminder = state.data.reminders[parseOccurrenceId(occurrenceId).reminderId];
      return reminder && findOccurrence(reminder, occurrenceId, state);
    }),
  );
}
