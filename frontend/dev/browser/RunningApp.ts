import type { navigationRef } from '../../app/navigation/navigationRef';
import type { AppStore } from '../../store/AppStore';
import type { FakeServices } from '../createFakeServices';
import type { storeActions } from './storeActions';

/** What the control panel and the browser tests drive. */
export interface RunningApp {
  services: FakeServices;
  store: AppStore;
  actions: typeof storeActions;
  navigation: typeof navigationRef;
  /** Resolves when the app shows its first screen. */
  ready: Promise<void>;
  loadSampleData(): void;
}

declare global {
  interface Window {
    /** Set before the `load` event of a page that shows the app. */
    runningApp: Promise<RunningApp>;
  }
}
