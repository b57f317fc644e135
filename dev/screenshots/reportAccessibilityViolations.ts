import type { Page } from 'playwright-core';

import { findAccessibilityViolations } from '@/tests/support/server/findAccessibilityViolations';

/** Prints each violation and sets a failing exit code, so that one run reports every page. */
export async function reportAccessibilityViolations(page: Page, pageName: string): Promise<void> {
  for (const violation of await findAccessibilityViolations(page)) {
    console.error(`Accessibility violation in ${pageName}: ${violation}`);
    process.exitCode = 1;
  }
}
