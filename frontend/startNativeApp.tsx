import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { App } from './app/App';
import { MINUTE_MS } from './domain/time/dates';
import { registerNotificationActionTask } from './services/notifier/notificationActionTask';
import type { Services } from './services/Services';
import { getAppStore } from './store/getAppStore';
import { handleNotificationAction } from './store/notificationActions';

/** Android can restart the app during a camera capture; the photo must then remain for the Scan screen to recover. */
const TEMPORARY_FILE_MINIMUM_AGE_MS = 10 * MINUTE_MS;

/**
 * Starts the app on a phone. Call it synchronously from the entry module: Android also loads that module without any
 * screen, to run the notification action task.
 */
export function startNativeApp(services: Services): void {
  registerNotificationActionTask((action) => handleNotificationAction(getAppStore(services), action));

  function handleReady(): void {
    SplashScreen.hide();
    try {
      services.files.clearTemporaryFiles(TEMPORARY_FILE_MINIMUM_AGE_MS);
    } catch (error) {
      console.warn('Clearing the temporary files failed', error);
    }
  }

  function Root(): ReactElement {
    return <App services={services} onReady={handleReady} />;
  }

  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(Root);
}
