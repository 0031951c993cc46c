import { useShallow } from 'zustand/react/shallow';

import type { CategorizedData } from '../domain/categories/summarizeCategory';
import { useAppState } from './useStore';

/** Keeps its identity until a reminder or a category changes. */
export function useCategorizedData(): CategorizedData {
  return useAppState(useShallow(({ data: { reminders, categories } }) => ({ reminders, categories })));
}
