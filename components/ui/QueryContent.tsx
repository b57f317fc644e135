import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import type { LiveQuery } from '@/hooks/queries/useLiveQuery';

import { FailedState } from './FailedState';
import { FailureNotice } from './FailureNotice';
import { NotFoundState } from './NotFoundState';
import { SkeletonRows } from './SkeletonBlock';

interface QueryContentProps<Data> {
  query: LiveQuery<Data | null>;
  skeleton?: ReactNode;
  /** Shown for a document that does not exist. */
  missing?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders `children` only with data, so that a failed read cannot look like an empty one. */
export function QueryContent<Data>(props: QueryContentProps<Data>) {
  const { query, skeleton = <SkeletonRows />, missing = <NotFoundState />, children } = props;
  const isOnline = useIsOnline();
  const { data, error, retry } = query;

  if (data === undefined) return error ? <FailedState error={error} onRetry={retry} /> : skeleton;
  return (
    <>
      {/* Offline, the header's bar already says that the content is cached. */}
      {error && isOnline && (
        <View className="px-5 pt-3">
          <FailureNotice error={error} onRetry={retry} />
        </View>
      )}
      {data === null ? missing : children(data)}
    </>
  );
}
