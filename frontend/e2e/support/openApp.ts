import type { TFunction } from 'i18next';
import type { JSHandle, Page } from 'playwright-core';
import type { RootStackParamList } from '../../app/navigation/routes';
import { formatLaunchPath, type LaunchOptions } from '../../dev/browser/launchOptions';
import type { RunningApp } from '../../dev/browser/RunningApp';
import { SCENARIO_DEFAULTS, type ScenarioOptions } from '../../dev/scenarioOptions';
import { getTranslator } from '../../i18n/getTranslator';
import { acquirePage, type PageOptions } from './acquirePage';
import { waitUntilSettled } from './waitUntilSettled';

const READY_TIMEOUT_MS = 60_000;

export interface OpenAppOptions
  extends ScenarioOptions, PageOptions, Pick<LaunchOptions, 'fontScale' | 'usesBrowserServices'> {}

export interface AppDriver {
  page: Page;
  /** Translates into the language that the app was opened in. */
  t: TFunction;
  /** Runs a function in the page. It has no closure: pass values in the second argument, which must be serializable. */
  evaluate: JSHandle<RunningApp>['evaluate'];
  navigate<Name extends keyof RootStackParamList>(name: Name, params?: RootStackParamList[Name]): Promise<void>;
  /** Reloads the page. Storage, alerts and the clock are kept. */
  restart(): Promise<void>;
  waitUntilSettled(): Promise<void>;
  /** The distinct `console.error` messages, such as React's warnings. */
  consoleErrors: Set<string>;
  /** Rejects when the page threw an uncaught error. */
  close(): Promise<void>;
}

/** Removes the bundle's long URL from each stack frame. */
function formatPageError({ stack, message }: Error): string {
  return (stack || message).replace(/http:\S+?(?=:\d+:\d+\)?$)/gm, 'bundle');
}

/** Opens the dev entry, on the fakes, with empty storage. */
export async function openApp(options: OpenAppOptions = {}): Promise<AppDriver> {
  const { width, height, pixelRatio, reducesMotion, fontScale, usesBrowserServices, ...scenario } = options;
  const { page, releasePage } = await acquirePage(options);
  const pageErrors: string[] = [];
  const consoleErrors = new Set<string>();
  page.on('pageerror', (error) => pageErrors.push(formatPageError(error)));
  page.on('console', (message) => message.type() === 'error' && consoleErrors.add(message.text()));

  async function close(): Promise<void> {
    await releasePage();
    if (pageErrors.length > 0) throw new Error(`Uncaught in the page: ${pageErrors.join('\n')}`);
  }

  async function launchApp(): Promise<JSHandle<RunningApp>> {
    await page.goto(formatLaunchPath({ scenario, fontScale, usesBrowserServices, hasSafeAreaInsets: true }));
    // A development bundle shows console errors in a toast, which would cover the tab bar.
    await page.addStyleTag({ content: '#error-toast { display: none; }' });
    return page.evaluateHandle(async (timeoutMs) => {
      const app = await window.runningApp;
      if (!app) throw new Error('The bundle did not start the app');
      await new Promise((resolve, reject) => {
        app.ready.then(resolve);
        setTimeout(() => reject(new Error(`App did not call onReady within ${timeoutMs} ms`)), timeoutMs);
      });
      return app;
    }, READY_TIMEOUT_MS);
  }

  let handle = await launchApp().catch(async (error) => {
    await close();
    throw error;
  });

  return {
    page,
    t: getTranslator(options.language ?? SCENARIO_DEFAULTS.language),
    evaluate: ((...call: Parameters<AppDriver['evaluate']>) => handle.evaluate(...call)) as AppDriver['evaluate'],
    async navigate(name, params) {
      const action = { type: 'NAVIGATE', payload: { name, params: params as object | undefined } };
      await handle.evaluate(({ navigation }, pageAction) => navigation.dispatch(pageAction), action);
      await waitUntilSettled(page);
    },
    async restart() {
      handle = await launchApp();
    },
    waitUntilSettled: () => waitUntilSettled(page),
    consoleErrors,
    close,
  };
}
