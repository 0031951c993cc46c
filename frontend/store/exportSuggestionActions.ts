import type { AppStore } from './AppStore';
import { commit } from './commit';

export function dismissExportSuggestion(store: AppStore): boolean {
  return commit(store, ({ now }) => ({ local: { exportSuggestionDismissedAt: now } }));
}
