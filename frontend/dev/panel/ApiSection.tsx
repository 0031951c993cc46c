import type { ReactElement } from 'react';
import { getDevelopmentServerUrl } from '../api/developmentServerUrl';
import { TEST_CODE } from '../api/inMemoryServer';
import { ButtonRow, Choice, PanelButton, PanelSection, Toggle, type SectionProps } from './controls';
import { useObservable } from './useObservable';

const DELAYS = [
  { value: 0, label: 'None' },
  { value: 3_000, label: '3 s' },
  { value: 25_000, label: '25 s (timeout)' },
] as const;

const FAILURES = [
  { value: null, label: 'None' },
  { value: 'service_unavailable', label: '503' },
  { value: 'networkError', label: 'Network' },
  { value: 'malformedReply', label: 'Malformed' },
] as const;

const REFUSALS = [
  { value: 'not_authenticated', label: '401' },
  { value: 'premium_required', label: 'Premium' },
  { value: 'age_declaration_required', label: 'Age' },
  { value: 'quota_exhausted', label: 'Quota' },
] as const;

const LISTED_REQUEST_COUNT = 3;

export function ApiSection({ app }: SectionProps): ReactElement {
  const { api, connectivity } = app.services;
  const { serverUrl, delayMs, fault, requests } = useObservable(api);
  const { isOffline } = useObservable(connectivity);
  const servers = [
    { value: getDevelopmentServerUrl(location.host), label: 'Django' },
    { value: null, label: 'In memory' },
  ];

  return (
    <PanelSection title="AI server" status={`Requests: ${requests.length}`}>
      <Choice label="Server" value={serverUrl} options={servers} onChange={api.setServerUrl} />
      <p>{serverUrl ? 'The sign-in code is printed in the terminal.' : `The sign-in code is ${TEST_CODE}.`}</p>
      <Choice<number> label="Delay" value={delayMs} options={DELAYS} onChange={api.setDelay} />
      <Choice label="Failure" value={fault} options={FAILURES} onChange={api.setFault} />
      <Choice label="Refusal" value={fault} options={REFUSALS} onChange={api.setFault} />
      <Toggle label="Airplane mode" value={isOffline} onChange={connectivity.setOffline} />
      {requests.length > 0 && <p>Latest: {api.listRoutes().slice(-LISTED_REQUEST_COUNT).join(', ')}</p>}
      <ButtonRow>
        <PanelButton label="Clear requests" disabled={requests.length === 0} onClick={api.clearRequests} />
      </ButtonRow>
    </PanelSection>
  );
}
