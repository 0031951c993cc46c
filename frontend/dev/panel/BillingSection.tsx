import type { ReactElement } from 'react';
import { ButtonRow, Choice, PanelButton, PanelSection, Toggle, type SectionProps } from './controls';
import { formatInstant } from './formatInstant';
import { useDeviceTime } from './useDeviceTime';
import { useObservable } from './useObservable';

const PURCHASE_OUTCOMES = [
  { value: 'succeed', label: 'Succeeds' },
  { value: 'cancel', label: 'Is cancelled' },
  { value: 'fail', label: 'Fails' },
] as const;

export function BillingSection({ app }: SectionProps): ReactElement {
  const { billing, device } = app.services;
  const { purchaseOutcome, reachable, subscription } = useObservable(billing);
  const { now, timeZone } = useDeviceTime(device);
  const isActive = !!subscription && subscription.expiresAt > now;

  function changeSubscription(change: () => void): void {
    change();
    device.enterForeground();
  }

  return (
    <PanelSection title="Subscription" status={isActive ? 'Active' : 'Not active'}>
      {subscription && (
        <p>
          {isActive ? 'Ends' : 'Ended'} on {formatInstant(subscription.expiresAt, timeZone, 'date')}.
        </p>
      )}
      <ButtonRow>
        <PanelButton label="Grant a year" onClick={() => changeSubscription(billing.grantSubscription)} />
        <PanelButton
          label="Expire now"
          disabled={!isActive}
          onClick={() => changeSubscription(billing.expireSubscription)}
        />
        <PanelButton
          label="Clear"
          disabled={!subscription}
          onClick={() => changeSubscription(billing.clearSubscription)}
        />
      </ButtonRow>
      <Choice
        label="The next purchase"
        value={purchaseOutcome}
        options={PURCHASE_OUTCOMES}
        onChange={billing.setPurchaseOutcome}
      />
      <Toggle label="Store is reachable" value={reachable} onChange={billing.setReachable} />
    </PanelSection>
  );
}
