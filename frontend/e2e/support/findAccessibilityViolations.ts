import type axe from 'axe-core';
import type { Page } from 'playwright-core';

/** Returns one line for each element with a serious or critical axe-core violation. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run(
      // Paper hides its icons from screen readers with native-only props, which react-native-web drops.
      { exclude: '[role="img"][tabindex="-1"]:not([aria-label])' },
      {
        resultTypes: ['violations'],
        // These rules concern keyboard scrolling and the page around the app, neither of which exists on a phone.
        rules: { 'scrollable-region-focusable': { enabled: false }, 'document-title': { enabled: false } },
      },
    ),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary = '' }) => {
        const element = html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160);
        return `${id}: ${element} ${failureSummary.split('\n')[1]?.trim() ?? ''}`;
      }),
    );
}
