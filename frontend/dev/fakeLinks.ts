import type { SystemLinks } from '../services/links/SystemLinks';
import { createObservableState, type Observable } from './observableState';

type LinkTarget = 'appSettings' | 'subscriptionSettings';

export interface FakeLinksState {
  opened: LinkTarget[];
  openingFails: boolean;
}

export interface FakeLinks extends SystemLinks, Observable<FakeLinksState> {
  setOpeningFails(openingFails: boolean): void;
}

export function createFakeLinks(): FakeLinks {
  const { getState, subscribe, update } = createObservableState<FakeLinksState>({ opened: [], openingFails: false });

  async function openLink(target: LinkTarget): Promise<void> {
    if (getState().openingFails) throw new Error(`Injected failure to open ${target}`);
    update({ opened: [...getState().opened, target] });
  }

  return {
    openAppSettings: () => openLink('appSettings'),
    openSubscriptionSettings: () => openLink('subscriptionSettings'),
    getState,
    subscribe,
    setOpeningFails: (openingFails) => update({ openingFails }),
  };
}
