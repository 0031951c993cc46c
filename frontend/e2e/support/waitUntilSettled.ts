import type { Page } from 'playwright-core';

const QUIET_PERIOD_MS = 300;
// A spinner never stops changing the page.
const TIMEOUT_MS = 3000;

/** Waits until the fonts are loaded and the DOM has stopped changing. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(
    async ({ quietPeriodMs, timeoutMs }) => {
      const deadline = performance.now() + timeoutMs;
      let lastChangeAt = performance.now();
      const observer = new MutationObserver(() => (lastChangeAt = performance.now()));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
      await document.fonts.ready;
      while (performance.now() < Math.min(lastChangeAt + quietPeriodMs, deadline)) {
        await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 50));
      }
      observer.disconnect();
    },
    { quietPeriodMs: QUIET_PERIOD_MS, timeoutMs: TIMEOUT_MS },
  );
}
