import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** Runs axe-core's default rules on the open page, and returns one line for each failing element. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  // Unlike a script element, `page.evaluate` is exempt from the Content-Security-Policy.
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run({ iframes: false })');
  return violations.flatMap(({ id, help, nodes }) =>
    nodes.map((node) => `${id} at ${node.target.join(' ')}: ${help}`),
  );
}
