import { CommonActions } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import type { TFunction } from 'i18next';

import { App } from '../../app/App';
import { navigationRef } from '../../app/navigation/navigationRef';
import type { RootStackParamList } from '../../app/navigation/routes';
import type { FakeServices } from '../../dev/createFakeServices';
import { createScenario } from '../../dev/createScenario';
import { SCENARIO_DEFAULTS, type ScenarioOptions } from '../../dev/scenarioOptions';
import { MINUTE_MS } from '../../domain/time/dates';
import { getTranslator } from '../../i18n/getTranslator';
import type { AppStore } from '../../store/AppStore';
import { getAppStore } from '../../store/getAppStore';

/** Long enough for a transition or a sheet's animation to end. */
const SETTLE_DURATION_MS = 500;

export interface RenderAppOptions extends ScenarioOptions {
  /** Adds records through store actions before the app launches. */
  seed?: (store: AppStore) => unknown;
  /** Sets faults and outcomes on the fakes before the app launches. */
  beforeLaunch?: (services: FakeServices) => unknown;
}

export interface RenderedApp {
  services: FakeServices;
  /** Replaced by `restart`. */
  store: AppStore;
  /** Translates into the language that the app was launched in. */
  t: TFunction;
  navigate<Name extends keyof RootStackParamList>(name: Name, params?: RootStackParamList[Name]): Promise<void>;
  /** Runs `change`, such as a store action or a tap on an alert, then lets promises and animations finish. */
  act(change?: () => unknown): Promise<void>;
  /** Advances the device's clock by `durationMs`, and timers by as much, up to one minute. */
  advanceTime(durationMs: number): Promise<void>;
  /** Launches the app again on the same fakes. `whileClosed` runs in between. */
  restart(whileClosed?: () => unknown): Promise<void>;
}

async function actAndRunTimers(change?: () => unknown, durationMs = SETTLE_DURATION_MS): Promise<void> {
  let result: unknown;
  // The result is awaited last, because it may depend on a timer.
  await act(async () => void (result = change?.()));
  await act(() => Promise.all([jest.advanceTimersByTimeAsync(durationMs), result]));
}

async function launchApp(fakes: FakeServices): Promise<AppStore> {
  // Like a new process, each launch has its own `services` object, and therefore its own store.
  const services = { ...fakes };
  render(<App services={services} />);
  await actAndRunTimers();
  return getAppStore(services);
}

/** Renders the whole app on the fakes, and turns on Jest's fake timers. Query it with `screen`. */
export async function renderApp({ seed, beforeLaunch, ...scenario }: RenderAppOptions = {}): Promise<RenderedApp> {
  jest.useRealTimers();
  const services = await createScenario(scenario, { seed });
  await beforeLaunch?.(services);
  jest.useFakeTimers({ now: services.device.getNow() });

  const app: RenderedApp = {
    services,
    store: await launchApp(services),
    t: getTranslator(scenario.language ?? SCENARIO_DEFAULTS.language),
    navigate: (name, params) => actAndRunTimers(() => navigationRef.dispatch(CommonActions.navigate(name, params))),
    act: (change) => actAndRunTimers(change),
    advanceTime: (durationMs) =>
      actAndRunTimers(() => services.device.advanceClock(durationMs), Math.min(durationMs, MINUTE_MS)),
    async restart(whileClosed) {
      screen.unmount();
      await whileClosed?.();
      app.store = await launchApp(services);
    },
  };
  return app;
}
