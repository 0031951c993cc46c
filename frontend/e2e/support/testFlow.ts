import path from 'node:path';
import { test } from 'node:test';
import { openApp, type AppDriver, type OpenAppOptions } from './openApp';
import { SCREENSHOT_DIRECTORY } from './screenshotDirectory';

/** Declares a browser test on a newly installed app. An uncaught error in the page fails it. */
export function testFlow(name: string, options: OpenAppOptions, runSteps: (app: AppDriver) => Promise<void>): void {
  test(name, async (context) => {
    const app = await openApp(options);
    try {
      await runSteps(app);
    } catch (error) {
      const screenshotPath = path.join(SCREENSHOT_DIRECTORY, 'failures', `${name.replace(/\W+/g, '-')}.png`);
      await app.page.screenshot({ path: screenshotPath });
      context.diagnostic(`The screen at the failure: ${screenshotPath}`);
      throw error;
    } finally {
      await app.close();
    }
  });
}
