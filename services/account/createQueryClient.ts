import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { getErrorCode } from '@/domain/errors';

import type { CrashReporter } from '../CrashReporter';

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  function reportUnexpectedError(error: unknown) {
    if (getErrorCode(error) === 'unexpected') crashReporter.reportError(error);
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    // With `always`, a request without a connection fails and the screen says so, instead of pausing.
    defaultOptions: {
      queries: { gcTime: Infinity, networkMode: 'always', retry: false },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });
}
