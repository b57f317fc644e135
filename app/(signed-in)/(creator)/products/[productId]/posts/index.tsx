import { useLocalSearchParams } from 'expo-router';

import { MembershipScreen } from '@/components/posts/MembershipScreen';
import { PostList } from '@/components/posts/PostList';
import { useTranslation } from '@/contexts/language';

export default function MembershipPostsScreen() {
  const { translate } = useTranslation();
  const { productId } = useLocalSearchParams<{ productId: string }>();

  return (
    <MembershipScreen productId={productId} title={translate('posts.title')}>
      <PostList productId={productId} />
    </MembershipScreen>
  );
}
