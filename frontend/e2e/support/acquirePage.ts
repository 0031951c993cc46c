import type { Page } from 'playwright-core';
import { SCENARIO_DEFAULTS, type ScenarioOptions } from '../../dev/scenarioOptions';
import { BLANK_PAGE_PATH } from './appServer';
import { getEnvironment } from './environment';

const ACTION_TIMEOUT_MS = 20_000;
// The first navigation may wait for a dev server to build the bundle.
const NAVIGATION_TIMEOUT_MS = 180_000;

export interface PageOptions extends Pick<ScenarioOptions, 'timeZone' | 'themeId'> {
  /** In dp. Defaults to 390. */
  width?: number;
  /** In dp. Defaults to 844, or to 640 on a phone narrower than 360. */
  height?: number;
  /** Device pixels for each dp. Defaults to 1. */
  pixelRatio?: number;
  reducesMotion?: boolean;
}

// A new page costs several times the CPU of a reused one. The key holds the settings that a page cannot change.
const idlePages = new Map<string, Page>();

async function createPage(deviceScaleFactor: number, timezoneId: string): Promise<Page> {
  const { browser, server } = await getEnvironment();
  const page = await browser.newPage({ baseURL: server.origin, deviceScaleFactor, timezoneId });
  // Accepts Metro's hot-reload sockets without connecting them, so that an edit does not reload the page.
  await page.routeWebSocket(/./, () => undefined);
  // tsx wraps named functions in a `__name` helper, which the functions passed to `evaluate` then expect in the page.
  await page.addInitScript('globalThis.__name = (target) => target;');
  return page;
}

async function resetPage(page: Page): Promise<void> {
  page.removeAllListeners();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(false);
  await page.goto(BLANK_PAGE_PATH);
  await page.evaluate(() => [localStorage, sessionStorage].forEach((storage) => storage.clear()));
}

/** Returns a phone-sized page with empty storage. `releasePage` resets it for the next caller. */
export async function acquirePage(options: PageOptions): Promise<{ page: Page; releasePage(): Promise<void> }> {
  const {
    width = 390,
    height = width < 360 ? 640 : 844,
    pixelRatio = 1,
    timeZone = SCENARIO_DEFAULTS.timeZone,
  } = options;
  const key = `${pixelRatio} ${timeZone}`;
  const idlePage = idlePages.get(key);
  idlePages.delete(key);
  const page = idlePage ?? (await createPage(pixelRatio, timeZone));

  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  await page.setViewportSize({ width, height });
  await page.emulateMedia({
    colorScheme: options.themeId?.endsWith('dark') ? 'dark' : 'light',
    reducedMotion: options.reducesMotion ? 'reduce' : 'no-preference',
  });

  return {
    page,
    async releasePage() {
      await resetPage(page);
      idlePages.set(key, page);
    },
  };
}
