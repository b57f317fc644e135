import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { usePostEdits } from '@/hooks/posts/usePostEdits';
import { useOwnPosts } from '@/hooks/posts/usePosts';

import { PostRow } from './PostRow';
import { AddButton } from '../ui/AddButton';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CardList } from '../ui/CardList';
import { Icon } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';
import { MessageState } from '../ui/MessageState';
import { QueryContent } from '../ui/QueryContent';

export function PostList({ productId }: { productId: string }) {
  const { translate } = useTranslation();
  const postsQuery = useOwnPosts(productId);
  const draft = usePostEdits(productId);
  const openNewPost = () => router.push(`/products/${productId}/posts/new`);
  const isEmpty = postsQuery.data?.items.length === 0;

  const composeEntry = draft ? (
    <Card isDense onPress={openNewPost}>
      <IconRow
        icon="create-outline"
        tone="info"
        title={draft.title?.trim() || translate('products.untitled')}
        detail={translate('posts.draftDetail')}
      >
        <Icon name="chevron-forward" size={18} color="secondary" />
      </IconRow>
    </Card>
  ) : (
    <AddButton label={translate('posts.write')} onPress={openNewPost} />
  );

  return (
    <>
      {/* A post can be written while the list is loading or has failed to load. */}
      {!postsQuery.data && <View className="px-5 pt-4">{composeEntry}</View>}
      <QueryContent query={postsQuery}>
        {({ items, hasMore }) =>
          isEmpty && !draft ? (
            <MessageState
              icon="newspaper-outline"
              title={translate('posts.emptyTitle')}
              message={translate('posts.emptyMessage')}
            >
              <Button icon="add" label={translate('posts.write')} onPress={openNewPost} />
            </MessageState>
          ) : (
            <CardList
              data={items}
              keyExtractor={(post) => post.id}
              ListHeaderComponent={<View className="pb-3">{composeEntry}</View>}
              isLoadingMore={hasMore && !postsQuery.error}
              onEndReached={postsQuery.loadMore}
              renderItem={({ item }) => <PostRow post={item} />}
            />
          )
        }
      </QueryContent>
    </>
  );
}
