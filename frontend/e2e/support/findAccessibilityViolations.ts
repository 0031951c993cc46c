import type axe from 'axe-core';
import type { Page } from 'playwright-core';

type AxeWindow = Window & typeof globalThis & { axe: typeof axe };

const LABEL_RULE_ID = 'label-content-name-mismatch';

/** Markup that libraries produce only in a browser. */
const EXCLUDED_SELECTORS = [
  // Paper hides its icons from screen readers with native-only props, which react-native-web drops.
  '[role="img"][tabindex="-1"]:not([aria-label])',
  // react-native-web removes the dialog role, but not `aria-modal`, from a Modal that another one covers.
  '[aria-modal]:not([role])',
];

/** axe compares a label with the text in the viewport only, so it misreads a control that is partly scrolled out. */
async function hasLabelMismatchInView(page: Page, selector: string): Promise<boolean> {
  const { violations } = await page.locator(selector).evaluate((element, ruleId) => {
    element.scrollIntoView({ block: 'nearest', inline: 'nearest' });
    return (window as AxeWindow).axe.run(element, { runOnly: [ruleId] });
  }, LABEL_RULE_ID);
  return violations.length > 0;
}

function describeViolation(ruleId: string, { html, failureSummary = '' }: axe.NodeResult): string {
  const element = html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160);
  return `${ruleId}: ${element} ${failureSummary.split('\n')[1]?.trim() ?? ''}`;
}

/** Returns one line for each element with a serious or critical axe-core violation. It may scroll the page. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(
    (exclude) =>
      (window as AxeWindow).axe.run(
        { exclude },
        {
          resultTypes: ['violations'],
          // These rules concern keyboard scrolling and the page around the app, neither of which exists on a phone.
          rules: { 'scrollable-region-focusable': { enabled: false }, 'document-title': { enabled: false } },
        },
      ),
    EXCLUDED_SELECTORS,
  );

  const findings: string[] = [];
  for (const { id, nodes } of violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')) {
    for (const node of nodes) {
      const isConfirmed = id !== LABEL_RULE_ID || (await hasLabelMismatchInView(page, String(node.target[0])));
      if (isConfirmed) findings.push(describeViolation(id, node));
    }
  }
  return findings;
}
