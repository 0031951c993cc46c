import type { ReactElement } from 'react';
import { ButtonRow, PanelButton, PanelSection, type SectionProps } from './controls';

export function DataSection({ app, restartApp }: SectionProps): ReactElement {
  function resetDevice(): void {
    if (!confirm('Erase the app’s data and the state of the simulated phone?')) return;
    localStorage.clear();
    restartApp();
  }

  return (
    <PanelSection title="App">
      <ButtonRow>
        <PanelButton label="Load sample data" variant="primary" onClick={app.loadSampleData} />
        <PanelButton label="Return to foreground" onClick={app.services.device.enterForeground} />
        <PanelButton label="Restart" onClick={restartApp} />
        <PanelButton label="Reset" variant="danger" onClick={resetDevice} />
      </ButtonRow>
    </PanelSection>
  );
}
