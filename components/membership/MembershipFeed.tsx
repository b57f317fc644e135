import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { FEED_PROGRESS_KEY, isPostNew } from '@/domain/library';
import type { Entitlement } from '@/domain/order';
import { useMembershipStatus } from '@/hooks/library/useMembershipStatus';
import { useOpeningRecord } from '@/hooks/library/useOpeningRecord';
import { useProgressSave } from '@/hooks/library/useProgressSave';
import { usePosts } from '@/hooks/posts/usePosts';

import { MembershipCard } from './MembershipCard';
import { PostCard } from './PostCard';
import { Card } from '../ui/Card';
import { CardList } from '../ui/CardList';
import { IconRow } from '../ui/IconRow';
import { InlineQueryContent } from '../ui/InlineQueryContent';
import { SectionTitle } from '../ui/SectionTitle';

export function MembershipFeed({ entitlement }: { entitlement: Entitlement }) {
  const { translate } = useTranslation();
  const { status, isLocked } = useMembershipStatus(entitlement);
  const postsQuery = usePosts(entitlement.productId);
  const saveProgress = useProgressSave(entitlement.id);
  // A post keeps its badge until the member leaves the screen.
  const [entitlementAtOpen] = useState(entitlement);
  const newestPost = postsQuery.data?.items[0];

  const markPostsSeen = useEffectEvent(() => {
    if (!newestPost || isLocked || !isPostNew(newestPost, entitlement)) return;
    saveProgress(FEED_PROGRESS_KEY, newestPost.publishedAt.getTime());
  });
  useEffect(() => markPostsSeen(), [newestPost?.id]);
  useOpeningRecord(entitlement, newestPost !== undefined && !isLocked);

  return (
    <CardList
      data={postsQuery.data?.items ?? []}
      keyExtractor={(post) => post.id}
      onEndReached={postsQuery.loadMore}
      isLoadingMore={postsQuery.data?.hasMore && !postsQuery.error}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <MembershipCard entitlement={entitlement} status={status} />
          <SectionTitle title={translate('purchase.posts')} />
        </View>
      }
      ListEmptyComponent={
        <Card>
          <InlineQueryContent query={postsQuery}>
            {() => (
              <IconRow
                icon="newspaper-outline"
                tone="accent"
                title={translate('purchase.noPostsTitle')}
                detail={translate('purchase.noPostsMessage')}
              />
            )}
          </InlineQueryContent>
        </Card>
      }
      renderItem={({ item: post }) => (
        <PostCard
          entitlementId={entitlement.id}
          post={post}
          isNew={!isLocked && isPostNew(post, entitlementAtOpen)}
          isLocked={isLocked}
        />
      )}
    />
  );
}
