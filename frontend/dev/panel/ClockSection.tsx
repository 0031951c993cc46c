import type { ReactElement } from 'react';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/dates';
import { ButtonRow, PanelButton, PanelSection, Toggle, type SectionProps } from './controls';
import { formatInstant } from './formatInstant';
import { useDeviceTime } from './useDeviceTime';
import { useObservable } from './useObservable';

const CLOCK_JUMPS = {
  '−1 day': -DAY_MS,
  '+10 min': 10 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};
const TIME_ZONES = Intl.supportedValuesOf('timeZone');

export function ClockSection({ app }: SectionProps): ReactElement {
  const { device, notifier } = app.services;
  const { now, timeZone } = useDeviceTime(device);
  const [nextAlert] = useObservable(notifier).pending;

  function setNow(instant: number): void {
    device.setNow(instant);
    device.enterForeground();
  }

  function setTimeZone(nextTimeZone: string): void {
    device.setTimeZone(nextTimeZone);
    device.enterForeground();
  }

  return (
    <PanelSection title="Clock">
      <p className="panel-clock">
        <strong>{formatInstant(now, timeZone, 'time')}</strong> {formatInstant(now, timeZone, 'date')}
      </p>
      <ButtonRow>
        <PanelButton
          label="To next alert"
          variant="primary"
          disabled={!nextAlert}
          onClick={() => nextAlert && setNow(nextAlert.fireAt)}
        />
        {Object.entries(CLOCK_JUMPS).map(([label, durationMs]) => (
          <PanelButton key={label} label={label} onClick={() => setNow(device.getNow() + durationMs)} />
        ))}
        <PanelButton label="Real time" onClick={() => setNow(Date.now())} />
      </ButtonRow>
      <Toggle label="Clock runs" value={device.getState().clock.type === 'running'} onChange={device.setClockRunning} />
      <label className="panel-field">
        <span>Time zone</span>
        <select value={timeZone} onChange={(event) => setTimeZone(event.target.value)}>
          {[...new Set([timeZone, ...TIME_ZONES])].map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
    </PanelSection>
  );
}
