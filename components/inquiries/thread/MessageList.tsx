import dayjs from 'dayjs';
import { useEffect, useRef } from 'react';
import { ActivityIndicator, FlatList } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';
import type { Message } from '@/domain/inquiry';
import type { ThreadMessages } from '@/hooks/inquiries/useMessages';

import { MessageRow } from './MessageRow';
import { useDayFormatter } from '../useDayFormatter';

/** A new message scrolls into view only if the reader is within this distance of the newest. */
const AUTOSCROLL_DISTANCE = 120;

function isSameMinuteAndSender(message: Message, other: Message | undefined): boolean {
  return (
    message.senderId === other?.senderId && dayjs(message.sentAt).isSame(other.sentAt, 'minute')
  );
}

/**
 * An inverted list stays at the newest message when the keyboard opens or older ones load.
 * FlashList 2.0 has no `inverted`.
 */
export function MessageList(props: ThreadMessages & { counterpartName: string }) {
  const { query, messages, unsentCount, counterpartName } = props;
  const { translate } = useTranslation();
  const { colors } = useAppearance();
  const { formatDay } = useDayFormatter();
  const listRef = useRef<FlatList<Message>>(null);
  const newestUnsentId = unsentCount > 0 ? messages[0]?.id : undefined;

  useEffect(() => {
    if (newestUnsentId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestUnsentId]);

  function renderMessage({ item, index }: { item: Message; index: number }) {
    const olderMessage = messages[index + 1];
    const startsDay = !olderMessage || !dayjs(item.sentAt).isSame(olderMessage.sentAt, 'day');
    return (
      <MessageRow
        message={item}
        counterpartName={counterpartName}
        dayText={startsDay ? formatDay(item.sentAt) : null}
        showsTime={index === unsentCount || !isSameMinuteAndSender(item, messages[index - 1])}
        isUnsent={index < unsentCount}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      testID="message-list"
      inverted
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={renderMessage}
      initialNumToRender={15}
      onEndReached={query.loadMore}
      onEndReachedThreshold={0.5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: AUTOSCROLL_DISTANCE,
      }}
      contentContainerClassName="px-5 py-2"
      ListFooterComponent={
        query.data?.hasMore && !query.error ? (
          <ActivityIndicator
            aria-label={translate('common.loading')}
            color={colors.accent}
            className="py-4"
          />
        ) : null
      }
    />
  );
}
