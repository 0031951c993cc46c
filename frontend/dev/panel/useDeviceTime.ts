import { useEffect, useReducer } from 'react';
import type { FakeDevice } from '../fakeDevice';
import { useObservable } from './useObservable';

const TICK_INTERVAL_MS = 1000;

/** Returns the fake device's time, and renders again on each change of the device and each second. */
export function useDeviceTime(device: FakeDevice): { now: number; timeZone: string } {
  const { timeZone } = useObservable(device);
  const [, tick] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const interval = setInterval(tick, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return { now: device.getNow(), timeZone };
}
