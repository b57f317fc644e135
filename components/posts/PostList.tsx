import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { usePostEdits } from '@/hooks/posts/usePostEdits';
import { useOwnPosts } from '@/hooks/posts/usePosts';

import { PostRow } from './PostRow';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { IconRow } from '../ui/IconRow';
import { MessageState } from '../ui/MessageState';
import { PinnedFooter } from '../ui/PinnedFooter';
import { QueryContent } from '../ui/QueryContent';

export function PostList({ productId }: { productId: string }) {
  const { translate } = useTranslation();
  const postsQuery = useOwnPosts(productId);
  const draft = usePostEdits(productId);

  return (
    <>
      <View className="flex-1">
        <QueryContent query={postsQuery}>
          {({ items, hasMore }) =>
            items.length === 0 ? (
              <MessageState
                icon="newspaper-outline"
                title={translate('posts.emptyTitle')}
                message={translate('posts.emptyMessage')}
              />
            ) : (
              <CardList
                data={items}
                keyExtractor={(post) => post.id}
                isLoadingMore={hasMore && !postsQuery.error}
                onEndReached={postsQuery.loadMore}
                renderItem={({ item }) => <PostRow post={item} />}
              />
            )
          }
        </QueryContent>
      </View>
      <PinnedFooter>
        {draft && (
          <IconRow
            icon="create-outline"
            tone="info"
            title={draft.title?.trim() || translate('products.untitled')}
            detail={translate('posts.draftDetail')}
          />
        )}
        <Button
          icon={draft ? undefined : 'add'}
          label={translate(draft ? 'posts.continue' : 'posts.write')}
          onPress={() => router.push(`/products/${productId}/posts/new`)}
        />
      </PinnedFooter>
    </>
  );
}
