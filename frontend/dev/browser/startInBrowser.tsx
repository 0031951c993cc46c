import { registerRootComponent } from 'expo';
import { DevConsole } from '../panel/DevConsole';
import { launchApp } from './launchApp';
import { parseLaunchOptions } from './launchOptions';

const CONTROL_PANEL_MIN_WIDTH = 860;

/** Shows the control panel beside a phone frame in a wide window, and only the app in the frame or a narrow window. */
export function startInBrowser(): void {
  const launchOptions = parseLaunchOptions(location.search);
  if (!launchOptions && innerWidth >= CONTROL_PANEL_MIN_WIDTH) registerRootComponent(DevConsole);
  else window.runningApp = launchApp(launchOptions ?? { usesBrowserServices: true });
}
