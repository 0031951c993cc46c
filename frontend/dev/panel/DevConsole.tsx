import { useRef, useState, type ReactElement } from 'react';
import { formatLaunchPath } from '../browser/launchOptions';
import type { RunningApp } from '../browser/RunningApp';
import { AlertsSection } from './AlertsSection';
import { ApiSection } from './ApiSection';
import { BillingSection } from './BillingSection';
import { ClockSection } from './ClockSection';
import { DataSection } from './DataSection';
import { DisplaySection, type Display } from './DisplaySection';
import './panel.css';
import { PermissionSection } from './PermissionSection';
import { StatusBarOverlay } from './StatusBarOverlay';
import { StorageSection } from './StorageSection';

const SECTIONS = {
  DataSection,
  ClockSection,
  AlertsSection,
  PermissionSection,
  BillingSection,
  ApiSection,
  StorageSection,
};

/** The app runs in an iframe, so that its window size, portals and modals are those of the phone frame. */
export function DevConsole(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [app, setApp] = useState<RunningApp>();
  const [display, setDisplay] = useState<Display>({ width: 390, fontScale: 1 });

  async function connectToApp(): Promise<void> {
    setApp(await frameRef.current?.contentWindow?.runningApp);
  }

  function restartApp(): void {
    frameRef.current?.contentWindow?.location.reload();
  }

  return (
    <div className="dev-console">
      <div className="phone-frame">
        <iframe
          ref={frameRef}
          title="Aviso"
          width={display.width}
          src={formatLaunchPath({ fontScale: display.fontScale, hasSafeAreaInsets: true, usesBrowserServices: true })}
          onLoad={connectToApp}
        />
        {app && <StatusBarOverlay device={app.services.device} />}
      </div>
      <main className="panel">
        <h1>Control panel</h1>
        <p>Simulates the phone around Aviso. Its state survives a reload.</p>
        <div className="panel-columns">
          {app &&
            Object.entries(SECTIONS).map(([name, Section]) => <Section key={name} app={app} restartApp={restartApp} />)}
          <DisplaySection display={display} onChange={setDisplay} />
        </div>
      </main>
    </div>
  );
}
