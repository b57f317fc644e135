import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatSeoulDate } from '@/domain/dates';
import type { Post } from '@/domain/post';
import { usePostWrites } from '@/hooks/posts/usePosts';
import { getPostDraftResource } from '@/services/account/postDrafts';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { RefusedWriteNotice } from '../ui/RefusedWriteNotice';
import { ScalePressable } from '../ui/ScalePressable';
import { UnsavedEditsBadge } from '../ui/UnsavedEditsBadge';
import { UnsentBadge } from '../ui/UnsentBadge';

export function PostRow({ post }: { post: Post }) {
  const { id: postId, productId, attachmentCount } = post;
  const { language, translate } = useTranslation();
  const write = usePostWrites(productId).findLast((queuedWrite) => queuedWrite.postId === postId);
  const isDeleted = write?.type === 'deletePost';

  const details = [formatSeoulDate(post.publishedAt, language)];
  if (attachmentCount > 0)
    details.push(translate('posts.attachmentCount', { count: attachmentCount }));

  return (
    <Card isDense className="gap-3">
      <ScalePressable
        disabled={isDeleted}
        onPress={() => router.push(`/products/${productId}/posts/${postId}`)}
        className="min-h-11 flex-row items-center gap-3"
      >
        <IconTile
          icon={isDeleted ? 'trash-outline' : 'newspaper-outline'}
          tone={isDeleted ? 'neutral' : 'accent'}
        />
        <View className="flex-1 gap-0.5">
          <AppText variant="row" color={isDeleted ? 'secondary' : 'primary'} numberOfLines={2}>
            {post.title}
          </AppText>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <AppText variant="detail" color="secondary">
              {isDeleted ? translate('posts.deleting') : details.join(' · ')}
            </AppText>
            <UnsavedEditsBadge resource={getPostDraftResource(productId, postId)} />
            <UnsentBadge resource={`post/${postId}`} />
          </View>
        </View>
        {!isDeleted && <Icon name="chevron-forward" size={18} color="secondary" />}
      </ScalePressable>
      <RefusedWriteNotice
        resource={`post/${postId}`}
        discardLabel={isDeleted ? translate('posts.keep') : undefined}
      />
    </Card>
  );
}
