import type { ReactElement } from 'react';
import type { FakeDevice } from '../fakeDevice';
import { formatInstant } from './formatInstant';
import { useDeviceTime } from './useDeviceTime';

export function StatusBarOverlay({ device }: { device: FakeDevice }): ReactElement {
  const { now, timeZone } = useDeviceTime(device);
  return (
    <>
      <span className="phone-time">{formatInstant(now, timeZone, 'time')}</span>
      <span className="phone-camera" />
      <span className="phone-home-indicator" />
    </>
  );
}
