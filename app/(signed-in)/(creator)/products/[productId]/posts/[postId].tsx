import { useLocalSearchParams } from 'expo-router';

import { DeletePostButton } from '@/components/posts/DeletePostButton';
import { MembershipScreen } from '@/components/posts/MembershipScreen';
import { PostForm } from '@/components/posts/PostForm';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { QueryContent } from '@/components/ui/QueryContent';
import { useTranslation } from '@/contexts/language';
import { useOwnPost } from '@/hooks/posts/usePosts';

export default function SavedPostScreen() {
  const { translate } = useTranslation();
  const { productId, postId } = useLocalSearchParams<{ productId: string; postId: string }>();
  const { title, ...postQuery } = useOwnPost(productId, postId);

  return (
    <MembershipScreen
      productId={productId}
      title={translate('posts.editHeader')}
      actions={title && <DeletePostButton productId={productId} postId={postId} title={title} />}
    >
      <QueryContent query={postQuery} skeleton={<FormSkeleton fieldCount={3} />}>
        {(content) => <PostForm productId={productId} post={{ id: postId, content }} />}
      </QueryContent>
    </MembershipScreen>
  );
}
