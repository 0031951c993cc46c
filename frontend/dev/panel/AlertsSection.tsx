import type { ReactElement } from 'react';
import { ButtonRow, PanelButton, PanelSection, type SectionProps } from './controls';
import { formatInstant } from './formatInstant';
import { useObservable } from './useObservable';

export function AlertsSection({ app }: SectionProps): ReactElement {
  const { notifier, device } = app.services;
  const { displayed, pending } = useObservable(notifier);
  const { timeZone } = useObservable(device);
  const alerts = [
    ...displayed.map((alert) => ({ ...alert, state: 'displayed', instant: alert.deliveredAt })).reverse(),
    ...pending.map((alert) => ({ ...alert, state: 'pending', instant: alert.fireAt })),
  ];

  return (
    <PanelSection title="Alerts" status={`${displayed.length} displayed · ${pending.length} pending`}>
      {alerts.length === 0 && <p>No alerts. Allow notifications and save a reminder.</p>}
      <ul className="panel-alerts">
        {alerts.map(({ id, title, body, occurrenceId, state, instant }) => (
          <li key={`${state}/${id}`} data-state={state}>
            <header>
              <strong>{title}</strong>
              <time>{formatInstant(instant, timeZone, 'dateTime')}</time>
            </header>
            <p>{body}</p>
            <ButtonRow>
              {occurrenceId && <PanelButton label="Done" onClick={() => notifier.tapNotification(id, 'done')} />}
              {occurrenceId && <PanelButton label="Snooze" onClick={() => notifier.tapNotification(id, 'snooze')} />}
              <PanelButton label="Open" onClick={() => notifier.tapNotification(id, 'open')} />
              {state === 'displayed' && <PanelButton label="Dismiss" onClick={() => notifier.dismiss(id)} />}
            </ButtonRow>
          </li>
        ))}
      </ul>
    </PanelSection>
  );
}
