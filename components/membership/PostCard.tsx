import { router } from 'expo-router';
import { View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { formatSeoulDate } from '@/domain/dates';
import { getUploadId } from '@/domain/files';
import type { Post } from '@/domain/post';
import { usePostBody } from '@/hooks/posts/usePosts';

import { LockedBody } from './LockedBody';
import { DownloadRow } from '../downloads/DownloadRow';
import { PostMarkdown } from '../posts/PostMarkdown';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { InlineQueryContent } from '../ui/InlineQueryContent';
import { Notice } from '../ui/Notice';
import { StatusBadge } from '../ui/StatusBadge';

interface PostContentProps {
  entitlementId: string;
  post: Post;
}

function PostContent({ entitlementId, post: { id, productId } }: PostContentProps) {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const bodyQuery = usePostBody(productId, id);

  // The server's clock decides, and the device's may be behind it.
  if (bodyQuery.error?.code === 'forbidden') return <LockedBody />;
  if (!isOnline && bodyQuery.data === undefined) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline-outline"
        message={translate('purchase.postOffline')}
      />
    );
  }
  return (
    <InlineQueryContent query={bodyQuery}>
      {(body) => (
        <View className="gap-2">
          {!!body?.bodyMarkdown && <PostMarkdown markdown={body.bodyMarkdown} />}
          {body?.attachments.map((file) => (
            <View key={file.storageKey} className="rounded-input bg-background p-2">
              <DownloadRow
                file={file}
                productId={productId}
                onOpen={() =>
                  router.push(
                    `/purchases/${entitlementId}/posts/${id}/${getUploadId(file.storageKey)}`,
                  )
                }
              />
            </View>
          ))}
        </View>
      )}
    </InlineQueryContent>
  );
}

interface PostCardProps extends PostContentProps {
  isNew: boolean;
  isLocked: boolean;
}

export function PostCard({ entitlementId, post, isNew, isLocked }: PostCardProps) {
  const { language, translate } = useTranslation();
  const details = [formatSeoulDate(post.publishedAt, language)];
  if (isLocked && post.attachmentCount > 0) {
    details.push(translate('posts.attachmentCount', { count: post.attachmentCount }));
  }

  return (
    <Card className="gap-2">
      <View className="gap-0.5">
        <View className="flex-row items-center gap-3">
          <AppText variant="caption" color="secondary" className="flex-1">
            {details.join(' · ')}
          </AppText>
          {isNew && <StatusBadge tone="info" label={translate('purchase.newPost')} />}
        </View>
        <AppText role="heading" variant="total">
          {post.title}
        </AppText>
      </View>
      {isLocked ? <LockedBody /> : <PostContent entitlementId={entitlementId} post={post} />}
    </Card>
  );
}
