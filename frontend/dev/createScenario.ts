import { toInstant } from '../domain/time/timeZones';
import type { AppStore } from '../store/AppStore';
import { updateLocalState } from '../store/commit';
import { createAppStore } from '../store/createAppStore';
import { loadStore } from '../store/loadStore';
import { refreshNotifications } from '../store/notifications/refreshNotifications';
import { completeOnboarding, updateSettings } from '../store/settingsActions';
import { signInTestAccount } from './api/signInTestAccount';
import { createFakeServices, type FakeServices } from './createFakeServices';
import type { BackingStorage } from './observableState';
import { loadSampleData } from './sampleData/loadSampleData';
import { SCENARIO_DEFAULTS, type ScenarioOptions } from './scenarioOptions';

interface SeedOptions {
  /** When it already holds state, that state is used and nothing is seeded. */
  backing?: BackingStorage;
  /** Adds records through store actions, after the sample data. */
  seed?: (store: AppStore) => unknown;
}

/** Returns fakes that hold the state that an earlier run of the app would have left. */
export async function createScenario(
  options: ScenarioOptions,
  { backing, seed }: SeedOptions = {},
): Promise<FakeServices> {
  const { language, themeId, now, timeZone, onboarded, sampleData, premium } = { ...SCENARIO_DEFAULTS, ...options };
  const isSeeded = !!backing?.length;
  const [date = '', time = ''] = now.split('T');
  const services = createFakeServices({
    backing,
    now: toInstant({ date, time }, timeZone),
    timeZone,
    locale: { languageCodes: [language], ...options.locale },
    permission: options.permission ?? (onboarded ? 'granted' : 'undetermined'),
  });
  if (isSeeded) return services;

  const { billing } = services;
  if (premium) billing.grantSubscription();
  if (!onboarded) return services;

  const store = createAppStore(services);
  const cacheEntitlement = async (): Promise<boolean> =>
    updateLocalState(store, { entitlement: await billing.getEntitlement() });
  loadStore(store);
  await cacheEntitlement();
  updateSettings(store, { language, themeId, followsSystemAppearance: false });
  completeOnboarding(store);
  if (sampleData) loadSampleData(store, { language });
  if (options.signedIn) await signInTestAccount(store);
  services.api.clearRequests();
  await seed?.(store);
  if (premium === 'expired') {
    billing.expireSubscription();
    await cacheEntitlement();
  }
  await refreshNotifications(store);
  return services;
}
