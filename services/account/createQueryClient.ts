import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { getErrorCode } from '@/domain/errors';

import type { CrashReporter } from '../CrashReporter';

/** Short, because a mutation keeps its input, which can be a password. */
const FINISHED_MUTATION_LIFETIME_MS = 1_000;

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
      mutations: { gcTime: FINISHED_MUTATION_LIFETIME_MS, networkMode: 'always' },
    },
  });
}
