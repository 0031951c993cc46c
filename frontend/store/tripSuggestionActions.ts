import type { TripSuggestion } from '../domain/ai/proposals';
import type { AppStore } from './AppStore';

/** Holds `suggestions` in memory, so that leaving the trip does not waste the use that they cost. */
export function cacheTripSuggestions(store: AppStore, tripId: string, suggestions: TripSuggestion[]): void {
  store.setState(({ tripSuggestions }) => ({ tripSuggestions: { ...tripSuggestions, [tripId]: suggestions } }));
}

export function discardTripSuggestions(store: AppStore, tripId: string): void {
  const { [tripId]: discarded, ...tripSuggestions } = store.getState().tripSuggestions;
  if (discarded) store.setState({ tripSuggestions });
}
