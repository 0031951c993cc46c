import { registerRootComponent } from 'expo';
import { App } from '../../app/App';
import { navigationRef } from '../../app/navigation/navigationRef';
import { getAppStore } from '../../store/getAppStore';
import { getDevelopmentServerUrl } from '../api/developmentServerUrl';
import { createFakeServices, type FakeServices } from '../createFakeServices';
import { createScenario } from '../createScenario';
import { loadSampleData } from '../sampleData/loadSampleData';
import { emulateFontScale } from './emulateFontScale';
import { emulateSafeArea } from './emulateSafeArea';
import type { LaunchOptions } from './launchOptions';
import type { RunningApp } from './RunningApp';
import { storeActions } from './storeActions';
import { withBrowserServices } from './withBrowserServices';

const DELIVERY_INTERVAL_MS = 1000;

function createHostServices(): FakeServices {
  return createFakeServices({
    backing: localStorage,
    serverUrl: getDevelopmentServerUrl(location.host),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    locale: { languageCodes: navigator.languages.map((languageTag) => new Intl.Locale(languageTag).language) },
  });
}

export async function launchApp(options: LaunchOptions): Promise<RunningApp> {
  const { scenario, fontScale = 1, hasSafeAreaInsets, usesBrowserServices } = options;
  if (hasSafeAreaInsets) emulateSafeArea();
  if (fontScale !== 1) emulateFontScale(fontScale);

  const fakes = scenario ? await createScenario(scenario, { backing: localStorage }) : createHostServices();
  setInterval(fakes.notifier.deliverDueNotifications, DELIVERY_INTERVAL_MS);

  const services = usesBrowserServices ? withBrowserServices(fakes) : fakes;
  const store = getAppStore(services);
  const ready = new Promise<void>((resolve) => {
    registerRootComponent(() => <App services={services} onReady={resolve} />);
  });
  return {
    services: fakes,
    store,
    actions: storeActions,
    navigation: navigationRef,
    ready,
    loadSampleData: () => loadSampleData(store, store.getState().data.settings),
  };
}
