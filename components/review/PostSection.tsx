import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatSeoulDate } from '@/domain/dates';
import type { Post } from '@/domain/post';
import { usePostBody, usePosts } from '@/hooks/posts/usePosts';

import { ReviewedFileRow } from './ReviewedFileRow';
import { PostMarkdown } from '../posts/PostMarkdown';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { InlineQueryContent } from '../ui/InlineQueryContent';
import { SectionTitle } from '../ui/SectionTitle';

function ReviewedPost({ post: { id, productId, title, publishedAt } }: { post: Post }) {
  const { language } = useTranslation();
  const bodyQuery = usePostBody(productId, id);

  return (
    <Card className="gap-2">
      <View>
        <AppText variant="caption" color="secondary">
          {formatSeoulDate(publishedAt, language)}
        </AppText>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      </View>
      <InlineQueryContent query={bodyQuery}>
        {(body) =>
          body && (
            <>
              <PostMarkdown markdown={body.bodyMarkdown} />
              {body.attachments.map((file) => (
                <ReviewedFileRow
                  key={file.storageKey}
                  productId={productId}
                  postId={id}
                  file={file}
                />
              ))}
            </>
          )
        }
      </InlineQueryContent>
    </Card>
  );
}

export function PostSection({ productId }: { productId: string }) {
  const { translate } = useTranslation();
  const postsQuery = usePosts(productId);

  return (
    <>
      <SectionTitle title={translate('review.posts')} />
      <InlineQueryContent query={postsQuery}>
        {({ items, hasMore }) => (
          <>
            {items.length === 0 && (
              <Card>
                <AppText color="secondary">{translate('review.noPosts')}</AppText>
              </Card>
            )}
            {items.map((post) => (
              <ReviewedPost key={post.id} post={post} />
            ))}
            {hasMore && (
              <Button
                variant="secondary"
                label={translate('review.showMorePosts')}
                onPress={postsQuery.loadMore}
              />
            )}
          </>
        )}
      </InlineQueryContent>
    </>
  );
}
