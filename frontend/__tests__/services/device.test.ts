import { calendar, localizationModule } from './support/deviceSimulator';

import { AccessibilityInfo, AppState, type AppStateStatus } from 'react-native';

import { createFakeDevice } from '../../dev/fakeDevice';
import { createNativeDevice } from '../../services/device/nativeDevice';

const NOW = Date.UTC(2027, 2, 10, 7);

const appStateListeners = new Set<(appState: AppStateStatus) => void>();
jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

function changeAppState(appState: AppStateStatus) {
  appStateListeners.forEach((listener) => listener(appState));
}

function createFakeHarness() {
  const locale = { languageCodes: ['fr', 'en'], regionCode: 'CA', currencyCode: 'CAD' };
  const device = createFakeDevice({ now: NOW, locale });
  return { ...device, device };
}

function createNativeHarness() {
  jest.useFakeTimers({ now: NOW });
  Object.assign(calendar, { timeZone: 'Europe/Paris', firstWeekday: 2 });
  return {
    device: createNativeDevice(),
    setNow: (now: number) => jest.setSystemTime(now),
    setTimeZone: (timeZone: string) => void (calendar.timeZone = timeZone),
    setScreenReaderEnabled: (isEnabled: boolean) =>
      void jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isEnabled),
    enterForeground: () => (['inactive', 'background', 'active'] as const).forEach(changeAppState),
  };
}

describe.each([
  ['fake', createFakeHarness],
  ['native', createNativeHarness],
])('Device contract: %s', (_name, createHarness) => {
  it('follows the clock', () => {
    const { device, setNow } = createHarness();
    setNow(NOW - 5000);
    expect(device.getNow()).toBe(NOW - 5000);
  });

  it('follows a time zone change', () => {
    const { device, setTimeZone } = createHarness();
    expect(device.getTimeZone()).toBe('Europe/Paris');
    setTimeZone('America/Toronto');
    expect(device.getTimeZone()).toBe('America/Toronto');
  });

  it('reports the locale', () => {
    expect(createHarness().device.getLocale()).toMatchObject({
      languageCodes: ['fr', 'en'],
      regionCode: 'CA',
      currencyCode: 'CAD',
      uses24HourClock: true,
      firstWeekday: 1,
    });
  });

  it('creates distinct version 4 UUIDs', () => {
    const { device } = createHarness();
    expect(device.createUuid()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
    expect(device.createUuid()).not.toBe(device.createUuid());
  });

  it.each([true, false])('reports a screen reader state of %s', async (isEnabled) => {
    const { device, setScreenReaderEnabled } = createHarness();
    setScreenReaderEnabled(isEnabled);
    expect(await device.isScreenReaderEnabled()).toBe(isEnabled);
  });

  it('reports each return to the foreground until unsubscribed', () => {
    const { device, enterForeground } = createHarness();
    const listener = jest.fn();
    const unsubscribe = device.subscribeToForeground(listener);
    enterForeground();
    unsubscribe();
    enterForeground();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('native Device', () => {
  it.each([
    ['Sunday', 1, 7],
    ['Saturday', 7, 6],
  ])('converts a first weekday of %s to its ISO number', (_weekday, systemWeekday, expectedWeekday) => {
    const { device } = createNativeHarness();
    calendar.firstWeekday = systemWeekday;
    expect(device.getLocale().firstWeekday).toBe(expectedWeekday);
  });

  it('reports no region or currency for a language-only locale', () => {
    localizationModule.getLocales.mockReturnValueOnce([{ languageCode: 'es', regionCode: null, currencyCode: null }]);
    expect(createNativeDevice().getLocale()).toMatchObject({ regionCode: null, currencyCode: null });
  });
});

describe('fakeDevice', () => {
  it('continues a running clock from the time that was set', () => {
    jest.useFakeTimers();
    const device = createFakeDevice();
    device.setNow(NOW);
    jest.advanceTimersByTime(1500);
    expect(device.getNow()).toBe(NOW + 1500);
  });
});
