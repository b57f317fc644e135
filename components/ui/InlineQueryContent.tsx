import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { LiveQuery } from '@/hooks/queries/useLiveQuery';

import { FailureNotice } from './FailureNotice';
import { SkeletonBlock } from './SkeletonBlock';

interface InlineQueryContentProps<Data> {
  query: LiveQuery<Data>;
  children: (data: Data) => ReactNode;
}

/** `QueryContent` for one part of a screen, which loads or fails by itself. */
export function InlineQueryContent<Data>({ query, children }: InlineQueryContentProps<Data>) {
  const { translate } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <FailureNotice error={query.error} onRetry={query.retry} />;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      className="gap-2.5 py-1"
    >
      <SkeletonBlock className="h-3.5 w-2/3 rounded-full" />
      <SkeletonBlock className="h-3 w-1/3 rounded-full" />
    </View>
  );
}
