import Bugsnag from '@bugsnag/expo';

import type { CrashReporter } from '../CrashReporter';

export function startBugsnag(apiKey: string): CrashReporter {
  Bugsnag.start({
    apiKey,
    // `request` breadcrumbs are left out, because they would contain signed download links.
    enabledBreadcrumbTypes: ['error', 'navigation', 'state'],
    logger: null,
  });

  return {
    reportError: (error) => Bugsnag.notify(error instanceof Error ? error : String(error)),
  };
}
