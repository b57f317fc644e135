import { View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import type { ThreadMessages } from '@/hooks/inquiries/useMessages';

import { MessageList } from './MessageList';
import { FailedState } from '../../ui/FailedState';
import { FailureNotice } from '../../ui/FailureNotice';
import { MessageState } from '../../ui/MessageState';
import { Notice } from '../../ui/Notice';
import { SkeletonBlock, SkeletonGroup } from '../../ui/SkeletonBlock';

function MessageSkeleton() {
  return (
    <View className="flex-1 justify-end pb-4">
      <SkeletonGroup>
        <SkeletonBlock className="h-16 w-3/4 rounded-card" />
        <SkeletonBlock className="h-11 w-1/2 self-end rounded-card" />
        <SkeletonBlock className="h-11 w-2/5 rounded-card" />
        <SkeletonBlock className="h-16 w-2/3 self-end rounded-card" />
      </SkeletonGroup>
    </View>
  );
}

/** Unlike `QueryContent`, it shows the unsent messages of a thread that could not be read. */
export function ThreadContent(props: ThreadMessages & { counterpartName: string }) {
  const { query, messages } = props;
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const isHistoryMissing = query.data === undefined;

  if (messages.length === 0) {
    if (query.error && isOnline) return <FailedState error={query.error} onRetry={query.retry} />;
    if (isHistoryMissing && isOnline) return <MessageSkeleton />;
    return (
      <MessageState
        icon="chatbubbles-outline"
        title={translate(
          isHistoryMissing ? 'inquiries.writeMessage' : 'inquiries.firstMessageTitle',
        )}
        message={translate(
          isHistoryMissing ? 'inquiries.historyOffline' : 'inquiries.firstMessageHint',
        )}
      />
    );
  }
  return (
    <>
      {query.error && isOnline && (
        <View className="px-5 pt-3">
          <FailureNotice error={query.error} onRetry={query.retry} />
        </View>
      )}
      {isHistoryMissing && !isOnline && (
        <View className="px-5 pt-3">
          <Notice tone="neutral" message={translate('inquiries.historyOffline')} />
        </View>
      )}
      <MessageList {...props} />
    </>
  );
}
