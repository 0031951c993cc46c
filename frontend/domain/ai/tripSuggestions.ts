import type { ChecklistItem } from '../records/checklist';
import { foldText } from '../text/foldText';
import type { TripSuggestion } from './proposals';

/** Case, accents, spacing and a plural s make no difference in French, English or Spanish. */
function toComparisonKey(text: string): string {
  return foldText(text)
    .split(/[\s.,!'-]+/)
    .filter(Boolean)
    .map((word) => word.replace(/s$/, ''))
    .join(' ');
}

/** Leaves out the suggestions that repeat one of `items` or an earlier suggestion. */
export function listNewSuggestions(
  suggestions: readonly TripSuggestion[],
  items: readonly Pick<ChecklistItem, 'text'>[],
): TripSuggestion[] {
  const seenKeys = new Set(items.map((item) => toComparisonKey(item.text)));
  return suggestions.filter(({ text }) => {
    const key = toComparisonKey(text);
    const isNew = !seenKeys.has(key);
    seenKeys.add(key);
    return isNew;
  });
}
