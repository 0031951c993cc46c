import type { Device, DeviceLocale } from '../services/device/Device';
import { createEmitter, createObservableState, type BackingStorage, type Observable } from './observableState';

type FakeClock = { type: 'frozen'; now: number } | { type: 'running'; offsetMs: number };

export interface FakeDeviceState {
  clock: FakeClock;
  timeZone: string;
  locale: DeviceLocale;
  screenReaderEnabled: boolean;
}

export interface FakeDeviceOptions {
  backing?: BackingStorage;
  /** Freezes the clock at this epoch time in milliseconds. Without it the clock runs with the host's. */
  now?: number;
  /** Defaults to Europe/Paris. */
  timeZone?: string;
  /** Overrides fields of the default locale: English, France, EUR, 24-hour clock, weeks from Monday. */
  locale?: Partial<DeviceLocale>;
}

export interface FakeDevice extends Device, Observable<FakeDeviceState> {
  /** A frozen clock stays at `now`; a running clock continues from it. */
  setNow(now: number): void;
  advanceClock(durationMs: number): void;
  setClockRunning(isRunning: boolean): void;
  setTimeZone(timeZone: string): void;
  setLocale(locale: Partial<DeviceLocale>): void;
  setScreenReaderEnabled(screenReaderEnabled: boolean): void;
  enterForeground(): void;
}

const DEFAULT_LOCALE: DeviceLocale = {
  languageCodes: ['en'],
  regionCode: 'FR',
  currencyCode: 'EUR',
  uses24HourClock: true,
  firstWeekday: 1,
};

function createClock(type: FakeClock['type'], now: number): FakeClock {
  return type === 'frozen' ? { type, now } : { type, offsetMs: now - Date.now() };
}

/** `crypto.randomUUID` is absent from a page served over plain HTTP on a LAN address. */
function createRandomUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(Math.random() * 16).toString(16));
}

export function createFakeDevice(options: FakeDeviceOptions = {}): FakeDevice {
  const foregroundEmitter = createEmitter();
  const state = createObservableState<FakeDeviceState>(
    {
      clock: options.now === undefined ? { type: 'running', offsetMs: 0 } : { type: 'frozen', now: options.now },
      timeZone: options.timeZone ?? 'Europe/Paris',
      locale: { ...DEFAULT_LOCALE, ...options.locale },
      screenReaderEnabled: false,
    },
    { backing: options.backing, key: 'aviso.dev.device' },
  );

  function getNow(): number {
    const { clock } = state.getState();
    return clock.type === 'frozen' ? clock.now : Date.now() + clock.offsetMs;
  }

  function setNow(now: number): void {
    state.update({ clock: createClock(state.getState().clock.type, now) });
  }

  return {
    getNow,
    getTimeZone: () => state.getState().timeZone,
    getLocale: () => state.getState().locale,
    createUuid: createRandomUuid,
    isScreenReaderEnabled: async () => state.getState().screenReaderEnabled,
    subscribeToForeground: foregroundEmitter.subscribe,
    getState: state.getState,
    subscribe: state.subscribe,
    setNow,
    advanceClock: (durationMs) => setNow(getNow() + durationMs),
    setClockRunning: (isRunning) => state.update({ clock: createClock(isRunning ? 'running' : 'frozen', getNow()) }),
    setTimeZone: (timeZone) => state.update({ timeZone }),
    setLocale: (locale) => state.update({ locale: { ...state.getState().locale, ...locale } }),
    setScreenReaderEnabled: (screenReaderEnabled) => state.update({ screenReaderEnabled }),
    enterForeground: () => foregroundEmitter.emit(),
  };
}
